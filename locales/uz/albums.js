export default {
  title: "Albomlar",
  newAlbum: "Yangi albom",
  name: "Albom nomi",
  create: "Yaratish",
  rename: "Nomini oʻzgartirish",
  options: "Albom amallari",
  none: {
    title: "Hozircha albom yoʻq",
    message: "Sayohat, toʻy yoki butun bir yilni varaqlab koʻriladigan albomga jamlang."
  },
  empty: {
    title: "Sahifalar hali boʻsh",
    message: "Suratlarni tanlang, Sandiq ularni sahifalarga oʻzi joylaydi."
  },
  gone: { title: "Bunday albom yoʻq", action: "Barcha albomlar" },
  discard: {
    title: "Yozganingiz saqlanmasinmi?",
    confirm: "Saqlanmasin",
    cancel: "Yozishga qaytish"
  },
  book: {
    show: "Kitob",
    showGrid: "Kataklar",
    previous: "Oldingi sahifa",
    next: "Keyingi sahifa",
    place: "{{page, number}}-sahifa, jami {{total, number}}"
  },
  caption: {
    label: "Izoh",
    write: "{{date}}. Izoh yozish",
    edit: "Izohni tahrirlash"
  },
  add: {
    action: "Albomga qoʻshish",
    photos: "Surat qoʻshish",
    confirm: "Qoʻshish",
    done: "«{{name}}» albomiga {{count}} ta surat qoʻshildi",
    already: "«{{name}}» albomida allaqachon bor"
  },
  remove: {
    action: "Albomdan chiqarish",
    done: "{{count}} ta surat albomdan chiqarildi, lekin galereyada qoldi."
  },
  delete: {
    action: "Albomni oʻchirish",
    title: "«{{name}}» albomi oʻchirilsinmi?",
    message: "Albom va undagi izohlar oʻchadi. Suratlar galereyada qoladi.",
    done: "Albom oʻchirildi"
  },
  cover: {
    title: "Muqova",
    change: "Muqovani oʻzgartirish",
    cloth: "Mato",
    photo: "Muqovaga qoʻyish uchun suratni bosing.",
    current: "{{photo}}. Muqovada"
  },
  cloths: {
    pomegranate: "Anor",
    indigo: "Nilrang",
    saffron: "Zaʼfaron",
    turquoise: "Feruza",
    rose: "Atirgul",
    mulberry: "Shotut"
  },
  arrange: {
    title: "Tartib",
    hint: "Suratni bosib turib suring yoki strelkalardan foydalaning.",
    up: "Yuqoriga surish: {{photo}}",
    down: "Pastga surish: {{photo}}",
    toStart: "Albom boshiga",
    toEnd: "Albom oxiriga",
    earlier: "Oldingi sahifalarni koʻrsatish",
    byDate: "Sana boʻyicha",
    byDateTitle: "Suratlar sana boʻyicha tartiblansinmi?",
    byDateMessage: "Eng eskisi birinchi turadi. Hozirgi tartib saqlanmaydi.",
    byDateConfirm: "Tartiblash"
  },
  share: { action: "Ulashish", preparing: "{{count}} ta surat tayyorlanmoqda…" },
  errors: {
    album_name_blank: "Albomga nom bering.",
    album_name_too_long: "Nom {{limit}} ta belgidan oshmasin.",
    caption_too_long: "Izoh {{limit}} ta belgidan oshmasin.",
    album_gone: "Bu albom oʻchirilgan.",
    not_in_album: "Bu surat endi albomda yoʻq.",
    share_over_limit:
      "Bir martada {{limit}} tagacha surat ulashish mumkin. Kataklardan kamroq surat tanlang.",
    share_in_cloud: "{{count}} ta surat faqat iCloudda turibdi. Ulashish uchun internetga ulaning.",
    share_no_room:
      "Ulashishda vaqtinchalik nusxalar uchun joy kerak. Joy boʻshating yoki kamroq surat tanlang.",
    share_unreadable: "Suratni oʻqib boʻlmadi, shuning uchun hech narsa ulashilmadi."
  }
};

export default {
  search: "Soʻz bilan qidiring",
  category: "Toifa",
  change: "Oʻzgartirish",
  changeCategory: "Toifani oʻzgartirish",
  movedTo: "«{{category}}» toifasiga oʻtkazildi",
  signIn: "Kirish",
  categories: {
    all: "Hammasi",
    recipes: "Retseptlar",
    products: "Mahsulotlar",
    places: "Joylar",
    movies: "Filmlar",
    documents: "Hujjatlar",
    quotes: "Iqtiboslar",
    chats: "Yozishmalar",
    other: "Boshqa",
    pending: "Navbatda"
  },

  empty: {
    none: {
      title: "Hozircha skrinshot yoʻq",
      message: "Skrinshot oling, keyin uni ichidagi istalgan soʻz bilan topasiz."
    },
    noMatch: {
      title: "Hech narsa topilmadi",
      message: "Kamroq soʻz yoki soʻzning boshini yozing. Lotinda ham, kirillda ham boʻladi."
    },
    noMatchHere: {
      title: "Bu toifada topilmadi",
      message: "Barcha toifalardan qidirish uchun «Hammasi»ni tanlang."
    },
    noneHere: {
      title: "Bu toifa hozircha boʻsh",
      message: "Skrinshotlar saralangach yoki toifasini oʻzingiz tanlagach, shu yerda chiqadi."
    },
    nonePending: { title: "Hammasi saralangan", message: "Har bir skrinshot oʻz toifasida." }
  },

  question: {
    title: "Skrinshotlar saralansinmi?",
    message:
      "Toifani aniqlash uchun ularning matni Sandiq serveriga yuboriladi, barcha raqamlar va pochta manzillari yashiriladi. Server matnni saqlamaydi, suratlar esa telefoningizdan chiqmaydi. Qidiruv baribir ishlayveradi.",
    yes: "Saralash",
    no: "Kerak emas"
  },
  off: { message: "Saralash oʻchiq.", turnOn: "Yoqish" },
  paused: {
    offline_one: "{{count}} ta skrinshot saralashni kutmoqda — internetga ulaning",
    offline_other: "{{count}} ta skrinshot saralashni kutmoqda — internetga ulaning",
    wifi_one: "{{count}} ta skrinshot saralashni kutmoqda — Wi-Fi tarmogʻiga ulaning",
    wifi_other: "{{count}} ta skrinshot saralashni kutmoqda — Wi-Fi tarmogʻiga ulaning",
    signIn_one: "{{count}} ta skrinshot saralashni kutmoqda — hisobga kiring",
    signIn_other: "{{count}} ta skrinshot saralashni kutmoqda — hisobga kiring"
  },
  retry: {
    all: "Qayta urinish",
    backingOff: "Server javob bermayapti. Saralash oʻzi davom etadi.",
    failed_one: "{{count}} ta skrinshotni saralab boʻlmadi.",
    failed_other: "{{count}} ta skrinshotni saralab boʻlmadi.",
    unreadable_one: "{{count}} ta skrinshotni oʻqib boʻlmadi.",
    unreadable_other: "{{count}} ta skrinshotni oʻqib boʻlmadi."
  },

  reading: {
    progress: "Oʻqilgan skrinshotlar",
    readAll: "Hammasini oʻqish",
    stop: "Toʻxtatish",
    reading_one: "Skrinshotlar oʻqilmoqda: {{count}} ta qoldi",
    reading_other: "Skrinshotlar oʻqilmoqda: {{count}} ta qoldi",
    readingAll_one: "{{count}} ta qoldi, taxminan {{time}}. Ekran oʻchmaydi.",
    readingAll_other: "{{count}} ta qoldi, taxminan {{time}}. Ekran oʻchmaydi.",
    unread_one:
      "{{count}} ta skrinshot toʻliq oʻqilmagan, ayrim soʻzlar topilmasligi mumkin. Oʻqishga taxminan {{time}} ketadi.",
    unread_other:
      "{{count}} ta skrinshot toʻliq oʻqilmagan, ayrim soʻzlar topilmasligi mumkin. Oʻqishga taxminan {{time}} ketadi.",
    readerDown_one: "Kirill yozuvi hozir oʻqilmayapti. {{count}} ta skrinshot keyinroq oʻqiladi.",
    readerDown_other: "Kirill yozuvi hozir oʻqilmayapti. {{count}} ta skrinshot keyinroq oʻqiladi.",
    inCloud_one: "{{count}} ta skrinshot faqat bulutda turibdi. Wi-Fi orqali oʻqiladi.",
    inCloud_other: "{{count}} ta skrinshot faqat bulutda turibdi. Wi-Fi orqali oʻqiladi."
  },

  text: {
    title: "Matn",
    none: "Bu skrinshotda matn topilmadi.",
    unread: "Hali toʻliq oʻqilmagan.",
    readNow: "Hozir oʻqish",
    unreadable: "Bu skrinshotni oʻqib boʻlmadi."
  },
  copy: "Nusxalash",
  copied: "Nusxalandi",
  copyDetail: "Nusxalash: {{detail}}",
  kinds: { card: "Karta raqami", phone: "Telefon raqami", link: "Havola", mail: "Pochta manzili" },
  open: {
    phone: "Qoʻngʻiroq qilish: {{detail}}",
    link: "Ochish: {{detail}}",
    mail: "Xat yozish: {{detail}}"
  },

  asScreenshot: { label: "Skrinshot deb hisoblash", done: "«Skrinshotlar»ga qoʻshildi" },
  asPhoto: { label: "Oddiy surat deb hisoblash", done: "«Skrinshotlar»dan chiqarildi" }
};

export default {
  new: "Yangi kapsula",
  make: "Kapsulaga solish",
  capsule: "Kapsula",
  empty: {
    title: "Bir lahzani kelajakka yoʻllang",
    message:
      "Bir nechta surat va xatni muhrlab qoʻying. Ular bir hafta, bir oy yoki bir yildan soʻng qaytadi."
  },
  shelves: { due: "Ochish vaqti keldi", sealed: "Muhrlangan", opened: "Ochilgan" },
  opensOn: "Ochiladigan kun",
  opensOnDate: "{{date}} kuni ochiladi",
  opensAt: "soat {{time}} da",
  sealedOn: "Muhrlangan kun",
  sealedOnDate: "{{date}} kuni muhrlangan",
  open: "Ochish",
  steps: { photos: "Suratlar", note: "Xat", delay: "Muddat" },
  note: {
    label: "Kelajakdagi oʻzingizga xat",
    hint: "Yozmasangiz ham boʻladi.",
    placeholder: "Bugungi kundan nimani eslab qolmoqchisiz?"
  },
  delay: {
    question: "Qachon ochilsin?",
    week: "1 hafta",
    month: "1 oy",
    year: "1 yil",
    promise:
      "Uni muddatidan oldin ochib boʻlmaydi. Suratlar galereyada qoladi, vaqti kelganda esa Sandiq eslatishi mumkin."
  },
  seal: "Kapsulani muhrlash",
  sealed: "Kapsula muhrlandi",
  stillSealed: "Hali vaqti kelmadi",
  remindersOff:
    "Bildirishnomalar oʻchiq. Vaqti kelganda «Kapsulalar» boʻlimida belgi paydo boʻladi.",
  turnOn: "Yoqish",
  discard: {
    title: "Kapsuladan voz kechasizmi?",
    message: "U hali muhrlanmagan. Tanlovingiz va xatingiz saqlanmaydi.",
    confirm: "Voz kechish",
    cancel: "Qolish"
  },
  remove: {
    action: "Kapsulani oʻchirish",
    title: "Bu kapsula oʻchirilsinmi?",
    message: "Undagi xatni qaytarib boʻlmaydi. Suratlar galereyada qoladi.",
    done: "Kapsula oʻchirildi"
  },
  reveal: {
    again: "Ochilishini yana koʻrish",
    noteUnread: "Xatni oʻqib boʻlmadi."
  },
  missing: {
    title: "Bunday kapsula yoʻq",
    message: "U oʻchirilgan boʻlishi mumkin.",
    action: "Kapsulalarimga oʻtish"
  },
  notification: {
    title: "Kapsulani ochish vaqti keldi",
    body: "Ichiga nima solganingizni koʻrish uchun bosing."
  },
  errors: {
    capsule_empty: "Galereyada bor suratlardan kamida bittasini tanlang.",
    capsule_full: "Kapsulaga {{limit}} tagacha surat sigʻadi.",
    capsule_sealed: "Bu kapsula hali muhrlangan.",
    note_too_long: "Xatga {{limit}} tagacha belgi sigʻadi. Uni qisqartiring."
  }
};

export default {
  appName: "Sandiq",
  back: "Orqaga",
  cancel: "Bekor qilish",
  close: "Yopish",
  continue: "Davom etish",
  delete: "Oʻchirish",
  done: "Tayyor",
  next: "Keyingisi",
  notNow: "Hozir emas",
  ok: "Tushunarli",
  retry: "Qayta urinish",
  save: "Saqlash",
  undo: "Qaytarish",
  clearSearch: "Qidiruvni tozalash",
  loading: "Yuklanmoqda",
  step: "{{step}}-qadam, jami {{total}} ta",
  photos_one: "{{count}} ta surat",
  photos_other: "{{count}} ta surat",

  couldNotOpen: "Sandiq ochilmadi",
  crashed: "Nimadir xato ketdi",
  photosAreSafe: "Suratlaringizga zarar yetmadi.",
  startAgain: "Suratlarga qaytish",
  afresh: {
    label: "Boshidan boshlash",
    title: "Sandiq maʼlumotlari oʻchirilsinmi?",
    message:
      "Albomlar, kapsulalar, oʻqilgan matn va belgilaringiz yoʻqoladi, savatdagi suratlar esa galereyaga qaytadi. Suratlaringiz va seyf joyida qoladi.",
    confirm: "Oʻchirish"
  },

  tabs: {
    library: "Galereya",
    screenshots: "Skrinshotlar",
    cleanup: "Tozalash",
    capsules: "Kapsulalar",
    vault: "Seyf",
    withDue: "{{label}}, {{count}} tasini ochish mumkin"
  },

  datePatterns: { date: "y-'yil' d-MMMM", day: "d-MMMM" },
  byteUnits: { byte: "B", kilobyte: "KB", megabyte: "MB", gigabyte: "GB", terabyte: "TB" },
  timeUnits: {
    days_one: "{{count}} kun",
    days_other: "{{count}} kun",
    hours_one: "{{count}} soat",
    hours_other: "{{count}} soat",
    minutes_one: "{{count}} daqiqa",
    minutes_other: "{{count}} daqiqa",
    seconds_one: "{{count}} soniya",
    seconds_other: "{{count}} soniya"
  }
};

export default {
  photo: "Surat",
  screenshot: "Skrinshot",
  albums: "Albomlar",
  moreActions: "Boshqa amallar",
  empty: {
    title: "Hozircha surat yoʻq",
    message: "Surat yoki skrinshot oling — shu yerda paydo boʻladi.",
    limited: "Sandiq uchun surat tanlang — shu yerda paydo boʻladi."
  },
  scan: {
    looking: "Suratlaringiz qidirilmoqda…",
    progress: "Qidirilmoqda: {{listed, number}} / {{total, number}}",
    failedTitle: "Suratlar roʻyxatini olib boʻlmadi",
    failedMessage: "Telefon javob bermadi. Hech narsa oʻzgargani ham, yoʻqolgani ham yoʻq.",
    incomplete: "Ayrim suratlar koʻrinmasligi mumkin: telefon toʻliq roʻyxatni bermadi.",
    retry: "Qayta urinish"
  },
  months: {
    jump: "Kerakli oyga oʻtish",
    jumpFrom: "{{month}}. Boshqa oyga oʻtish",
    year: "Yil",
    withCount_one: "{{month}}, {{count}} ta surat",
    withCount_other: "{{month}}, {{count}} ta surat",
    select_one: "{{month}} toʻliq, {{count}} ta surat",
    select_other: "{{month}} toʻliq, {{count}} ta surat"
  },
  selection: {
    start: "Tanlash",
    cancel: "Tanlashni toʻxtatish",
    all: "Hammasi",
    clear: "Hech biri",
    none: "Surat tanlang",
    count: "{{count}} ta tanlandi",
    countOf: "{{limit, number}} tadan {{count}} tasi tanlandi",
    limit: "Koʻpi bilan {{limit, number}} ta surat tanlash mumkin."
  },
  viewer: {
    previous: "Oldingi surat",
    next: "Keyingi surat",
    place: "{{place, number}} / {{total, number}}",
    zoomIn: "Kattalashtirish",
    zoomOut: "Kichraytirish",
    details: "Tafsilotlar",
    hideDetails: "Tafsilotlarni yashirish",
    text: "Matn",
    textAndCategory: "Matn va toifa",
    unreadable: "Suratni koʻrsatib boʻlmadi. Fayl buzilgan yoki telefon bu formatni ocha olmaydi.",
    gone: "Surat endi mavjud emas.",
    goneWhy:
      "U oʻchirilgan yoki koʻchirilgan boʻlishi mumkin. Boshqa suratlar uchun orqaga qayting."
  },
  facts: {
    date: "Sana",
    size: "Hajmi",
    dimensions: "Oʻlchami",
    name: "Fayl nomi",
    measuring: "Hisoblanmoqda…",
    unknown: "Nomaʼlum"
  }
};

export default {
  quickWins: "Shulardan boshlang",
  byMonth: "Oylar boʻyicha",
  offers: { largest: "Eng katta suratlar", screenshots: "3 oydan oshgan skrinshotlar" },
  piles: { largest: "Eng katta suratlar", screenshots: "Eski skrinshotlar" },
  toReview: "{{count}} tasi koʻrilmagan",
  reviewed: "Koʻrib chiqilgan",
  nothingToReview: "Koʻriladigan surat yoʻq",
  measuring: "Suratlar hajmi oʻlchanmoqda…",
  emptyPile: "Hozir bu yerda surat yoʻq.",
  size: {
    counting: "hajmi hisoblanmoqda…",
    soFar: "{{size}}, hisoblanmoqda…",
    atLeast: "kamida {{size}}",
    unknown: "hajmi nomaʼlum"
  },
  verdicts: { kept: "Qoldirish", deleted: "Oʻchirish" },
  enlarge: "Kattaroq",
  progressLabel: "Koʻrib chiqilgan suratlar",
  progress: "{{reviewed, number}} / {{total, number}}",
  howTo: "Chapga yoki oʻngga suring",
  toFree: "{{size}} boʻshaydi",
  inAlbum: "Albomda bor",
  inCapsule: "Muhrlangan kapsulada",
  summary: {
    title: "Hammasi koʻrib chiqildi!",
    kept: "Qoldirildi",
    deleted: "Oʻchirildi",
    freed: "Boʻshaydi",
    space: "Savatni boʻshatsangiz, telefonda joy ochiladi.",
    next: "Keyingisi: {{month}}",
    openTrash: "Savatni ochish"
  },
  startOver: {
    label: "Qaytadan",
    title: "Qaytadan koʻrib chiqasizmi?",
    message: "Qoldirilgan suratlar yana koʻrilmagan hisoblanadi. Oʻchirilganlari savatda qoladi."
  }
};

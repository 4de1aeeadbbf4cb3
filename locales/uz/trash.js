export default {
  title: "Savat",
  added_one: "{{count}} ta surat savatga tashlandi",
  added_other: "{{count}} ta surat savatga tashlandi",
  restore: "Tiklash",
  restored_one: "{{count}} ta surat galereyaga qaytdi",
  restored_other: "{{count}} ta surat galereyaga qaytdi",
  deleteNow: "Hozir oʻchirish",
  emptyAll: "Savatni boʻshatish",
  hint: "Koʻrish yoki tiklash uchun suratni bosing.",
  space: "Savatdagi suratlar hali telefonda turibdi. Butunlay oʻchirsangizgina joy boʻshaydi.",
  daysLeft_one: "{{count}} kun qoldi",
  daysLeft_other: "{{count}} kun qoldi",
  empty: {
    title: "Savat boʻsh",
    message: "Oʻchirilgan suratlar bu yerda {{days}} kun turadi: fikringiz oʻzgarsa, tiklab olasiz."
  },
  question: {
    title_one: "{{count}} ta surat butunlay oʻchirilsinmi?",
    title_other: "{{count}} ta surat butunlay oʻchirilsinmi?",
    message: "Telefonda joy boʻshaydi. Buni ortga qaytarib boʻlmaydi.",
    due: "Savatdagi {{days}} kunlik muddat tugadi. Oʻchirishni ortga qaytarib boʻlmaydi."
  },
  outcome: {
    deleted_one: "{{count}} ta surat butunlay oʻchirildi.",
    deleted_other: "{{count}} ta surat butunlay oʻchirildi.",
    recentlyDeleted:
      "Joy darhol boʻshashi uchun Photos ilovasidagi «Recently Deleted» albomini ham tozalang.",
    kept_one: "{{count}} ta surat oʻchirilmadi va savatda qoldi.",
    kept_other: "{{count}} ta surat oʻchirilmadi va savatda qoldi.",
    changed_one: "{{count}} ta surat savatdaligida oʻzgargani uchun telefonda qoldirildi.",
    changed_other: "{{count}} ta surat savatdaligida oʻzgargani uchun telefonda qoldirildi."
  }
};

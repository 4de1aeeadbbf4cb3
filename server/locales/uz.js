export default {
  name: "Oʻzbekcha",
  languages: "Til",
  contact: {
    title: "Kirish",
    lead: "Sizga kod yuboramiz. Ilk bor kirayotgan boʻlsangiz, hisob oʻzi ochiladi.",
    ways: "Kod qayerga yuborilsin",
    phone: { tab: "Telefon", label: "Telefon raqami", example: "90 123 45 67" },
    mail: { tab: "Pochta", label: "Elektron pochta manzili", example: "ism@example.com" },
    phoneHint: "Oʻzbekiston raqami uchun +998 ni yozish shart emas.",
    submit: "Kod olish",
    promise: "Suratlaringiz faqat telefoningizda qoladi."
  },
  code: {
    title: "Kodni kiriting",
    lead: { phone: "SMS shu raqamga keladi:", mail: "Xat shu manzilga keladi:" },
    label: "6 xonali kod",
    hint: "Kod 10 daqiqa amal qiladi. Xabarni oʻqib, shu yerga qaytishingiz mumkin.",
    submit: "Kirish",
    resend: "Yangi kod olish",
    change: { phone: "Raqamni oʻzgartirish", mail: "Manzilni oʻzgartirish" },
    resent: "Yangi kod yuborildi.",
    recent: "Kod hozirgina yuborildi. Kelmasa, bir daqiqadan keyin yangisini soʻrang.",
    rationed: "Bugun hamma SMSni ham yubora olmaymiz. Kod kelmasa, ertaga urinib koʻring.",
    useMail: "Pochta orqali kirish"
  },
  problem: { title: "Kirib boʻlmadi", retry: "Qayta urinish" },
  errors: {
    phone_invalid: "Mobil raqamni kiriting, masalan, 90 123 45 67.",
    mail_invalid: "Pochta manzilini kiriting, masalan, ism@example.com.",
    phone_not_offered: "Kodni SMS orqali yubormaymiz. Pochta manzilingizni kiriting.",
    mail_not_offered: "Kodni pochta orqali yubormaymiz. Telefon raqamingizni kiriting.",
    country_not_offered: "Bu davlatga SMS yubora olmaymiz.",
    mail_refused: "Bu manzilga xat yetib bormayapti. Toʻgʻri yozilganini tekshiring.",
    code_malformed: "Xabardagi 6 ta raqamni kiriting.",
    code_wrong: ({ guessesLeft }) =>
      guessesLeft
        ? `Kod notoʻgʻri. Yana ${guessesLeft} ta urinish qoldi.`
        : "Kod notoʻgʻri, urinishlar tugadi. Yangi kod soʻrang.",
    code_expired: "Bu kod endi amal qilmaydi. Yangisini soʻrang.",
    rate_limited: ({ when }) => `Urinishlar juda koʻp boʻldi. ${when} qayta urinib koʻring.`,
    sms_paused: ({ when }) => `Hozircha SMS yubora olmaymiz. ${when} qayta urinib koʻring.`,
    delivery_failed: "Kodni yuborib boʻlmadi. Birozdan keyin qayta urinib koʻring.",
    unavailable: "Sandiq hozir javob bermayapti. Birozdan keyin qayta urinib koʻring.",
    invalid_request: "Bu kirish havolasi ishlamaydi. Sahifani yopib, Sandiqda qaytadan boshlang."
  },
  message: {
    // Plain Latin letters only, which keeps the SMS in the cheaper alphabet.
    headline: (code) => `Sandiq ilovasiga kirish kodi: ${code}`,
    lead: "Sandiq ilovasiga kirish uchun shu kodni kiriting:",
    advice:
      "Kod 10 daqiqa amal qiladi. Uni hech kimga aytmang. Kodni siz soʻramagan boʻlsangiz, bu xatga eʼtibor bermang."
  }
};

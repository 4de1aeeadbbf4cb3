export default {
  welcome: {
    skip: "Oʻtkazib yuborish",
    start: "Boshlash",
    find: {
      title: "Skrinshotni oson toping",
      message:
        "Esingizda qolgan soʻzni lotin yoki kirillda yozing. Sandiq skrinshotlarni oʻqiydi va turiga qarab saralaydi."
    },
    clear: {
      title: "Bir surishda tozalang",
      message:
        "Oʻngga sursangiz qoladi, chapga sursangiz oʻchadi. Oʻchirilgan suratlar 30 kun savatda turadi."
    },
    keep: {
      title: "Aziz damlarni asrang",
      message:
        "Xotiralarni kapsulaga muhrlang, shaxsiy suratlarni seyfga yashiring. Birorta ham surat telefondan chiqmaydi."
    }
  },
  signIn: {
    title: "Sandiqqa xush kelibsiz",
    message:
      "Telefon raqami yoki pochta orqali kiring. Kod yuboramiz, parolni eslab qolish shart emas.",
    start: "Kirish",
    resume: "Kirishni davom ettirish",
    dismissed: "Kirish sahifasi yopildi. Kod kelgan boʻlsa, uni hali ham kiritishingiz mumkin."
  },
  expired: {
    title: "Qaytadan kiring",
    message:
      "Seans tugadi, shuning uchun yangi skrinshotlar saralanmay turibdi. Qolgan hammasi avvalgidek ishlaydi."
  },
  access: {
    title: "Suratlarga ruxsat bering",
    stay: {
      title: "Suratlar oʻzingizda qoladi",
      message: "Sandiq ularni hech qayerga yuklamaydi."
    },
    asks: { title: "Qaror oʻzingizda", message: "Siz tasdiqlamaguncha hech narsa oʻchmaydi." },
    some: { title: "Hammasi yoki ayrimlari", message: "Qidiruv va tozalash uchun hammasi maʼqul." }
  },
  denied: {
    title: "Sandiq suratlaringizni koʻra olmayapti",
    message: "Telefon sozlamalarida suratlarga ruxsat bering. Ular hech qayerga yuborilmaydi.",
    openSettings: "Sozlamalarni ochish"
  },
  limited: { message: "Faqat siz tanlagan suratlar koʻrinadi.", pickMore: "Yana tanlash" },
  deletion: {
    wiping: "Maʼlumotlaringiz telefondan oʻchirilmoqda…",
    sending:
      "Hisobni oʻchirish hali tugamadi. Telefondagi maʼlumotlar oʻchirildi, Sandiq serverga ulanishga urinmoqda.",
    sendNow: "Qayta urinish",
    needsSignIn:
      "Telefondagi maʼlumotlar oʻchirildi. Hisobni serverdan ham oʻchirish uchun unga yana bir bor kiring.",
    finished: "Hisobingiz oʻchirildi. Server u haqdagi yozuvni 30 kun ichida yoʻq qiladi."
  }
};

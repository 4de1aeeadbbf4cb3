export default {
  title: "Sozlamalar",
  general: "Asosiy",
  language: "Til",
  trash: "Savat",
  about: "Ilova haqida",
  version: "Sandiq, {{version}} versiyasi",
  account: {
    title: "Hisob",
    since: "{{date}}da ochilgan",
    expired: "Seans tugadi",
    signInAgain: "Qaytadan kirish",
    signOut: "Chiqish",
    signOutQuestion: "Hisobdan chiqasizmi?",
    signOutMessage:
      "Albomlar, kapsulalar va seyf telefonda qoladi. Shu hisobga qayta kirganingizda hammasi joyida boʻladi."
  },
  access: {
    title: "Suratlarga ruxsat",
    all: "Barcha suratlar",
    limited: "Faqat tanlanganlari",
    denied: "Ruxsat berilmagan",
    pickMore: "Yana surat tanlash"
  },
  sorting: {
    title: "Saralash",
    enabled: "Skrinshotlarni saralash",
    wifiOnly: "Faqat Wi-Fi orqali",
    note: "Saralash uchun Sandiq skrinshot matnini barcha raqam va pochta manzillarini yashirgan holda serverimizga yuboradi. Suratning oʻzi yuborilmaydi.",
    question: "Matn saralashga yuborilsinmi?",
    agree: "Yoqish"
  },
  privacy: {
    title: "Maxfiylik",
    promise: "Suratlaringiz telefonda qoladi",
    exception: "Surat faqat oʻzingiz ulashganingizda telefondan chiqadi.",
    text: {
      title: "Faqat matn yuboriladi",
      message:
        "Saralash yoqilgan boʻlsa, toifani aniqlash uchun skrinshotdagi soʻzlar serverimizga yuboriladi. Raqamlar va pochta manzillari oldindan yashiriladi, ismlar esa yashirilmaydi. Server matnni saqlamaydi va qayd etmaydi."
    },
    account: {
      title: "Serverda nima saqlanadi",
      message:
        "Raqamingiz yoki pochtangiz, kirish seanslari va suiisteʼmolning oldini olish uchun soʻrovlar soni. Hisobni oʻchirsangiz, bular 30 kun ichida yoʻq qilinadi."
    },
    vault: {
      title: "Seyf faqat sizniki",
      message:
        "Undagi suratlar telefondan chiqmaydigan kalit bilan shifrlanadi. Ular zaxira nusxaga tushmaydi, matni ham boshqa yuborilmaydi."
    },
    tracking: {
      title: "Reklama va kuzatuv yoʻq",
      message: "Sandiq statistika yigʻmaydi va maʼlumot sotmaydi."
    }
  },
  lastRequest: {
    title: "Oxirgi soʻrov, asl holida",
    none: "Koʻrsatadigan narsa yoʻq",
    texts_one: "{{count}} ta skrinshot matni",
    texts_other: "{{count}} ta skrinshot matni",
    note: "Bu nusxa saqlanmaydi. Sandiqni yopsangiz, hisobdan chiqsangiz yoki suratni seyfga olsangiz, u yoʻqoladi."
  },
  licences: {
    title: "Litsenziyalar",
    thanks: "Sandiq shu ochiq loyihalar asosida yaratilgan. Mualliflariga rahmat."
  },
  deletion: {
    title: "Hisobni oʻchirish",
    phone: {
      title: "Telefondan darhol oʻchadi",
      message:
        "Seyf va undagi suratlar, albomlar, kapsulalar, tozalash belgilari va skrinshot matnlari."
    },
    server: {
      title: "Serverdan oʻchadi",
      message: "Hisobingiz va u haqdagi barcha yozuvlar, 30 kun ichida."
    },
    photos: {
      title: "Telefondagi suratlar qoladi",
      message: "Galereya va savatdagi barcha suratlar."
    },
    label: "Tasdiqlash uchun {{word}} deb yozing",
    hint: "Buni ortga qaytarib boʻlmaydi.",
    wrongWord: "{{word}} soʻzini lotin harflarida yozing.",
    confirm: "Hisobimni oʻchirish"
  },
  help: {
    title: "Yordam",
    topics: {
      library: {
        select: {
          question: "Bir nechta suratni qanday tanlayman?",
          answer:
            "Bittasini bosib turing, soʻng barmogʻingizni qolganlari ustidan suring yoki ularga birma-bir teging. Amallar pastda chiqadi."
        },
        missing: {
          question: "Nega ayrim suratlar koʻrinmayapti?",
          answer:
            "Ruxsat faqat ayrimlariga berilgan boʻlishi mumkin: sozlamalardagi «Suratlarga ruxsat» bandini tekshiring. Savat va seyfdagi suratlar yashiriladi, videolar esa koʻrsatilmaydi."
        }
      },
      screenshots: {
        search: {
          question: "Qidiruv qanday ishlaydi?",
          answer:
            "Ilova ochiq turganda Sandiq skrinshotlarni telefonning oʻzida oʻqiydi. Keyin ularni istalgan soʻz bilan, lotin yoki kirillda, hatto internetsiz ham topasiz."
        },
        pending: {
          question: "Nega skrinshot hali saralanmagan?",
          answer:
            "U hali oʻqilmagan yoki saralash oʻchiq. Sandiq internet yoki Wi-Fi ulanishini kutayotgan boʻlishi ham mumkin. Ish oʻzi davom etadi."
        },
        category: {
          question: "Toifa notoʻgʻri boʻlsa-chi?",
          answer:
            "Skrinshotni ochib, boshqasini tanlang. Siz tanlagan toifani Sandiq hech qachon oʻzgartirmaydi."
        }
      },
      cleanup: {
        restore: {
          question: "Oʻchirilgan suratni qaytarsa boʻladimi?",
          answer:
            "Ha. U 30 kun savatda turadi, oʻsha yerdan tiklashingiz mumkin. Undan keyin ham faqat siz tasdiqlasangiz oʻchadi."
        },
        space: {
          question: "Nega joy boʻshamadi?",
          answer:
            "Savatdagi suratlar hali telefonda turibdi, savatni boʻshating. iPhone ularni Photos ilovasining «Recently Deleted» (yaqinda oʻchirilganlar) albomida yana 30 kun saqlaydi."
        }
      },
      capsules: {
        what: {
          question: "Kapsula nima?",
          answer:
            "Bir hafta, bir oy yoki bir yildan keyin sizga qaytadigan 50 tagacha surat va xat. Suratlar galereyada qoladi, oʻchirilgani esa kapsuladan ham yoʻqoladi."
        }
      },
      vault: {
        forgotPin: {
          question: "PIN-kodni unutsam nima boʻladi?",
          answer:
            "Tiklash kodi bilan yangisini oʻrnatasiz, shuning uchun uni ishonchli joyda saqlang. PIN-kodni sizning oʻrningizga hech kim, hatto biz ham tiklay olmaymiz."
        },
        newPhone: {
          question: "Seyf yangi telefonga koʻchadimi?",
          answer:
            "Yoʻq. U faqat shu telefonda turadi va zaxira nusxaga tushmaydi. Telefonni almashtirish yoki Sandiq ilovasini oʻchirib tashlashdan oldin suratlarni galereyaga qaytaring."
        },
        copies: {
          question: "Yashirilgan surat boshqa joyda qolishi mumkinmi?",
          answer:
            "Sandiq suratning aslini telefon galereyasidan oʻchiradi. «Recently Deleted» albomida yoki bulutda nusxasi qolishi mumkin, uni oʻsha yerdan ham oʻchiring."
        }
      }
    }
  }
};

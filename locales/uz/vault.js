export default {
  title: "Seyf",

  intro: {
    title: "Faqat oʻzingiz uchun",
    message:
      "Seyfdagi suratlar shifrlanadi va galereyada koʻrinmaydi. Ularni faqat PIN-kod, yuz yoki barmoq izingiz ochadi.",
    start: "PIN-kod oʻrnatish"
  },

  setUp: {
    title: "Seyfni sozlash",
    pin: "PIN-kod",
    repeat: "Takrorlash",
    code: "Tiklash kodi"
  },

  pin: {
    enter: "PIN-kodni kiriting",
    enterCurrent: "Joriy PIN-kodni kiriting",
    choose: "PIN-kod oʻylab toping",
    chooseNew: "Yangi PIN-kod kiriting",
    shape: "{{min}} tadan {{max}} tagacha raqam",
    repeat: "Yana bir marta kiriting",
    mismatch: "Kodlar mos kelmadi. Qayta boshlang.",
    typed: "Kiritilgan raqamlar: {{count}}",
    erase: "Oxirgi raqamni oʻchirish",
    submit: "PIN-kodni tasdiqlash",
    barred: "Xato urinishlar koʻp boʻldi",
    wait: "Sandiqni yopmasdan {{time}} kuting.",
    change: "PIN-kodni oʻzgartirish",
    changed: "Yangi PIN-kod saqlandi",
    current: "Joriy PIN",
    new: "Yangi PIN"
  },

  biometrics: {
    prompt: "Sandiq seyfini ochish",
    face: "Yuz bilan ochish",
    fingerprint: "Barmoq izi bilan ochish",
    offer: "Bu tezroq, PIN-kod ham ishlayveradi.",
    turnOn: "Yoqish",
    changed:
      "Telefondagi yuz yoki barmoq izlari oʻzgargan, shuning uchun seyfni faqat PIN-kod ochadi."
  },

  recovery: {
    title: "Tiklash kodi",
    heading: "Zaxira kalitingiz",
    message:
      "PIN-kodni unutsangiz, seyfni faqat shu kod ochadi. Uni yozib oling va telefondan alohida saqlang.",
    replaces: "Tasdiqlaganingizdan keyin avvalgi kod ishlamaydi.",
    copy: "Nusxalash",
    keep: "Yozib oldim",
    kept: "Tiklash kodi tayyor",
    missing: "Tiklash kodi boʻlmasa, PIN-kodni unutganda bu suratlardan ayrilasiz.",
    get: "Kod olish",
    none: "Hali yaratilmagan",
    renew: "Yangisini yaratish"
  },

  forgot: {
    link: "PIN-kodni unutdingizmi?",
    title: "Seyfga kirishni tiklash",
    message: "Yozib olgan tiklash kodingizni kiriting, soʻng yangi PIN-kod oʻrnating.",
    hint: "{{length}} ta raqam. Boʻshliqlar hisobga olinmaydi.",
    noCode: "Menda kod yoʻq"
  },

  erase: {
    title: "PIN-kod ham, tiklash kodi ham yoʻqmi?",
    message:
      "Unda bu seyfni hech kim, hatto Sandiq ham ocha olmaydi. Ortga qaytib yana urinishingiz yoki uni oʻchirib, yangisini yaratishingiz mumkin.",
    hint: "Undagi barcha suratlar butunlay yoʻqoladi. Buni ortga qaytarib boʻlmaydi.",
    confirm: "Seyfni oʻchirish",
    done: "Seyf oʻchirildi"
  },

  keyless: {
    title: "PIN-kodni tekshirib boʻlmayapti",
    message:
      "Telefonning himoyalangan xotirasi seyfning PIN-kodi yoki kalitini bermadi. Suratlaringiz joyida. Telefonni oʻchirib yoqing va qayta urining yoki tiklash kodini kiriting."
  },

  unreadable: {
    title: "Seyfni oʻqib boʻlmadi",
    message: "Unda hech narsa oʻzgarmadi. Qayta urining yoki telefonni oʻchirib yoqing."
  },

  grid: {
    add: "Qoʻshish",
    lock: "Seyfni qulflash",
    empty: "Seyf boʻsh",
    emptyMessage: "Bu yerga oʻtkazilgan suratlar galereya, albomlar va qidiruvda koʻrinmaydi.",
    choose: "Surat tanlash",
    damaged: "Buzilgan"
  },

  move: {
    action: "Seyfga oʻtkazish",
    confirm: "Oʻtkazish",
    warningTitle: "Seyf faqat shu telefonda saqlanadi",
    warning:
      "Undagi suratlar zaxira nusxaga kirmaydi. Sandiq ilovasini oʻchirib tashlasangiz yoki maʼlumotlarini tozalasangiz, ular yoʻqoladi, yangi telefonga ham oʻtmaydi. Bundan oldin ularni galereyaga qaytaring.",
    question_one: "{{count}} ta surat seyfga oʻtkazilsinmi?",
    question_other: "{{count}} ta surat seyfga oʻtkazilsinmi?",
    deletesOriginals: "Har bir suratning nusxasi tekshirilgach, asli telefondan oʻchiriladi.",
    liveTitle: "Jonli suratlar harakatsiz qoladi",
    live_one: "{{count}} ta jonli surat tanlandi. Seyfda faqat harakatsiz kadr saqlanadi.",
    live_other: "{{count}} ta jonli surat tanlandi. Seyfda faqat harakatsiz kadrlar saqlanadi.",
    dropMotion: "Harakatsiz oʻtkazish",
    leaveLive: "Faqat qolganlarini",
    done_one: "{{count}} ta surat seyfga oʻtkazildi",
    done_other: "{{count}} ta surat seyfga oʻtkazildi",
    nothingMoved: "Hech narsa oʻtkazilmadi",
    cancelled: "Oʻtkazish bekor qilindi. Suratlar galereyada qoldi.",
    copies: {
      ios: "Nusxasi Photos ilovasining «Recently Deleted» albomida yoki bulutda qolishi mumkin. U yerdan ham oʻchiring.",
      android:
        "Nusxasi bulutli galereyada yoki uning savatida qolishi mumkin. U yerdan ham oʻchiring."
    },
    unconfirmed_one:
      "Telefon {{count}} ta asl surat oʻchirilganini tasdiqlamadi, u galereyada yana koʻrinishi mumkin.",
    unconfirmed_other:
      "Telefon {{count}} ta asl surat oʻchirilganini tasdiqlamadi, ular galereyada yana koʻrinishi mumkin.",
    skipped: "{{photos}} oʻtkazilmadi. {{reason}}",
    reasons: {
      inCloud: "Asli faqat bulutda. Avval uni Photos ilovasida yuklab oling.",
      unreadable: "Fayl boʻsh yoki uni oʻqib boʻlmaydi.",
      tooLarge: "Fayl hajmi {{size}} dan katta.",
      changed: "Oʻtkazish paytida fayl oʻzgartirilgan yoki oʻchirilgan.",
      badCopy: "Nusxa asliga mos kelmadi. Qayta urinib koʻring.",
      live: "Jonli surat harakatsiz qolardi."
    },
    interruptedTitle: "Seyfga oʻtkazish uzilib qoldi",
    interrupted:
      "Hech narsa yoʻqolmadi. Har bir surat yo seyfda, yo hali galereyada. Galereyaga qarab, qolganlarini qayta oʻtkazing."
  },

  export: {
    action: "Galereyaga qaytarish",
    question_one: "{{count}} ta surat qaytarilsinmi?",
    question_other: "{{count}} ta surat qaytarilsinmi?",
    message: "Qaytarilgan surat seyfdan chiqadi, galereya va boshqa ilovalarda yana koʻrinadi.",
    confirm: "Qaytarish",
    done_one: "{{count}} ta surat galereyaga qaytdi",
    done_other: "{{count}} ta surat galereyaga qaytdi",
    unfinished: "Hammasini qaytarib boʻlmadi",
    damaged_one: "{{count}} ta surat buzilgan, uni qaytarib boʻlmaydi.",
    damaged_other: "{{count}} ta surat buzilgan, ularni qaytarib boʻlmaydi.",
    stayed_one: "{{count}} ta surat hamon seyfda turibdi.",
    stayed_other: "{{count}} ta surat hamon seyfda turibdi.",
    notSaved: "Telefon nusxani toʻliq saqlamadi. Qayta urinib koʻring.",
    all: "Hammasini qaytarish"
  },

  delete: {
    action: "Butunlay oʻchirish",
    question_one: "{{count}} ta surat butunlay oʻchirilsinmi?",
    question_other: "{{count}} ta surat butunlay oʻchirilsinmi?",
    message: "Seyfda savat yoʻq. Buni ortga qaytarib boʻlmaydi.",
    done_one: "{{count}} ta surat oʻchirildi",
    done_other: "{{count}} ta surat oʻchirildi"
  },

  progress: {
    checking: "Suratlar tekshirilmoqda",
    waiting: "Javobingiz kutilmoqda",
    copying: "Seyfga oʻtkazilmoqda",
    removing: "Nusxalar tekshirildi. Asllari oʻchirilmoqda",
    exporting: "Galereyaga qaytarilmoqda",
    tidying: "Nusxa chala chiqdi. Uni oʻchirishga ruxsat bering",
    deleting: "Oʻchirilmoqda",
    count: "{{done, number}} / {{total, number}}",
    stop: "Toʻxtatish"
  },

  loss: {
    count_one: "Seyfdagi {{count}} ta surat butunlay yoʻqoladi.",
    count_other: "Seyfdagi {{count}} ta surat butunlay yoʻqoladi.",
    uncounted: "Seyfda surat boʻlsa, u butunlay yoʻqoladi.",
    exportFirst: "Avval galereyaga qaytarish"
  },

  stranded: {
    intact: "Seyf alohida saqlanadi va PIN-kod bilan ochilaveradi.",
    message: "Bu telefondagi seyfda suratlar bor. Uni hisobga kirmasdan ham ochish mumkin.",
    open: "Seyfni ochish",
    which: "Qaysi seyf ochilsin?",
    numbered: "{{number}}-seyf"
  },

  errors: {
    code_length: "Tiklash kodida {{length}} ta raqam bor, siz {{typed}} ta kiritdingiz.",
    move_limit: "Bir yoʻla koʻpi bilan {{most, number}} ta surat oʻtkazish mumkin.",
    pin_barred: "Xato urinishlar koʻp boʻldi. Biroz kutib, qayta urining.",
    pin_shape: "PIN-kodda {{min}} tadan {{max}} tagacha raqam boʻladi.",
    vault_exists: "Seyfda allaqachon PIN-kod bor.",
    vault_keyless:
      "Seyf kalitini oʻqib boʻlmadi. Nima qilishni bilish uchun «Seyf» boʻlimini oching.",
    vault_locked: "Seyf qulflandi. Uni ochib, qayta urining.",
    vault_needs_room:
      "Nusxalar uchun joy yetmaydi. {{megabytes, number}} MB joy boʻshating yoki kamroq surat tanlang.",
    wrong_code: "Bu kod seyfga toʻgʻri kelmadi. Har bir raqamni tekshiring.",
    wrong_pin_one: "PIN-kod xato. {{count}} ta urinish qoldi.",
    wrong_pin_other: "PIN-kod xato. {{count}} ta urinish qoldi."
  }
};

// Model-written. The people, shops, films and numbers are made up.
export default {
  recipes: `
    bar Retseptlar
    picture pomegranates
    title Anorli salat
    meta 15 daqiqa · 4 kishilik
    heading Masalliqlar
    row Anor | 2 dona
    row Piyoz | 1 dona
    row Yongʻoq | 50 g
    row Tuz va murch | taʼbga koʻra
    heading Tayyorlanishi
    text Piyozni yupqa toʻgʻrab, sovuq suvda chaying. Anor donalari va yongʻoqni qoʻshib, yaxshilab aralashtiring.`,
  products: `
    bar Uy uchun
    picture suzani
    title Ipak soʻzana, qoʻlda tikilgan
    rating 4,9 · 87 ta sharh
    price 640 000 soʻm
    chips Sotuvda bor | Bepul yetkazish
    row Oʻlchami | 150 × 100 sm
    row Sotuvchi | Nurota ustalari
    row Muddatli toʻlov | 12 oy
    text Birinchi buyurtmaga 10% chegirma.
    button Savatga qoʻshish`,
  places: `
    map
    title Ichan qalʼa
    rating 4,9 · 6 530 ta sharh
    meta Muzey-qoʻriqxona · 600 m uzoqlikda
    chips Saqlash | Ulashish
    row Manzil | Xiva, Polvon qori koʻchasi
    row Ish vaqti | 09:00 dan 19:00 gacha
    text Qadimiy shahar markazi: minoralar, madrasalar va saroylar.
    button Yoʻnalish olish`,
  movies: `
    bar Kinoteatr
    picture yurts
    title Yulduzlar ostida
    meta 2025 · Drama · 1 soat 52 daqiqa
    rating 8,4 · 5 800 ta baho
    text Choʻponning qizi munajjim boʻlishni orzu qiladi. Orzu va mehr haqidagi yangi oʻzbek filmi.
    row Rejissyor | Sardor Olimov
    row Rollarda | Zilola Umarova, Botir Soliyev
    button Treylerni koʻrish`,
  documents: `
    bar Toʻlov cheki
    tick
    banner 96 500 soʻm
    caption Toʻlov muvaffaqiyatli bajarildi
    row Xizmat | Elektr energiyasi
    row Hisob raqami | 2604 118 73
    row Toʻlovchi | Malika Yusupova
    row Chek raqami | 90317752
    row Holati | Toʻlangan
    row Komissiya | 0 soʻm
    total Jami | 96 500 soʻm
    button Chekni yuklab olish`,
  quotes: `
    quote Sabr qilsang, gʻoʻradan holva bitar.
    caption Oʻzbek xalq maqoli
    caption Kun hikmati`,
  chats: `
    contact Dilnoza | onlayn
    in Salom, dugonajon! Yaxshimisan?
    out Rahmat, yaxshi. Oʻzing qalaysan?
    in Yakshanba kuni toqqa chiqamizmi?
    out Albatta! Soat nechada?
    in Ertalab yettida. Akam olib boradi
    out Boʻpti, men choy olaman
    in Issiqroq kiyinib ol
    out Xoʻp, koʻrishguncha!
    input Xabar`
};

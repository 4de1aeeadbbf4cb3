export default {
  unknown: "Amal bajarilmadi. Qayta urinib koʻring.",
  damaged: "Bu fayl shikastlangan, uni ochib boʻlmaydi.",
  declined: "Bekor qilganingiz uchun amal bajarilmadi.",
  disk_full: "Telefonda joy qolmadi. Biroz joy boʻshatib, qayta urinib koʻring.",
  file_unreadable: "Faylni oʻqib boʻlmadi. Qayta urinib koʻring.",
  newer_format: "Maʼlumotlar Sandiqning yangiroq versiyasida saqlangan. Ilovani yangilang.",
  phone_failed: "Telefon buni bajara olmadi. Qayta urinib koʻring.",
  photo_unreadable: "Bu suratni oʻqib boʻlmadi.",
  rate_limited: "Soʻrovlar koʻpayib ketdi. Biroz kutib, qayta urinib koʻring.",
  reader_unavailable: "Hozir matnni oʻqib boʻlmayapti. Sandiq keyinroq yana urinadi.",
  refused: "Server soʻrovni qabul qilmadi. Qayta urinib koʻring.",
  remove_failed: "Telefon suratlarni oʻchirmadi. Qayta urinib koʻring.",
  restart_needed: "Suratlarni oʻchirish uchun Sandiqni butunlay yopib, qayta oching.",
  save_failed: "Oʻzgarishni saqlab boʻlmadi. Qayta urinib koʻring.",
  storage_unreadable: "Maʼlumotlarni oʻqib boʻlmadi. Qayta urining yoki telefonni oʻchirib yoqing.",
  unauthorized: "Seans tugadi. Qaytadan kiring.",
  unreachable: "Server bilan aloqa yoʻq. Internetni tekshirib, qayta urinib koʻring."
};

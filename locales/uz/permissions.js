export default {
  readPhotos:
    "Sandiq suratlaringizni koʻrsatadi, skrinshotlardagi matnni oʻqiydi va joy boʻshatishga yordam beradi. Suratlar telefoningizdan chiqmaydi.",
  savePhotos: "Sandiq seyfdan chiqargan suratlaringizni galereyaga qaytaradi.",
  faceId: "Face ID Sandiqdagi seyfingizni ochish uchun kerak."
};

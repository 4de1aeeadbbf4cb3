export default {
  readPhotos:
    "Sandiq shows your photos, reads the text in screenshots and helps you clear space. Your photos never leave this phone.",
  savePhotos: "Sandiq puts the photos you take out of the vault back in your library.",
  faceId: "Sandiq uses Face ID to open your vault."
};

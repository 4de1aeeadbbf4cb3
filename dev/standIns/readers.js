import SandiqError from "../../utils/SandiqError.js";

const CYRILLIC = "АБВГДЕЁЖЗИЙКЛМНОПРСТУФХЦЧШЩЪЫЬЭЮЯЎҚҒҲабвгдеёжзийклмнопрстуфхцчшщъыьэюяўқғҳ";
const LOOKALIKE = "A6BrAEEX3NNKNMHONPCTYOXU4WWbbb3ORYKFXa6BrAeex3nnKnMHonpcTyoxu4wwbbb3oRyKFx";

const asLatin = (text) =>
  text.replace(/\p{Script=Cyrillic}/gu, (letter) => LOOKALIKE[CYRILLIC.indexOf(letter)] ?? "");

/** Both readers give back the `text` that a photo was added with. */
export default function readerServices({ appState, habits, pictures, hasReaderModel }, app) {
  return {
    quickReader: app.service("quickReader", {
      read(assetId) {
        const { text } = pictures.open(assetId);
        if (!hasReaderModel.get() || typeof text !== "string") {
          throw new SandiqError("reader_unavailable");
        }
        return habits.readsCyrillic ? text : asLatin(text);
      }
    }),
    thoroughReader: {
      Host: () => null,
      ...app.service("thoroughReader", {
        read(assetId) {
          if (appState.ownerIsAway()) throw new SandiqError("reader_unavailable");
          return pictures.open(assetId).text ?? "";
        }
      })
    }
  };
}

const IN_CYRILLIC = Object.fromEntries(
  (
    "yo'йў o'ў g'ғ shш chч yoё yuю yaя yeе aа bб dд eе fф gг hҳ iи jж kк lл mм nн oо pп qқ rр sс " +
    "tт uу vв xх yй zз 'ъ"
  )
    .split(" ")
    .map((pair) => /([a-z']+)(.+)/.exec(pair).slice(1))
);
const LETTER = new RegExp(Object.keys(IN_CYRILLIC).join("|"), "gi");

export default function toUzbekCyrillic(text) {
  return text
    .replace(/[ʻʼ‘’`]/g, "'")
    .replace(/\be/gi, (letter) => (letter === "e" ? "э" : "Э"))
    .replace(LETTER, (latin) => {
      const cyrillic = IN_CYRILLIC[latin.toLowerCase()];
      return /^[A-Z]/.test(latin) ? cyrillic[0].toUpperCase() + cyrillic.slice(1) : cyrillic;
    });
}

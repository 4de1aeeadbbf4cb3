import { wordsNode } from "./automaton.js";
import { combinations, CYRILLIC, LATIN } from "./letters.js";
import { drawnIn } from "./lookAlikes.js";
import { soundCount, transliterations } from "./spellings.js";

/** Cyrillic endings as a reader that knows only Latin draws them. */
export const DISGUISED = "disguised";

const list = (endings) => endings.split(" ").map((ending) => ending.replace("-", ""));

const CASES = list("- ni ning ga da dan dagi dagina gacha dek day mi");
const OWNED = list("im ing i imiz ingiz");
const uzbekNoun = (owned) => [
  ...combinations([["", ...owned, "lar", ...OWNED.map((ending) => `lar${ending}`)], CASES]),
  ...list("li siz")
];
/** Before a vowel yurak becomes yuragi, and pishloq pishlogʻi. */
const softening = (hard, soft) => [
  ...combinations([hard, [...CASES, "lar", "lari", "larni"]]),
  ...hard.map((letter) => `${letter}${letter}a`),
  ...combinations([soft, OWNED, CASES.slice(0, 6)])
];

const ENDS_IN_VOWEL = /[aeiouöаеёиоуыэюяў]$/;
const SHORT_UZBEK_NOUN =
  /^([iou]sh|[io]ş|[iu]ch|u[yn]|[oö][tqy]|öz|[iu]z|ip|er|o[ntp]a|[au]ka|[ио]ш|[иу]ч|у[йнзт]|[оў][тқй]|ўз|ип|о[нтп]а|[ау]ка)$/;
// Or mini, taxi and panda would find these.
const ENGLISH_WORD =
  /^(min|tax|pan|man|ant|the|for|you|car|can|eve|war|pop|set|put|мин|такс|сет|пут)$/;

const ofAtLeast = (least) => (stem, size) => size >= least;
const afterVowel = (least) => (stem, size) => size >= least && ENDS_IN_VOWEL.test(stem);
const afterConsonant = (least) => (stem, size) => size >= least && !ENDS_IN_VOWEL.test(stem);
const uzbekStem = (endsInVowel) => (stem, size, ending) =>
  ENDS_IN_VOWEL.test(stem) === endsInVowel &&
  !ENGLISH_WORD.test(stem) &&
  (size >= (endsInVowel && ending.length === 1 ? 4 : 3) || SHORT_UZBEK_NOUN.test(stem));

const uzbek = (fits, endings) => ({ script: LATIN, fits, endings });
const russian = (fits, endings) => ({ script: CYRILLIC, fits, endings: list(endings) });
const english = (fits, endings) => ({ script: LATIN, fits, endings: list(endings), local: true });

// A query's ending may be swapped only for another of the same set, so карта never finds картон.
const endingSets = () => [
  uzbek(uzbekStem(false), uzbekNoun(OWNED)),
  uzbek(uzbekStem(true), uzbekNoun(list("m ng si miz ngiz"))),
  uzbek(afterVowel(3), softening(["k"], ["g"])),
  uzbek(afterVowel(3), softening(["q", "k"], ["ğ", "g"])),
  uzbek(ofAtLeast(4), list("moq di dim dik adi ydi gan ib ing ng iladi ildi ilgan yapti")),
  russian(afterConsonant(3), "- а у е ы и о ом ем ой ей ов ев ам ами ах"),
  russian((stem) => /^(ед|ух|y?ed)$/.test(stem), "а у е ы и ой"),
  russian(afterConsonant(3), "ь я ю е и ем ём ей ью ям ями ях"),
  russian(afterConsonant(3), "ья ье ьи ью ьей ьем ьев ьям ьями ьях ей ий"),
  russian(afterVowel(2), "й я ю е и ем ей ев ям ями ях"),
  russian(
    afterConsonant(3),
    "ый ий ой ая яя ое ее ые ие ого его ому ему ым им ом ем ую юю ей ых их ыми ими"
  ),
  // Vowels that drop out: подарок and подарки, перец and перца, день and дня.
  russian(afterConsonant(3), "ок ек ёк ка ки ку ке ко ком кой ков кам ками ках"),
  russian(afterConsonant(2), "ец ца цы цу це цом цем цов цев цам цами цах"),
  russian(
    (stem, size) => size >= 3 || /^[дd]$/.test(stem),
    "ень ня ню не нем нём ни ней ням нями нях"
  ),
  russian((stem) => /^(я|[yj]a)$/.test(stem), "иц йцо йца йцу йце йцом йцам йцами йцах"),
  russian(afterConsonant(4), "ать аю ает аем аете ают ал ала али ай айте"),
  russian(afterConsonant(3), "ить ишь ит им ите ят ил ила или ьте"),
  english(ofAtLeast(4), "- s es"),
  english(afterConsonant(3), "y ies")
];

function spelledOut({ script, fits, endings, local }) {
  const abroad = local ? [] : endings.flatMap(transliterations);
  const written = {
    [LATIN]: () => (script === LATIN ? endings : abroad),
    [CYRILLIC]: () => (script === CYRILLIC ? endings : abroad),
    [DISGUISED]: () =>
      script === CYRILLIC ? endings.flatMap((each) => drawnIn(LATIN, each, { roughly: true })) : []
  };
  const nodes = {};
  return {
    isRussian: script === CYRILLIC,
    fits,
    typed: new Set([...endings, ...abroad]),
    nodeIn: (writing) => (nodes[writing] ??= wordsNode(written[writing]()))
  };
}

let setsByEnding;

function indexSets() {
  const index = new Map();
  for (const set of endingSets().map(spelledOut)) {
    for (const ending of set.typed) index.set(ending, [...(index.get(ending) ?? []), set]);
  }
  return index;
}

/** Each way to read a word as a stem of `length` letters and `size` sounds, and an ending. */
export function stemsOf(word) {
  setsByEnding ??= indexSets();
  const stems = [];
  for (let length = 1; length <= word.length; length++) {
    const ending = word.slice(length);
    const sets = setsByEnding.get(ending);
    if (!sets) continue;
    const stem = word.slice(0, length);
    const size = soundCount(stem);
    for (const set of sets) if (set.fits(stem, size, ending)) stems.push({ length, size, set });
  }
  return stems;
}

import {
  DOUBT,
  effect,
  EXACT,
  KEEP,
  LIKELY_SLIP,
  RESPELL,
  RESPELT,
  SLIPPED,
  UNMARK
} from "./grades.js";
import { combinations, CYRILLIC, LATIN, pairs, scriptOf } from "./letters.js";

/** From this many sounds a word is unlikely to turn into another by one change. */
export const LONGER_WORD = 5;

/** A word's length with sh, ya and the like as one, so that it is the same in both scripts. */
export const soundCount = (word) => word.replace(/shch|s?ch|[szk]h|y[aou]/g, "_").length;

// How far a spelling is trusted, by the number of sounds in the query's word.
const same = () => KEEP;
const usual = () => RESPELL;
const unmarked = (size) => (size >= LONGER_WORD ? RESPELL : UNMARK);
const rare = (size) => (size >= LONGER_WORD ? RESPELL : size > 1 && DOUBT);
const doubtful = (size) => size >= 4 && DOUBT;
const misread = (size) => size >= LONGER_WORD && LIKELY_SLIP;
const ONLY_IN_RUSSIAN = effect({ exact: EXACT, clean: RESPELT, slipped: SLIPPED });
const unwritten = () => ONLY_IN_RUSSIAN;

// Each row is [trust, "typed:written,written …", where]. `where` tests the query's word with
// "_" in place of the typed letters.
const LATIN_AS_CYRILLIC = [
  [same, "a:а b:б c:ц d:д e:е,э f:ф g:г i:и j:ж k:к l:л m:м n:н o:о p:п q:қ r:р s:с t:т u:у"],
  [same, "v:в x:х y:й,ы z:з ö:ў ğ:ғ ş:ш,щ ç:ч sh:ш,щ ch:ч ts:ц ya:я ye:е yo:ё yu:ю"],
  [same, "zh:ж kh:х shch:щ sch:щ"],
  [same, "h:ҳ,х", /(^|[^sczk])_/],
  [rare, "h:ҳ,х", /[sczk]_/],
  [usual, "o:ў g:ғ x:ҳ kh:ҳ gh:ғ e:ё i:ы ja:я ju:ю jo:ё tz:ц tc:ц shh:щ şç:щ tch:ч"],
  [usual, "i:й j:й", /[aeiouy]_/],
  [usual, "x:кс ia:я,ия iu:ю,ию io:ё ie:ье je:е yo:е jo:е yi:ьи yo:ьо", /._/],
  [usual, "yo:е jo:е je:е", /^_.../],
  [usual, "y:ий,ый i:ий,ый", /.._$/],
  [usual, "o:ё", /(j|[zsc]h)_/],
  [unwritten, ":ь", /[^aeiouyö\d]_([^au]|$)/],
  [unwritten, ":ъ", /\D_/],
  [unmarked, "q:к ö:у ğ:г"],
  [rare, "w:в,ш,щ j:дж je:е ia:я iu:ю sch:ш zz:цц"],
  [rare, "i:й j:й", /^_o/],
  [rare, "o:е", /(j|[zsc]h)_/],
  [rare, "c:к", /_([^eiyh]|$)/],
  [doubtful, "s:ц", /(^|[^aeiou])_[eiy]/],
  [doubtful, "k:қ u:ў,ю y:и ck:к ph:ф ts:цц,тц"],
  // Where Uzbek has its oʻ, and both sides have lost it: gosht and гушт, but not stol and стул.
  [doubtful, "o:у", /^([^aeiou]|[sc]h)?_/]
];

const CYRILLIC_AS_LATIN = [
  [same, "а:a б:b в:v г:g д:d е:e ё:yo ж:j,zh з:z и:i й:y к:k л:l м:m н:n о:o п:p р:r с:s т:t"],
  [same, "у:u ф:f х:x,kh ц:ts ч:ch,ç ш:sh,ş щ:sh,ş,shch,sch ы:y э:e ю:yu я:ya ў:ö қ:q ғ:ğ ҳ:h"],
  [same, "е:ye", /(^|[аеёиоуыэюяўьъ])_/],
  [same, "х:h", /(^|[^сц])_/],
  [same, "ц:c", /_[еиы]|..._/],
  [same, "ь: ъ:", /[^ьъ]_./],
  [usual, "к:q у:ö г:ğ ҳ:x,kh ё:yö"],
  [usual, "ь:y", /_[ои]/],
  [unmarked, "ў:o ғ:g"],
  [unmarked, "ц:c", /.._$/],
  [usual, "ъ:", /[^ьъ]_$/],
  [rare, "ь:", /[^ьъ]_$/],
  [rare, "х:h ц:c,tz ы:i й:i,j ё:e,jo,io е:ye,je,ie я:ja,ia ю:ju,iu ия:ia кс:x дж:j цц:zz ғ:gh"],
  [rare, "ий:y,i ый:y,i", /.._$/],
  [rare, "к:c", /_([^еиыэ]|$)/],
  [doubtful, "ц:s", /(^|[^аеиоу])_[еи]/],
  [doubtful, "е:yo қ:k ў:u ю:u и:y в:w ш:w к:ck ф:ph"],
  [doubtful, "у:o", /^[^аеиоу]?_/]
];

const LATIN_AS_LATIN = [
  [same, "sh:ş ch:ç ş:sh ç:ch"],
  [usual, "o:ö g:ğ"],
  [usual, "s:ş c:ç", /_([^h]|$)/],
  [usual, "x:h h:x", /(^|[^sc])_/],
  [unmarked, "ö:o ğ:g"],
  [rare, "ş:s ç:c kh:x,h x:kh zh:j j:zh gh:ğ ğ:gh shch:sh,sch sch:shch sh:shch"],
  [rare, "h:kh", /(^|[^sck])_/],
  [rare, "c:ts ts:c", /_[aeiuy]/],
  [rare, "sh:sch sch:sh x:ks ks:x", /._/],
  [rare, "w:sh", /[xi]_|_[tkqm]/],
  [doubtful, "k:q q:k u:ö ö:u w:v v:w ya:ja,ia ja:ya ia:ya,iya iya:ia yu:ju ju:yu f:ph ph:f"],
  [doubtful, "e:ye,yo ye:e yo:e", /^_/],
  [doubtful, "c:k k:c", /_[aoulr]/],
  [misread, "m:rn rn:m d:cl cl:d w:vv"]
];

const CYRILLIC_AS_CYRILLIC = [
  [same, "е:ё ё:е"],
  [usual, "к:қ у:ў г:ғ х:ҳ ҳ:х"],
  [unmarked, "қ:к ў:у ғ:г"],
  [rare, "й:и и:й ъ:ь ь:ъ йо:ё ё:йо"],
  [rare, "ъ: ь:", /[^ьъ]_./],
  [doubtful, ":ъ,ь", /._./],
  [doubtful, "е:э э:е ш:щ щ:ш"]
];

function byFirstLetter(rows) {
  const rules = new Map();
  for (const [trust, list, where] of rows) {
    for (const [typed, letters] of pairs(list)) {
      const first = typed.charAt(0);
      rules.set(first, [...(rules.get(first) ?? []), { typed, letters, trust, where }]);
    }
  }
  return rules;
}

const RULES = {
  [LATIN]: { [LATIN]: byFirstLetter(LATIN_AS_LATIN), [CYRILLIC]: byFirstLetter(LATIN_AS_CYRILLIC) },
  [CYRILLIC]: {
    [LATIN]: byFirstLetter(CYRILLIC_AS_LATIN),
    [CYRILLIC]: byFirstLetter(CYRILLIC_AS_CYRILLIC)
  }
};

/** The sounds that Uzbek's Latin alphabet writes with two letters. */
export const DIGRAPHS = pairs("sh:ш,щ ch:ч ts:ц ya:я yo:ё yu:ю");
/** And those of other Latin spellings of Russian. */
export const OTHER_DIGRAPHS = pairs("zh:ж kh:х ye:е ja:я ju:ю jo:ё sch:щ shch:щ");

const DOUBLES = /[bcdfgklmnprstzбвджзклмнпрстфц]/;

/**
 * Every way that a stretch of a query's word may be written in a text of one script, as steps
 * `{ from, to, letters, effect }` between places in the word.
 */
export function spellingSteps(word, script, size) {
  const typedIn = scriptOf(word);
  const rules = RULES[typedIn][script];
  const steps = [];
  const tryRules = (from, candidates = []) => {
    for (const { typed, letters, trust, where } of candidates) {
      const to = from + typed.length;
      const effect = word.startsWith(typed, from) && trust(size);
      if (effect && (!where || where.test(`${word.slice(0, from)}_${word.slice(to)}`))) {
        steps.push({ from, to, letters, effect });
      }
    }
  };
  for (let from = 0; from < word.length; from++) {
    const letter = word[from];
    if (script === typedIn || letter <= "9") {
      steps.push({ from, to: from + 1, letters: letter, effect: KEEP });
    }
    tryRules(from, rules.get(letter));
    tryRules(from + 1, rules.get(""));
  }
  // In a longer word a consonant typed once for twice is an ordinary slip.
  if (size !== LONGER_WORD - 1) return steps;
  const doubled = steps
    .filter(({ from, letters, effect }) => from && effect === KEEP && DOUBLES.test(letters))
    .map((step) => ({ ...step, letters: step.letters.repeat(2), effect: DOUBT }));
  return [...steps, ...doubled];
}

const letterSpellings = {};

function spellingsOfLetter(letter) {
  const rules = scriptOf(letter) === LATIN ? RULES[LATIN][CYRILLIC] : RULES[CYRILLIC][LATIN];
  const isUsed = ({ typed, trust, where }) =>
    typed === letter && !where && (trust === same || (trust === rare && typed !== "е"));
  return (rules.get(letter[0]) ?? []).filter(isUsed).map(({ letters }) => letters);
}

/** An ending in the other script: Uzbek has one spelling there, and Russian several. */
export const transliterations = (ending) =>
  combinations(
    (ending.match(/ch|ya|[^ь]/g) ?? []).map(
      (letter) => (letterSpellings[letter] ??= spellingsOfLetter(letter))
    )
  );

// Patterns over a text's shape, whose letters tokenize.js explains.
const LINE_PATTERNS = Object.values({
  question: /\?[^\nwWUI]{0,12}\n/g,
  exclamation: /![^\nwWUI]{0,12}\n/g,
  statement: /[wW]\.\n/g,
  wholeSentence: /^-?[WI][^\n]{0,24}[.?!]$/gm,
  addressed: /^-?[WI][wW]?[,!]/gm,
  continued: /^w/gm,
  oneWord: /^[WU]$/gm,
  label: /^[WU][wWU]{1,2}$/gm,
  name: /^(?:I\.?){0,2}W{2,3}$/gm,
  labelWithValue: /^[WU][wWU]{0,3}:/gm,
  bullet: /^[-*+]/gm,
  numbered: /^##?[.)][WwI]/gm,
  startsWithAmount: /^#{1,3}(?:[/.,]#)?w/gm,
  endsWithAmount: /[wW][-:]?#{1,4}w[.w]{0,3}$/gm,
  endsWithSum: /#(?:[.,]##|[ ,]###)[$wU]?$/gm,
  endsWithTime: /#:##[^\n]{0,3}$/gm,
  onlyYear: /^####$/gm,
  listItem: /;$/gm,
  unwrapped: /^.{16}/gm,
  wordless: /^[^wWU\n]+$/gm
});

const PATTERNS = Object.values({
  time: /#:##/g,
  hours: /#:##[Uw]?-##?:##/g,
  date: /##[./-]##[./-]##/g,
  year: /(?<![# ])####(?![# ])/g,
  yearInBrackets: /\(####\)/g,
  rating: /(?<![#.,])#[.,]#(?![#.])/g,
  price: /\$#|#\$/g,
  thousands: /#[ ,]###(?!#)/g,
  percent: /#%/g,
  longNumber: /#{8,}|#### ####|\*\*#/g,
  phone: /\+#[# ()-]{8}/g,
  clause: /^##?\.##?\.|N#|\(w\)|^w\)/gm,
  blank: /__+/g,
  quotation: /"/g,
  bracket: /\(/g,
  comma: /[wW],/g,
  semicolon: /[wW];/g,
  sentence: /w[.?!]/g,
  question: /\?/g,
  exclamation: /!/g,
  verse: /,\n?W/g,
  shortClause: /[,.][wW]{2,4}(?=[,.])/g,
  innerName: /wW/g,
  fullName: /[w,]WW/g,
  capitals: /U/g,
  number: /#+/g,
  emoji: /E|\)\)/g,
  code: /[{}=<>[\]]|\(\)/g,
  address: /@#/g
});

const SIGNS = Object.values({
  signedAtTheEnd: /w[.!?"]{0,4}\n-?(?:[WIU]\.?){1,2}(?:[w-]{0,2}[WU]){0,2}\.?\n$/,
  signedWithDash: /(?:\n|[."])[-~](?:[WIU]\.?){0,3}[WU](?:\n|,)/,
  signedWithInitials: /^-?(?:I\.){1,2}W$/m,
  longQuotation: /^"[WI][^"]{5,120}"/m,
  titled: /^[WU][wWU]{0,4}\n[WU#]/,
  endsWithSentence: /[.?!]\n$/
});

function count(pattern, shape) {
  let matches = 0;
  while (pattern.test(shape)) matches++;
  return matches;
}

/** How a text is laid out, whatever its language, as numbers of about 0 to 1. */
export default function measureLayout({ shape, words }) {
  const lines = count(/\n/g, shape);
  const measures = [
    Math.log1p(words.length) / 2 - 1.5,
    Math.log1p(lines) / 2 - 1,
    Math.log1p(words.length / (lines + 1)) - 1.5
  ];
  const addCounts = (patterns, outOf) => {
    for (const pattern of patterns) {
      const matches = count(pattern, shape);
      measures.push(matches && Math.log1p(matches) / 2, Math.sqrt(matches / (outOf + 1)));
    }
  };
  addCounts(LINE_PATTERNS, lines);
  addCounts(PATTERNS, shape.length / 4);
  for (const sign of SIGNS) measures.push(Number(sign.test(shape)));
  return measures;
}

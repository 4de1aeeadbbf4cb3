import assert from "node:assert/strict";
import test from "node:test";
import matchingLine from "../../../gallery/search/matchingLine.js";
import { searchIn } from "./searchIn.js";

function isFound(query, text) {
  const found = searchIn([text], query).length === 1;
  const isMarked = matchingLine(text, query).some(({ marked }) => marked);
  assert.ok(isMarked || !found, `"${query}" finds "${text}" but is not marked in it`);
  return found;
}

/** Each case is [query, ...texts]. All the cases here are model-written. */
function check(expected, cases) {
  const wrong = cases.flatMap(([query, ...texts]) =>
    texts.filter((text) => isFound(query, text) !== expected).map((text) => `${query} → ${text}`)
  );
  assert.deepEqual(wrong, []);
}

const finds = (...cases) => check(true, cases);
const misses = (...cases) => check(false, cases);
const words = (...lines) => lines.map((line) => line.split(" "));
const findEachOther = (...lines) =>
  finds(...words(...lines).flatMap((group) => group.map((word) => [word, ...group])));

test("script, case and accents do not matter", () => {
  findEachOther(
    "goʻsht go'sht go‘sht go’sht go`sht goʼsht go´sht gosht göşt gōşt гўшт ГЎШТ GO'SHT гушт",
    "plov плов PLOV Плов",
    "xarid harid харид ҳарид kharid",
    "ёлка елка yolka elka",
    "café cafe CAFÉ cafe\u0301 кафе",
    "choy çoy чой",
    "lagʻmon lagmon lağmon лағмон лагмон",
    "maʼno ma'no mano маъно",
    "yoʻl yol йўл",
    "yer ер",
    "Oʻzbekiston Ozbekiston Özbekiston Ўзбекистон Узбекистон uzbekiston",
    "soʻm som сўм",
    "sirk цирк",
    "konsert концерт kontsert koncert",
    "İstanbul istanbul Истанбул",
    "чай чаи\u0306 ча\u0301й",
    "office oﬃce ｏｆｆｉｃｅ 𝐨𝐟𝐟𝐢𝐜𝐞 of\u00adfice"
  );
});

test("Uzbek can be typed on a Russian keyboard", () => {
  finds(
    ...words(
      "куй қўй qoʻy",
      "ковурма қовурма qovurma",
      "тугри тўғри toʻgʻri",
      "хаёт ҳаёт hayot",
      "сум soʻm сўм",
      "йул yoʻl",
      "qoʻy куй",
      "қиз киз"
    )
  );
});

test("Russian can be typed in any usual Latin spelling", () => {
  const spellings = words(
    "борщ borsh borsch borshch",
    "рецепт retsept recept resept retzept",
    "хлеб xleb hleb khleb",
    "жаркое jarkoe zharkoe zharkoye",
    "яблоко yabloko jabloko iabloko",
    "чай chay chai chaj",
    "сыр syr sir",
    "соль sol sol'",
    "новый novyy novyi noviy novy novyj",
    "семья semya sem'ya semja",
    "подъезд podezd podyezd pod'ezd",
    "россия rossiya rossia rossija",
    "пицца pizza pitsa picca pitstsa",
    "такси taksi taxi",
    "мёд myod med",
    "чёрный chyorniy cherniy chorniy",
    "это eto",
    "меню menyu menu",
    "цена tsena cena sena",
    "бульон bulon bulyon",
    "щи shchi shi schi"
  );
  finds(...spellings.flatMap(([word, ...typed]) => typed.map((each) => [each, word])));
  finds(...words("борщ borsh borsch", "рецепт retsept recept", "чай chay chai", "пицца pizza"));
});

test("no keystroke on the way to a word loses it", () => {
  const cases = words(
    "go'shtli гўштли goʻshtli goshtli göştli",
    "goshtli гўштли göştli",
    "гўштли goʻshtli göştli",
    "borshch борщ",
    "retsept рецепт",
    "рецепт retsept recept",
    "zharkoye жаркое",
    "sakhar сахар",
    "govyadina говядина",
    "kechki кечки keçki",
    "yoʻnalish йўналиш",
    "wi-fi Wi-Fi WiFi"
  );
  cases.push(["+998 90 123-45-67", "+998901234567", "998 (90) 123 45 67"], ["12.50", "$12.50"]);
  finds(
    ...cases.flatMap(([query, ...texts]) =>
      [...query].map((_, at) => [query.slice(0, Math.max(2, at + 1)), ...texts])
    )
  );
});

test("words that only a careless folding would confuse stay apart", () => {
  misses(
    ...words(
      "стол стул stul",
      "stol стул stul",
      "стул стол stol",
      "дом дума",
      "sup soʻp sop",
      "kuz koʻz",
      "торт toʻrt",
      "toʻrt торт",
      "sir sher",
      "ос osh",
      "ish исход",
      "wine shine",
      "чай chair",
      "соль solution",
      "кот cotton",
      "сор copy",
      "rot pot",
      "home номер",
      "цена senate",
      "мыло мило"
    )
  );
});

test("words match in any order and from their start, never from their middle", () => {
  finds(["говядиной плов", "Плов с говядиной"], ["pl gov", "Плов\nс говядиной"]);
  misses(
    ["плов курица", "Плов с говядиной"],
    ...words("lov plov", "osh Toshkent bosh", "ход расход")
  );
});

test("endings are allowed on the text and on the query", () => {
  findEachOther(
    "osh oshni oshga oshlar ошни oshi",
    "uy uyga uydan уйда уйгача",
    "goʻsht goʻshti гўштни goshtdan",
    "kitob kitoblar kitobim kitoblarimizdan китобни",
    "olma olmasi olmani olmalar",
    "yurak yuragi yurakka",
    "pishloq pishlogʻi pishloqni",
    "чай чая чаю чаем",
    "говядина говядиной говядину govyadiny",
    "мука муки муку мукой",
    "соль соли солью",
    "суп супа супом",
    "красный красная красного красными",
    "огурец огурцы огурцов",
    "ложка ложек ложки",
    "яйцо яйца яиц",
    "день дня дней",
    "акция акции акций",
    "хлопья хлопьев",
    "recipe recipes"
  );
  finds(...words("kuritsa курицей", "chay чая", "muka муки", "kartoshku картошка"));
});

test("a stem under an ending finds only the same word", () => {
  misses(
    ...words(
      "oshni oshxona ошибка",
      "чая час часы чат",
      "карта картошка картон",
      "мука муксун",
      "соль солнце соло",
      "белый белка",
      "mini min",
      "data date",
      "soda so",
      "team tea",
      "news new"
    )
  );
});

test("hyphens and broken words", () => {
  finds(
    ["wifi", "Wi-Fi"],
    ["wi fi", "Wi-Fi"],
    ["wi-fi", "wi fi"],
    ["петербург", "Санкт-Петербург"],
    ["говядина", "свежая говя-\nдина"],
    ["gosht", "go‘ sht", 'go"sht', "go‘'sht"],
    ["ota-ona", "ота-онаси", "ota ona"],
    ["2024-yil", "2024 йил", "2024-yilda"],
    ["iphone15", "iPhone 15"],
    ["iphone 15", "iPhone15"],
    ["ромашка", 'ООО"Ромашка"'],
    ["gmail", "ali@gmail.com"],
    ["plov", "«плов»", "'plov'", "#plov", "osh/plov", "osh_plov", "🍛плов"]
  );
});

test("one slip of any kind, anywhere in a longer word, is forgiven in both scripts", () => {
  const slipsOf = (word, stray) =>
    [...word].flatMap((letter, at) => {
      const [head, tail] = [word.slice(0, at), word.slice(at + 1)];
      const swapped = head + tail.slice(0, 1) + letter + tail.slice(1);
      return [head + tail, head + stray + tail, head + stray + letter + tail, swapped];
    });
  for (const [latin, cyrillic] of words(
    "choyxona чойхона",
    "retsept рецепт",
    "govyadina говядина"
  )) {
    const slips = [...slipsOf(latin, "b"), ...slipsOf(cyrillic, "б")];
    finds(...slips.map((slip) => [slip, latin, cyrillic]), [latin, ...slips], [cyrillic, ...slips]);
  }
  finds(
    ...words(
      "payment payrnent",
      "говядена говядиной",
      "kitop kitoblar",
      "piza pizza",
      "gurch guruch гуруч",
      "yaxsho yaxshi яхши"
    )
  );
});

test("short words get no slip, and no word gets two", () => {
  misses(
    ...words(
      "plov plot plav pov",
      "cat car cut",
      "борщ борт",
      "choy chop чоп",
      "мука рука",
      "plant planner",
      "telefon talafon",
      "говядина гавядена"
    )
  );
});

test("look-alike letters are forgiven, in a word and for a whole word", () => {
  finds(
    ["плов с говядиной", "Плoв c гoвядинoй"],
    ...words(
      "plov плoв рlоv",
      "плoв плов plov",
      "сок COK",
      "пирог nupor",
      "сахар CAXAP caxap caxapa",
      "moskva MOCKBA",
      "ресторан PECTOPAH",
      "coca Соса",
      "coffee c0ffee",
      "google G00gle",
      "plov p1ov",
      "борщ 6орщ",
      "01A123BC 01А123ВС",
      "АВ1234567 AB1234567"
    )
  );
  misses(...words("log 10g", "som 50m", "sos 505"));
});

test("numbers match in part and across spaces", () => {
  const card = ["8600 1234 5678 9012", "8600123456789012", "8600-1234-5678-9012"];
  const phone = ["+998 90 123 45 67", "+998901234567", "+998 (90) 123-45-67", "90.123.45.67"];
  const price = ["1 250 000", "1250000", "1,250,000", "1.250.000", "1\u00a0250\u00a0000,00 UZS"];
  finds(
    ...[...card, "9012", "3456", "1234 5678", "8600 9012"].map((query) => [query, ...card]),
    ...["901234567", "90 123 45 67", "123-45-67", phone[0]].map((query) => [query, ...phone]),
    ...price.slice(0, 4).map((query) => [query, ...price]),
    ["8600123456789012", "8600 1234 5678\n9012"],
    ["12.03.2024", "12/03/2024", "12-03-2024", "12.03.2024 14:35"],
    ["14:35", "12.03.2024 14:35:20"],
    ["1234567", "AB1234567"],
    ["AB1234567", "AB 1234567"],
    ["iphone 15 256", "iPhone 15 Pro 256GB"],
    ["25 000 som", "25000soʻm"],
    ["1.5l", "1,5 л"]
  );
});

test("numbers are never guessed at", () => {
  misses(
    ["8600123456789013", "8600 1234 5678 9012"],
    ["8600 5678 1234 9012", "8600 1234 5678 9012"],
    ["90 123 45 68", "90 123 45 67, 68"],
    ["90 123 45 45", "90 123 45 67"],
    ["123456", "123546", "12356", "1234 a 56", "123\n456"],
    ["150 000", "150 g, 20 000"],
    ["12.50", "1250"],
    ["1250", "12.50"],
    ["8600", "86OO"],
    ["AB1234567", "AB1234568", "AC1234567"],
    ["iphone15", "iphone14"],
    ["A52", "A53", "a total of 52"]
  );
});

test("F19: the words of Russian and Uzbek Cyrillic screenshots find them", () => {
  finds(["плов", "Плов с говядиной"], ["гўшти", "Қўй гўшти"], ["qo'y go'shti", "Қўй гўшти"]);
});

test("signs and other scripts", () => {
  finds(
    ["🍕", "Pizza 🍕"],
    ["pizza 🍕", "Pizza"],
    ["c++", "C++"],
    ["سلام", "سلام"],
    ["καφε", "Καφέ"]
  );
  misses(["🍕", "Pizza 🍔"], [".*", "plov"], ["p.ov", "plov"], ["[a-z]+", "plov"], ["\\", "plov"]);
});

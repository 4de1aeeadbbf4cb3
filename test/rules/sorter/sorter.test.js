import assert from "node:assert/strict";
import { statSync } from "node:fs";
import { test } from "node:test";
import { gzipSync } from "node:zlib";
import fc from "fast-check";
import { CATEGORIES } from "../../../constants/categories.js";
import toUzbekCyrillic from "../../../dev/training/toUzbekCyrillic.js";
import maskText from "../../../gallery/screenshots/maskText.js";
import createSorter from "../../../server/sorter/index.js";
import { decodeModel, MODEL_PATH } from "../../../server/sorter/modelFile.js";

const sorter = await createSorter();
const categoryOf = async (text) =>
  (await sorter.sort([{ id: "a", text: maskText(text) }]))[0].category;

// Model-written, in English, Russian and Uzbek. None of them is trained on.
const SCREENS = {
  recipes: [
    "Lemon muffins\nMakes 12\n200 g flour\n2 eggs\n1 tsp baking powder\nMix and bake for 20 minutes",
    "Рассольник\nперловка 100 г\nогурцы 3 шт\nЛук обжарить, добавить в бульон и варить 20 минут",
    "Shavla\n400 g guruch\n2 ta sabzi\nGoʻshtni qovurib, suv quying va past olovda pishiring"
  ],
  products: [
    "Trail backpack 30 L\n$64.00\n4.5 (212)\nColour: olive\nFree shipping\nAdd to cart",
    "Фен Philips 2100 Вт\n2 790 ₽ -30%\n4,8 512 отзывов\nДоставка завтра\nВ корзину",
    "Qishki kurtka\n389 000 soʻm\nOʻlcham: M L XL\nYetkazib berish bepul\nSavatga"
  ],
  places: [
    "Harbour View Cafe\n4.4 (380)\n12 Quay Street\nOpen now, closes 6 PM\nDirections Call",
    "Музей прикладного искусства\nул. Ракатбоши, 15\nОткрыто до 18:00\n1,4 км\nМаршрут",
    "Lazzat choyxonasi\nManzil: Bobur koʻchasi, 8\nIsh vaqti 9:00-22:00\nXaritada koʻrish"
  ],
  movies: [
    "The Lighthouse Keeper\n2021 1h 49m\nDrama, Mystery\n7.4\nWatch trailer\nCast",
    "Северный ветер\n2021, драма, фэнтези\n6.8\nРежиссёр\nВ ролях\nСмотреть трейлер",
    "Oltin vodiy\n2022 Oʻzbekiston\nJanr: komediya\nBosh rollarda\nTomosha qilish"
  ],
  documents: [
    "Transfer complete\nAmount £120.00\nPayee J Smith\nSort code 20-00-00\nReference 4471\nReceipt",
    "Билет на автобус № 5512\nПассажир Орлова А.\nОтправление 06.05.2025 09:10\nМесто 14\nОплачено",
    "Toʻlov cheki\nSumma 75 000 soʻm\nKarta 8600 1234 5678 9012\nKomissiya 0\nSana 01.02.2025"
  ],
  quotes: [
    "“The heart that forgives is lighter than the one that wins.”\n— Clara Whitfield",
    "Мудрость начинается там, где кончается желание всегда быть правым.\nИ. Северов",
    "Sabrli inson hech qachon yutqazmaydi, chunki vaqt uning doʻstidir.\nAnvar Sobirov"
  ],
  chats: [
    "Maya\nonline\nare you home yet? 18:02\nalmost, why 18:03\nforgot my keys lol 18:03\nMessage",
    "Оля\nв сети\nты уже дома? 18:02\nпочти, а что 18:03\nключи забыла)) 18:03\nСообщение",
    "Laylo\nonlayn\nuydamisan? 18:02\nha, nima boʻldi 18:03\nhozir boraman 18:03\nXabar"
  ],
  other: [
    "Display\nBrightness\nDark theme\nScreen timeout 30 seconds\nFont size Default",
    "Министр заявил, что в прошлом году производство электроэнергии выросло на пять процентов.",
    "Buxoro\n+18° Bulutli\nShamol 5 m/s\nNamlik 40%\nErtaga yomgʻir"
  ]
};

for (const [category, [en, ru, uz]] of Object.entries(SCREENS)) {
  test(`${category} are known in English, Russian and both Uzbek scripts`, async () => {
    for (const text of [en, ru, uz, toUzbekCyrillic(uz)]) {
      assert.equal(await categoryOf(text), category, text);
      assert.equal(await categoryOf(text.toUpperCase()), category, `in capitals: ${text}`);
    }
  });
}

// Prose with no title, price or control to give it away, likewise model-written and not trained on.
const PROSE = {
  "a plot": [
    "movies",
    "When his sister vanishes, a retired thief teams up with a rookie cop and uncovers a conspiracy.",
    "Когда пропадает сестра, бывший вор объединяется с юной сыщицей и узнаёт о заговоре.",
    "Singlisi gʻoyib boʻlgach, sobiq oʻgʻri yosh izquvar bilan birlashadi va fitnani fosh etadi."
  ],
  "a first-person story": [
    "other",
    "I stood by the gate and waited. My mother came out at last, looked at me and said nothing.",
    "Я стоял у калитки и ждал. Наконец вышла мать, посмотрела на меня и ничего не сказала.",
    "Darvoza oldida kutib turdim. Nihoyat onam chiqdi, menga bir qaradi-yu, indamadi."
  ],
  "a building's history": [
    "places",
    "The fort was rebuilt in brick in 1780. Its two towers survive, and the courtyard is now a museum.",
    "Крепость перестроили в кирпиче в 1780 году. Сохранились две башни, во дворе открыт музей.",
    "Qalʼa 1780-yilda gʻishtdan qayta tiklangan. Ikki burji saqlanib qolgan, hovlisida muzey bor."
  ]
};

for (const [kind, [category, en, ru, uz]] of Object.entries(PROSE)) {
  test(`${kind} is sorted under ${category} in every language and script`, async () => {
    for (const text of [en, ru, uz, toUzbekCyrillic(uz)]) {
      assert.equal(await categoryOf(text), category, text);
    }
  });
}

test("a recipe sent in a messenger is a recipe", async () => {
  for (const [language, recipe] of SCREENS.recipes.entries()) {
    const [name, status, ...rest] = SCREENS.chats[language].split("\n");
    const screen = [name, status, `${recipe} 18:02`, rest.at(-1)].join("\n");
    assert.equal(await categoryOf(screen), "recipes", screen);
  }
});

test("a text with nothing to go by is other", async () => {
  for (const text of [
    "",
    " \n",
    "12:30",
    "😊",
    "1 2 3 4 5",
    "xqz vbn",
    "设置 通用",
    "= < @ |",
    "OK"
  ]) {
    assert.equal(await categoryOf(text), "other", text);
  }
});

test("any batch gets its ids back with a category each, whatever else it holds", async () => {
  const text = fc.oneof(
    fc.string({ unit: "binary" }),
    fc.constantFrom(...Object.values(SCREENS).flat(), "\ud83d", "щ".repeat(8000))
  );
  const property = fc.asyncProperty(fc.array(fc.record({ id: fc.uuid(), text })), async (items) => {
    const sorted = await sorter.sort(items);
    for (const [at, item] of items.entries()) {
      const [{ category }] = await sorter.sort([item]);
      assert.ok(CATEGORIES.includes(category));
      assert.deepEqual(sorted[at], { id: item.id, category });
    }
  });
  await fc.assert(property, { seed: 7, numRuns: 50 });
});

test("the model is under 5 MB, and one of another format is refused", () => {
  assert.ok(statSync(MODEL_PATH).size < 5e6);
  assert.throws(() => decodeModel(gzipSync('{"format":999}')), /has format 999/);
});

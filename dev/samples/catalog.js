import randomFrom from "./randomFrom.js";
import en from "./screens/en.js";
import ru from "./screens/ru.js";
import spare from "./screens/spare.js";
import uz from "./screens/uz.js";
import uzCyrillic from "./screens/uzCyrillic.js";

export const SCREEN = { width: 780, height: 1690 };

const SHAPES = [
  [1200, 900],
  [900, 1200],
  [1200, 900],
  [1000, 1000],
  [900, 1200],
  [1280, 720],
  [900, 1200]
];
const PANORAMA = [2100, 700];
const WIDE_SCENES = ["mountains", "caravan"];
const SCENES =
  "registan pomegranates mountains cat tulips dome suzani caravan tea ceramics bazaar oldTown plov blossom bread yurts".split(
    " "
  );
const PHOTO_COUNT = 112;
const REPEATED = [15, 21, 35, 64, 83];
const WORDLESS_BLOCKS = ["picture", "map", "tick"];

/** The newest are days apart, and the oldest weeks. */
const daysAgoAt = (share) => 1 + Math.floor(90 * share + 640 * share ** 2.5);

function photosAt(index) {
  const random = randomFrom(index);
  const take = Math.floor(index / SCENES.length);
  // Each round goes through the scenes in another order.
  const scene = SCENES[(index * (2 * take + 1) + 5 * take) % SCENES.length];
  const [width, height] =
    take === 2 && WIDE_SCENES.includes(scene) ? PANORAMA : SHAPES[index % SHAPES.length];
  const daysAgo = daysAgoAt((index - (index % 4)) / PHOTO_COUNT);
  const secondOfDay = (19 - 3 * (index % 4)) * 3600 + random.between(0, 3000);
  const shots = REPEATED.includes(index) ? 2 + (index % 2) : 1;
  return Array.from({ length: shots }, (_, shot) => ({
    file: `${scene}-${take}-${shot}.jpg`,
    width,
    height,
    daysAgo,
    secondOfDay: secondOfDay + 2 * shot,
    drawing: { scene, take, shot }
  }));
}

/** Each line of a screen is a kind of block, then its texts, parted by "|". */
function toScreenshot(prefix, [category, source], index) {
  const blocks = source
    .trim()
    .split("\n")
    .map((line) => {
      const [kind, ...words] = line.trim().split(" ");
      return [kind, ...words.join(" ").split(" | ")];
    });
  const worded = blocks.filter(([kind]) => !WORDLESS_BLOCKS.includes(kind));
  return {
    ...SCREEN,
    file: `${prefix}-${category}.jpg`,
    isScreenshot: true,
    category,
    text: worded.map(([, ...texts]) => texts.join(" ")).join("\n"),
    drawing: { blocks, theme: category, take: index }
  };
}

const screenshots = Object.entries({ ru, uz, en, uzCyrillic }).flatMap(
  ([language, screens], turn) =>
    Object.entries(screens).map((screen, place) => ({
      ...toScreenshot(language, screen, turn),
      daysAgo: 1 + daysAgoAt((((place + 3 * turn) % 8) * 4 + turn) / 40),
      secondOfDay: (9 + place) * 3600 + 641 * turn + 67 * place
    }))
);

/** The sample library, described. Every picture is drawn in code and every text is model-written. */
export const SAMPLES = [
  ...Array.from({ length: PHOTO_COUNT }, (_, index) => photosAt(index)).flat(),
  ...screenshots
];

/** Those that the controls add, one at a time. */
export const SPARE_SCREENSHOTS = Object.entries(spare).map((screen) => ({
  ...toScreenshot("spare", screen, 4),
  isSpare: true
}));

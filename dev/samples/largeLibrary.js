import { DAY } from "../../constants/time.js";
import cameraName from "./cameraName.js";
import { SAMPLES } from "./catalog.js";
import randomFrom from "./randomFrom.js";

const MONTHS = 96;
const CROWDED_MONTH = 2;
const CROWDED_SHARE = 0.15;
const SCREENSHOT_EVERY = 5;

/** How many photos each month holds, newest first. */
function monthSizes(count, monthSize, random) {
  if (monthSize) {
    return Array.from({ length: Math.ceil(count / monthSize) }, (_, month) =>
      Math.min(monthSize, count - month * monthSize)
    );
  }
  const crowded = Math.round(count * CROWDED_SHARE);
  const weights = Array.from({ length: Math.min(MONTHS - 1, Math.ceil(count / 40)) }, () =>
    random.between(5, 15)
  );
  let [photosLeft, weightLeft] = [
    count - crowded,
    weights.reduce((sum, weight) => sum + weight, 0)
  ];
  const sizes = weights.map((weight) => {
    const size = Math.round((photosLeft * weight) / weightLeft);
    photosLeft -= size;
    weightLeft -= weight;
    return size;
  });
  return sizes.toSpliced(CROWDED_MONTH, 0, crowded);
}

/**
 * Input for `phone.photos.addMany`, newest first and the same for the same seed. A fifth are
 * screenshots, each with a text of its own. The months end with the one before `now`, and the third
 * newest holds 15% of the photos, unless `monthSize` makes them all that size.
 */
export default function largeLibrary({
  count,
  seed = 1,
  monthSize,
  now = Date.UTC(2026, 5, 15),
  pool = SAMPLES
}) {
  const random = randomFrom(seed);
  const pictures = pool.filter((sample) => !sample.isScreenshot);
  const screenshots = pool.filter((sample) => sample.isScreenshot);
  const lines = screenshots.flatMap(({ text }) => text.split("\n"));
  const today = new Date(now);
  let made = 0;

  function photoAt(createdAt) {
    const isScreenshot = ++made % SCREENSHOT_EVERY === 0;
    const { uri, width, height, size, text } = random.pick(isScreenshot ? screenshots : pictures);
    return {
      name: cameraName(createdAt, isScreenshot),
      createdAt,
      isScreenshot,
      uri,
      width,
      height,
      size: size ?? random.between(200_000, 900_000) * (isScreenshot ? 1 : 5),
      text: text && `${text}\n${random.pick(lines)}\n№ ${made}`
    };
  }

  return monthSizes(count, monthSize, random).flatMap((size, monthsAgo) => {
    // From the 2nd to the 27th, so that the month is the same in every time zone.
    const start = Date.UTC(today.getUTCFullYear(), today.getUTCMonth() - 1 - monthsAgo, 2);
    const gap = (26 * DAY) / size;
    return Array.from({ length: size }, (_, index) =>
      photoAt(Math.floor(start + gap * (size - 1 - index + random.next() / 2)))
    );
  });
}

import { signal } from "@preact/signals-core";
import { size } from "../../constants/layout.js";

export const PRINT_BORDER = 7;
const USUAL_RATIO = 4 / 3;
const TOLERANCE = 0.03;

// The system can list a photo with no dimensions, or with those from before it is turned upright.
const corrections = signal({});
const keyOf = ({ uri, date, width, height }) => [uri, date, width, height].join();

/** Width over height, as far as it is known. Tracked. */
export function ratioOf(photo) {
  if (!photo) return USUAL_RATIO;
  const listed = photo.width && photo.height ? photo.width / photo.height : USUAL_RATIO;
  return corrections.value[keyOf(photo)] ?? listed;
}

/** Corrects a shape only once, since a print that changes size is decoded again. */
export function noteDecoded(photo, { width, height }) {
  if (!width || !height || keyOf(photo) in corrections.value) return;
  if (Math.abs(width / height / ratioOf(photo) - 1) > TOLERANCE) {
    corrections.value = { ...corrections.value, [keyOf(photo)]: width / height };
  }
}

/** The largest print of that shape in the room given. A sliver stays wide enough to tap. */
export function fitPrint(ratio, { maxWidth, maxHeight, border = PRINT_BORDER, foot = border }) {
  const height = Math.min((maxWidth - 2 * border) / ratio, maxHeight - border - foot);
  return {
    width: Math.min(maxWidth, Math.max(size.touch, height * ratio + 2 * border)),
    height: Math.min(maxHeight, Math.max(size.touch, height + border + foot))
  };
}

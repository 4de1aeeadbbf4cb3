import { MAX_ALBUM_NAME_LENGTH, MAX_CAPTION_LENGTH } from "../../constants/limits.js";
import characterCount from "../../utils/characterCount.js";
import SandiqError from "../../utils/SandiqError.js";

// More than the longest emoji takes. Marks can be piled on one letter without end, and rows cannot.
const MOST_UNITS_PER_CHARACTER = 16;
const VISIBLE = /[^\s\p{Cf}\p{M}]/u;

function oneLine(typed) {
  const text = typed.replace(/[\s\p{Cc}]+/gu, " ").trim();
  return VISIBLE.test(text) ? text.normalize() : "";
}

const exceeds = (text, limit) =>
  text.length > limit * MOST_UNITS_PER_CHARACTER || characterCount(text) > limit;

export function checkedName(typed) {
  const name = oneLine(typed);
  const limit = MAX_ALBUM_NAME_LENGTH;
  if (!name) throw new SandiqError("album_name_blank");
  if (exceeds(name, limit)) throw new SandiqError("album_name_too_long", { limit });
  return name;
}

export function checkedCaption(typed) {
  const caption = oneLine(typed);
  const limit = MAX_CAPTION_LENGTH;
  if (exceeds(caption, limit)) throw new SandiqError("caption_too_long", { limit });
  return caption;
}

import { MAX_CAPSULE_PHOTOS, MAX_NOTE_LENGTH } from "../../constants/limits.js";
import characterCount from "../../utils/characterCount.js";
import SandiqError from "../../utils/SandiqError.js";

// One character can carry any number of accents. This leaves room for the longest emoji, of 15
// units, and keeps a stored note under 64 KB even when JSON spends six bytes on every unit.
const MAX_UNITS = 20 * MAX_NOTE_LENGTH;

export function isNoteTooLong(note) {
  const text = note.trim();
  return text.length > MAX_UNITS || characterCount(text) > MAX_NOTE_LENGTH;
}

export function refuseTooManyPhotos(photoIds) {
  if (photoIds.length > MAX_CAPSULE_PHOTOS) {
    throw new SandiqError("capsule_full", { limit: MAX_CAPSULE_PHOTOS });
  }
}

export function checkLimits(photoIds, note) {
  if (!photoIds.length) throw new SandiqError("capsule_empty");
  refuseTooManyPhotos(photoIds);
  if (isNoteTooLong(note)) throw new SandiqError("note_too_long", { limit: MAX_NOTE_LENGTH });
}

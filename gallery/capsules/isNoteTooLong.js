import { MAX_NOTE_LENGTH } from "../../constants/limits.js";
import characterCount from "../../utils/characterCount.js";

// One character can carry any number of accents. This leaves room for the longest emoji, of 15
// units, and keeps a stored note under 64 KB even when JSON spends six bytes on every unit.
const MAX_UNITS = 20 * MAX_NOTE_LENGTH;

export default function isNoteTooLong(note) {
  const text = note.trim();
  return text.length > MAX_UNITS || characterCount(text) > MAX_NOTE_LENGTH;
}

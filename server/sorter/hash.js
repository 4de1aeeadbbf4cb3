// FNV-1a, a step at a time, so that one pass over a word also hashes each of its beginnings.
export const EMPTY_HASH = 0x811c9dc5 | 0;

export const extendHash = (hash, value) => Math.imul(hash ^ value, 0x01000193);

export function hashOf(bytes, start = 0, end = bytes.length) {
  let hash = EMPTY_HASH;
  for (let at = start; at < end; at++) hash = extendHash(hash, bytes[at]);
  return hash;
}

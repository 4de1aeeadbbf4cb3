import { extendHash, hashOf } from "./hash.js";

const BUCKET_BITS = 17;
export const BUCKETS = 2 ** BUCKET_BITS;

const [WORD, BEGINNING, ENDING] = [1, 2, 3];
const [SHORT_BEGINNING, LONG_BEGINNING, ENDING_LENGTH] = [4, 6, 3];

// A set of buckets, left empty after each text.
const isTaken = new Uint8Array(BUCKETS);

/** The distinct buckets of a text's words, and of their beginnings and endings. */
export default function hashWords({ letters, words }) {
  const buckets = [];
  const add = (kind, start, end) => {
    const hash = extendHash(hashOf(letters, start, end), kind);
    const bucket = Math.imul(hash, 0x9e3779b1) >>> (32 - BUCKET_BITS);
    if (!isTaken[bucket]) buckets.push(bucket);
    isTaken[bucket] = 1;
  };
  for (const { start, end } of words) {
    add(WORD, start, end);
    if (end - start >= SHORT_BEGINNING) add(BEGINNING, start, start + SHORT_BEGINNING);
    if (end - start >= LONG_BEGINNING) add(BEGINNING, start, start + LONG_BEGINNING);
    if (end - start > ENDING_LENGTH) add(ENDING, end - ENDING_LENGTH, end);
  }
  for (const bucket of buckets) isTaken[bucket] = 0;
  return buckets;
}

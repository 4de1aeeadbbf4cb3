import createRandom from "../training/createRandom.js";

/** Seeded chance. The seed is stirred first, because neighbouring ones would begin alike. */
export default function randomFrom(seed) {
  const spread = Math.imul(seed + 1, 0x9e3779b1);
  return createRandom(1 + (Math.imul(spread ^ (spread >>> 15), 0x85ebca6b) >>> 2));
}

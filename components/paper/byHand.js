/** A number from -1 to 1 that looks like chance, but is always the same for a whole `seed`. */
export function wobble(seed) {
  let bits = Math.imul(seed + 1, 0x9e3779b1);
  bits = Math.imul(bits ^ (bits >>> 15), 0x85ebca6b);
  return (bits ^ (bits >>> 13)) / 2 ** 31;
}

/** Degrees by which a hand would miss laying this photo straight: never none, never over `most`. */
export function tiltOf(id, most = 2) {
  const chance = wobble(id);
  return most * (0.35 * Math.sign(chance) + 0.65 * chance);
}

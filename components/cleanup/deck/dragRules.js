const DECIDING_DISTANCE = 100;
const SHORTEST_FLICK = 56;
const FLICK_SPEED = 700;

/** From -1 to 1. At either end, letting go decides. */
export function leanOf(x, y) {
  "worklet";
  return x / Math.max(DECIDING_DISTANCE, Math.abs(x), Math.abs(y));
}

/** Where a card goes when it is let go: -1 to the left, 1 to the right, or 0 back to the pile. */
export function sideOf(x, y, velocityX) {
  "worklet";
  const side = Math.sign(x);
  const distance = Math.abs(x);
  const speed = velocityX * side;
  const isCalledOff = speed < -FLICK_SPEED || distance <= Math.abs(y);
  const isFarEnough = distance >= (speed > FLICK_SPEED ? SHORTEST_FLICK : DECIDING_DISTANCE);
  return isFarEnough && !isCalledOff ? side : 0;
}

/** The cards as the owner sees them: those dealt, less any throw the machine has yet to hear of. */
export function cardsInSight({ ids, heard }, throws) {
  "worklet";
  return ids.filter((id) => !throws.some((each) => each.id === id && each.number > heard));
}

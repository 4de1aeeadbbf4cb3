/** The typed array itself, or a longer copy when it holds fewer than `length` items. */
export default function withRoomFor(array, length) {
  if (array.length >= length) return array;
  const larger = new array.constructor(Math.ceil(length * 1.1));
  larger.set(array);
  return larger;
}

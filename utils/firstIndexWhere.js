/** Binary search: `holds` must be false for a leading run of indexes and true for the rest. */
export default function firstIndexWhere(length, holds) {
  let low = 0;
  let high = length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (holds(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}

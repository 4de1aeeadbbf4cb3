// A month is known by its number, counted from January 1970, or by a key such as "2026-03".

export const utcStartOfMonth = (month) => Date.UTC(1970, month);

export const keyOfMonth = (month) => new Date(utcStartOfMonth(month)).toISOString().slice(0, 7);

export function monthOfKey(key) {
  const [year, month] = key.split("-");
  return (year - 1970) * 12 + (month - 1);
}

/** Gives each time's local month. It remembers the last one, so keep it for one run of times only. */
export function createMonthFinder() {
  let start = Infinity;
  let end, month;
  return (time) => {
    // Neighbours mostly share a month, and calendar arithmetic is slow.
    if (time < start || time >= end) {
      const date = new Date(time);
      month = (date.getFullYear() - 1970) * 12 + date.getMonth();
      start = new Date(1970, month).getTime();
      end = new Date(1970, month + 1).getTime();
    }
    return month;
  };
}

import firstIndexWhere from "../../utils/firstIndexWhere.js";

/**
 * Photo ids, newest first, in `months` of `{ key, start, ids }`. It reads like an array and never
 * changes. A month that is untouched is the same object in the next timeline.
 */
export default class Timeline {
  constructor(months = []) {
    this.months = months;
    this.offsets = [];
    this.length = 0;
    for (const month of months) {
      this.offsets.push(this.length);
      this.length += month.ids.length;
    }
  }

  at(index) {
    const month = firstIndexWhere(this.offsets.length, (at) => this.offsets[at] > index) - 1;
    return this.months[month]?.ids[index - this.offsets[month]];
  }

  indexOf(id) {
    for (let month = 0; month < this.months.length; month++) {
      const index = this.months[month].ids.indexOf(id);
      if (index >= 0) return this.offsets[month] + index;
    }
    return -1;
  }

  find(holds) {
    for (const { ids } of this.months) {
      const found = ids.find(holds);
      if (found !== undefined) return found;
    }
    return undefined;
  }

  slice(start = 0, end = this.length) {
    const parts = [];
    for (let month = 0; month < this.months.length && this.offsets[month] < end; month++) {
      const offset = this.offsets[month];
      parts.push(this.months[month].ids.slice(Math.max(0, start - offset), end - offset));
    }
    return [].concat(...parts);
  }
}

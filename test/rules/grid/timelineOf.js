import Timeline from "../../../gallery/library/Timeline.js";

/** A timeline in which the hundreds of an id are its month. `ids` must ascend. */
export default function timelineOf(ids) {
  const numbers = [...new Set(ids.map((id) => Math.floor(id / 100)))];
  return new Timeline(
    numbers.map((number) => ({
      key: String(number),
      start: -number,
      ids: ids.filter((id) => Math.floor(id / 100) === number)
    }))
  );
}

export const idsFrom = (first, length) => Array.from({ length }, (_, step) => first + step);

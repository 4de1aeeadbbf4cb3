import { useState } from "react";

function locate(list, { id, index }) {
  const found = list.at(index) === id ? index : list.indexOf(id);
  return found >= 0 ? found : Math.max(0, Math.min(index, list.length - 1));
}

/**
 * A place in a changing list of ids. It stays with its photo, and when that leaves it takes the one
 * that follows. `id` is undefined while the list is empty.
 */
export default function useCursor(list, firstId) {
  const [last, setLast] = useState({ id: firstId, index: 0 });
  const index = locate(list, last);
  const id = list.at(index);
  if (list.length && (id !== last.id || index !== last.index)) setLast({ id, index });

  return { list, id, index, moveTo: (to) => setLast({ id: list.at(to), index: to }) };
}

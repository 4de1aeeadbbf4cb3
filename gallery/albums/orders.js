// Each takes all of an album's ids, those of hidden photos too, and returns them in a new order.

/** `id` takes the place of `targetId`, which steps towards where `id` was. */
export function moved(ids, id, targetId) {
  const [from, to] = [ids.indexOf(id), ids.indexOf(targetId)];
  if (from < 0 || to < 0) return ids;
  const order = ids.slice();
  order.splice(to, 0, ...order.splice(from, 1));
  return order;
}

/** Those in `some` are dealt into their places in that order, and the others stay where they are. */
export function redealt(ids, some) {
  const isDealt = new Set(some);
  let next = 0;
  return ids.map((id) => (isDealt.has(id) ? some[next++] : id));
}

/** Puts back `{ id, place }` entries, given by rising place, unless they are there already. */
export function reinserted(ids, entries) {
  const held = new Set(ids);
  const order = [];
  let next = 0;
  for (const { id, place } of entries) {
    while (order.length < place && next < ids.length) order.push(ids[next++]);
    if (!held.has(id)) order.push(id);
  }
  return order.concat(ids.slice(next));
}

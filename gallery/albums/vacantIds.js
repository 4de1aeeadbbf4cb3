/** The ids that hold nothing, lowest first. Using them again keeps a table from only growing. */
export default function* vacantIds(table) {
  for (let id = 0; ; id++) if (table.peek(id) === undefined) yield id;
}

const UNKNOWN = 0;

/** File sizes, which the system gives only one photo at a time. */
export default function createSizes({ store, services }, library) {
  const table = store.table("sizes");
  library.onForget((draft, id) => draft.remove(table, id));
  const onPhone = (id) => library.photo(id) ?? library.trashedPhoto(id);

  return {
    table,

    /** Bytes; 0 when the system would not say; undefined before it was asked. */
    get: table.get,

    /** Asks for each size that is not known yet, and saves them in one change. */
    async measure(ids) {
      const measured = new Map();
      for (const photo of ids.filter((id) => !table.peek(id)).map(onPhone)) {
        if (!photo) continue;
        const bytes = (await services.photos.size(photo.assetId)) || UNKNOWN;
        if (bytes !== table.peek(photo.id)) measured.set(photo.id, bytes);
      }
      await store.change((draft) => {
        measured.forEach((bytes, id) => onPhone(id) && draft.set(table, id, bytes));
      });
    }
  };
}

export default function createShare({ appState, changed, habits, pictures }) {
  const sheets = [];

  const serviceFor = (app) =>
    app.service("share", {
      async photos(items) {
        if (!items.length) return;
        const photos = items.map(({ assetId }) => pictures.open(assetId));
        items.forEach(({ name }, index) => {
          pictures.leaveCopy(`shared/${sheets.length}/${index}/${name}`, photos[index]);
        });
        sheets.push(items.map(({ assetId, name }) => ({ assetId, name })));
        changed();
        // Android's sheet is another activity. That of iOS belongs to the app.
        if (habits.os === "android") await appState.cover(app);
      }
    });

  return { serviceFor, controls: { sheets } };
}

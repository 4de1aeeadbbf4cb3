/** The services that only need to note what they were asked. */
export default function createSmallServices({ changed }) {
  const keepAwake = { tags: new Set() };
  const haptics = { played: [] };
  const clipboard = { text: null };
  const links = { opened: [], settingsOpened: 0 };

  const noted =
    (act) =>
    (...args) => {
      act(...args);
      changed();
    };
  const play = (kind) => () => void haptics.played.push(kind);

  function servicesFor(app) {
    app.onDeath(() => keepAwake.tags.clear());
    return {
      keepAwake: app.service("keepAwake", {
        hold: noted((tag) => keepAwake.tags.add(tag)),
        release: noted((tag) => keepAwake.tags.delete(tag))
      }),
      haptics: app.service("haptics", {
        select: play("select"),
        impact: play("impact"),
        success: play("success"),
        error: play("error")
      }),
      clipboard: app.service("clipboard", { copy: noted((text) => (clipboard.text = text)) }),
      links: app.service("links", {
        open: noted((url) => links.opened.push(url)),
        openSettings: noted(() => (links.settingsOpened += 1))
      })
    };
  }

  return { servicesFor, records: { keepAwake, haptics, clipboard, links } };
}

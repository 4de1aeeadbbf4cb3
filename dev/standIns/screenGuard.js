export default function createScreenGuard({ appState, changed }) {
  const controls = { isProtected: false };

  function show(isProtected) {
    controls.isProtected = isProtected;
    changed();
  }

  function serviceFor(app) {
    let isWanted = false;
    function want(value) {
      isWanted = value;
      if (isWanted || appState.current() === "active") show(isWanted);
    }
    app.listen(appState.listeners, () => want(isWanted));
    app.onDeath(() => show(false));
    return app.service("screenGuard", { protect: () => want(true), release: () => want(false) });
  }

  return { serviceFor, controls };
}

import createListeners from "./listeners.js";

export default function createNetwork({ memory }) {
  const switches = memory.setting("network", { online: true, wifi: true });
  const listeners = createListeners();

  function state() {
    const { online, wifi } = switches.get();
    return { online, wifi: online && wifi };
  }

  return {
    state,
    set(change, { announce = true } = {}) {
      switches.set({ ...switches.get(), ...change });
      if (announce) listeners.tell(state());
    },
    serviceFor: (app) => ({
      ...app.service("network", { state }),
      subscribe: (listener) => app.listen(listeners, listener)
    })
  };
}

export default function createBackgroundTask({ appState, memory, network, settle }) {
  const isScheduled = memory.setting("backgroundTaskScheduled", false);
  let task;

  return {
    forget: () => isScheduled.set(false),

    /** Sends the app to the background, where alone the system runs it. Tells whether it ran. */
    async run() {
      appState.set("background");
      await settle();
      if (!task?.app.isAlive || !isScheduled.get() || !network.state().online) return false;
      await Promise.race([new Promise(task.app.onDeath), task.run()]);
      await settle();
      return true;
    },

    serviceFor: (app) => ({
      define(run) {
        if (app.isAlive) task = { app, run };
      },
      ...app.service("backgroundTask", { schedule: () => isScheduled.set(true) })
    })
  };
}

import { nativeModule, system } from "./system.js";

const AVAILABLE = 2;

let finish;

const taskManager = nativeModule({
  EVENT_NAME: "TaskManager.executeTask",
  isTaskRegisteredAsync: async (name) => system.tasks.has(name),
  notifyTaskFinishedAsync: async (name, { result }) => finish(result)
});

export async function runBackgroundTask() {
  const [taskName] = system.tasks.keys();
  if (!taskName || !system.network.online) return false;
  system.taskResult = await new Promise((resolve) => {
    finish = resolve;
    taskManager.emit(taskManager.EVENT_NAME, { executionInfo: { eventId: "1", taskName } });
  });
  return true;
}

export default {
  ExpoTaskManager: taskManager,
  ExpoBackgroundTask: nativeModule({
    getStatusAsync: async () => AVAILABLE,
    registerTaskAsync: async (name, options) => system.tasks.set(name, options)
  })
};

import { setImmediate as nextTurn } from "node:timers/promises";
import { AppState, Linking, Platform } from "react-native";
import { runBackgroundTask } from "./backgroundTasks.js";
import { cachedFiles, resetDisk } from "./fileSystem.js";
import { addPhoto, announceChange } from "./mediaLibrary.js";
import { tapNotification } from "./notifications.js";
import { changeEnrolment } from "./secureStore.js";
import { setNetwork } from "./smallModules.js";
import { isIOS, resetSystem, system } from "./system.js";

const stateListeners = new Set();

// The preset mocks these two whole, so they are given behaviour here and not below their JavaScript.
AppState.addEventListener.mockImplementation((event, listener) => {
  if (event === "change") stateListeners.add(listener);
  return { remove: () => stateListeners.delete(listener) };
});
Linking.openURL.mockImplementation(async (url) => system.openedLinks.push(url));
Linking.openSettings.mockImplementation(async () => (system.settingsOpened += 1));
Linking.getInitialURL.mockResolvedValue(null);

function setAppState(state) {
  AppState.currentState = state;
  stateListeners.forEach((listener) => listener(state));
}

const toPending = ({ identifier, content, trigger }) => ({
  id: identifier,
  at: trigger.timestamp,
  title: content.title,
  body: content.body
});

/** The real adapters over the fake native side, with the simulated phone's main controls. */
export default function createFakePhone({ profile }) {
  resetSystem();
  resetDisk();
  setAppState("active");
  system.apiLevel = profile === "oldAndroid" ? 28 : 35;
  Object.defineProperty(Platform, "Version", { get: () => (isIOS ? "26.0" : system.apiLevel) });

  return {
    launch: () => require("../../../device/index.js").default,
    settle: () => nextTurn(),
    setAppState,
    setNetwork,
    runBackgroundTask,
    setLocked: (isLocked) => (system.isLocked = isLocked),
    setReaderModel: (isThere) => (system.hasReaderModel = isThere),
    photos: {
      add: addPhoto,
      addMany: (photos) => photos.map(addPhoto),
      has: (id) => system.photos.has(id),
      get: (id) => system.photos.get(id),
      remove: (id) => system.photos.delete(id) && announceChange(),
      downloads: system.downloads,
      setAccess(access, sharedIds = []) {
        system.access = access;
        for (const id of sharedIds) system.photos.get(id).shared = true;
      }
    },
    prompts: {
      shown: system.prompts,
      answer: (kind, ...answers) => system.answers[kind].push(...answers)
    },
    faults: {
      setFreeBytes: (bytes) => (system.freeBytes = bytes),
      shortenNextWrite: () => (system.shortensNextWrite = true)
    },
    storage: { damage: (name) => system.damagedDatabases.add(name) },
    biometrics: { enrolAnother: changeEnrolment, setKind: (kind) => (system.biometrics = kind) },
    notifications: {
      tap: tapNotification,
      pending: () => [...system.pending.values()].map(toPending)
    },
    share: { sheets: system.sheets },
    keepAwake: { tags: system.awakeTags },
    haptics: { played: system.haptics },
    get screenGuard() {
      return { isProtected: system.guards.size === (isIOS ? 2 : 1) };
    },
    get clipboard() {
      return { text: system.clipboard };
    },
    get links() {
      return { opened: system.openedLinks, settingsOpened: system.settingsOpened };
    },
    dump: () => ({
      caches: Object.fromEntries([...cachedFiles(), ...system.cachedPictures].entries())
    })
  };
}

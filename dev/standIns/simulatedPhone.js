import createAppProcess from "./appProcess.js";
import createAppState from "./appState.js";
import createBackgroundTask from "./backgroundTask.js";
import createBiometrics from "./biometrics.js";
import createClock from "./clock.js";
import cryptoService from "./crypto.js";
import createDisk from "./disk.js";
import createFaults from "./faults.js";
import createFiles from "./files.js";
import { HABITS } from "./habits.js";
import createKeychain from "./keychain.js";
import createListeners from "./listeners.js";
import createMemory from "./memory.js";
import createNetwork from "./network.js";
import createNotifications from "./notifications.js";
import createPhotoControls from "./photoControls.js";
import createPhotoLibrary from "./photoLibrary.js";
import photosService from "./photos.js";
import createPictures, { madeUpThumbnail } from "./pictures.js";
import createPrompts from "./prompts.js";
import readerServices from "./readers.js";
import createScreenGuard from "./screenGuard.js";
import createShare from "./share.js";
import createSmallServices from "./smallServices.js";
import createStorage from "./storage.js";

export const PROFILES = Object.keys(HABITS);

function createCalls() {
  const calls = { bytesWritten: 0 };
  const reset = () => Object.keys(calls).forEach((name) => (calls[name] = 0));
  return Object.defineProperty(calls, "reset", { value: reset });
}

/** A phone for tests and the browser. docs/simulated-phone.md describes its controls. */
export default function createSimulatedPhone({
  profile = "ios",
  now,
  runningClock = false,
  access = "all",
  languages = ["en"],
  callDelay = 0,
  memory,
  basePhotos = [],
  makeThumbnail = madeUpThumbnail
} = {}) {
  const habits = HABITS[profile];
  if (!habits) throw new Error(`No profile "${profile}". There are: ${PROFILES.join(", ")}`);

  const watchers = createListeners();
  let redraw;
  let app;

  const runningApp = () => (app?.isAlive ? app : undefined);
  const kill = () => app?.kill();

  async function settle() {
    await app?.settle();
    await world.memory.save();
  }

  function changed() {
    redraw ??= Promise.resolve().then(() => {
      redraw = undefined;
      watchers.tell();
    });
  }

  // Each part takes what it needs from those made before it.
  const world = { habits, callDelay, calls: createCalls(), changed, runningApp, settle };
  world.memory = createMemory(memory, changed);
  world.isLocked = world.memory.setting("isLocked", false);
  world.hasReaderModel = world.memory.setting("hasReaderModel", true);
  world.disk = createDisk(world);
  world.faults = createFaults(world);
  world.clock = createClock(world, { now, runningClock });
  world.appState = createAppState(world);
  world.prompts = createPrompts(world);
  world.network = createNetwork(world);
  world.library = createPhotoLibrary(world, { access, basePhotos });
  world.pictures = createPictures(world);
  world.photoControls = createPhotoControls(world);

  const { appState, clock, library, network, pictures } = world;
  const storage = createStorage(world);
  const files = createFiles(world);
  const keychain = createKeychain(world);
  const biometrics = createBiometrics(world);
  const backgroundTask = createBackgroundTask(world);
  const notifications = createNotifications(world);
  const screenGuard = createScreenGuard(world);
  const share = createShare(world);
  const smallServices = createSmallServices(world);

  function launch({ inBackground = false } = {}) {
    kill();
    if (inBackground) appState.set("background");
    app = createAppProcess(world);
    app.onDeath(changed);
    changed();
    return {
      phone: { os: habits.os, appVersion: "1.0.0", languages, screen: habits.screen },
      photos: photosService(world, app, { makeThumbnail }),
      storage: storage.serviceFor(app),
      files: files.serviceFor(app),
      keychain: keychain.serviceFor(app),
      biometrics: biometrics.serviceFor(app),
      crypto: cryptoService(world, app),
      network: network.serviceFor(app),
      clock: clock.serviceFor(app),
      appState: appState.serviceFor(app),
      backgroundTask: backgroundTask.serviceFor(app),
      notifications: notifications.serviceFor(app),
      screenGuard: screenGuard.serviceFor(app),
      share: share.serviceFor(app),
      ...readerServices(world, app),
      ...smallServices.servicesFor(app)
    };
  }

  function reinstall() {
    kill();
    storage.controls.drop();
    files.controls.drop();
    pictures.clearCaches();
    backgroundTask.forget();
    notifications.cancelAll();
    notifications.controls.setAllowed(null);
    library.setAccess("undetermined", []);
    if (habits.keychainOutlivesApp) return;
    keychain.controls.drop();
    biometrics.controls.enrolAnother();
  }

  function switchOffFor(time) {
    kill();
    if (habits.losesNotificationsWhileOff) notifications.loseThoseDueBy(clock.now() + time);
    clock.skip(time);
  }

  return {
    profile,
    habits,
    launch,
    kill,
    settle,
    reinstall,
    switchOffFor,
    get isAlive() {
      return runningApp() !== undefined;
    },
    saved: world.memory.save,
    subscribe: watchers.subscribe,
    appState: appState.current,
    setAppState: appState.set,
    network: network.state,
    setNetwork: network.set,
    setLocked: world.isLocked.set,
    setReaderModel: world.hasReaderModel.set,
    runBackgroundTask: backgroundTask.run,
    calls: world.calls,
    faults: { ...world.faults.controls, breakRemovalUntilRestart: () => (app.cannotRemove = true) },
    photos: { ...world.photoControls.controls, downloads: pictures.downloads },
    prompts: world.prompts.controls,
    clock: clock.controls,
    storage: storage.controls,
    files: files.controls,
    keychain: keychain.controls,
    biometrics: biometrics.controls,
    notifications: notifications.controls,
    screenGuard: screenGuard.controls,
    share: share.controls,
    ...smallServices.records,
    dump: () => ({
      storage: storage.dump(),
      files: files.dump(),
      keychain: keychain.dump(),
      biometrics: biometrics.dump(),
      caches: pictures.dump()
    })
  };
}

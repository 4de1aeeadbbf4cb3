import looksLikeScreenshot from "../../gallery/library/looksLikeScreenshot.js";
import cameraName from "../samples/cameraName.js";
import channel from "../site/panel/channel.js";
import { choose } from "./choices.js";
import { photosInWords } from "./previews.js";
import { otherApp, returnToApp, showHomeScreen } from "./systemScreens.js";

async function photoFrom(file, screen) {
  const { width = null, height = null } = await createImageBitmap(file).catch(() => ({}));
  const photo = { name: file.name, width, height, bytes: new Uint8Array(await file.arrayBuffer()) };
  return { ...photo, isScreenshot: looksLikeScreenshot(photo, screen) };
}

function pictureCommands({ photos, clock, habits }, spareScreenshots) {
  return {
    async addFiles(files) {
      photos.addMany(await Promise.all(files.map((file) => photoFrom(file, habits.screen))));
      return `Added ${photosInWords(files.length)}.`;
    },
    addScreenshotFiles(files) {
      return this.addFiles(files.map((file) => new File([file], `Screenshot_${file.name}`)));
    },
    takeScreenshot() {
      const taken = photos.all().filter((photo) => photo.isSpare).length;
      const name = cameraName(clock.now(), true);
      photos.add({ ...spareScreenshots[taken % spareScreenshots.length], name });
      return `Added ${name}.`;
    },
    removeNewest() {
      const dateOf = (photo) => photo.createdAt || photo.modifiedAt;
      const [newest] = photos.all().sort((a, b) => dateOf(b) - dateOf(a));
      if (!newest) return "The phone has no photos.";
      photos.remove(newest.assetId);
      return `Another app removed ${newest.name}.`;
    }
  };
}

/** Carries out what the controls ask, and tells them the phone's state. A command's text is shown. */
export default function obeyControls({ phone, erase, settings }) {
  async function restart(whileOff) {
    phone.kill();
    await phone.saved();
    await whileOff?.();
    await phone.saved();
    location.replace("/");
  }

  const commands = {
    ...pictureCommands(phone, settings.spareScreenshots),
    greet: () => "Everything here does what a phone or its owner would.",
    network: (kind) => phone.setNetwork({ online: kind !== "offline", wifi: kind === "wifi" }),
    skip: (time) => phone.clock.advance(Number(time)),
    date: (date) => phone.clock.set(date || Date.now()),
    biometrics: (kind) => phone.biometrics.setKind(kind || null),
    profile: (profile) => restart(() => choose({ profile })),
    language: (language) => restart(() => choose({ languages: [language] })),
    leave: () => showHomeScreen(phone),
    return: returnToApp,
    restart: () => restart(),
    reinstall: () => restart(phone.reinstall),
    reset: () => restart(erase),

    // Access changes only in the system's settings, so the app learns of it on its return.
    access(level) {
      phone.setAppState("background");
      phone.photos.setAccess(level);
      if (!otherApp()) phone.setAppState("active");
    },
    enrolAnother() {
      phone.biometrics.enrolAnother();
      return "Another face or finger is enrolled.";
    },
    async runBackgroundTask() {
      showHomeScreen(phone);
      return (await phone.runBackgroundTask())
        ? "The background task ran."
        : "The system runs no background task offline.";
    },
    tapNotification(id) {
      returnToApp();
      phone.notifications.tap(id);
    }
  };

  function tellState(note) {
    const { online, wifi } = phone.network();
    const choices = {
      network: wifi ? "wifi" : online ? "mobile" : "offline",
      access: phone.photos.access(),
      biometrics: phone.biometrics.kind() ?? "",
      profile: phone.profile,
      language: settings.phone.languages[0]
    };
    const state = {
      choices,
      clockOffset: phone.clock.now() - Date.now(),
      hasLimitedAccess: phone.habits.hasLimitedAccess,
      delivered: phone.notifications.delivered(),
      pending: phone.notifications.pending()
    };
    channel.postMessage({ state, note });
  }

  // Nothing is told until controls make themselves known, so tests and benchmarks pay nothing.
  let stopTelling;
  channel.onmessage = async ({ data: { command, value } }) => {
    if (!command || !phone.isAlive) return;
    stopTelling ??= phone.subscribe(() => tellState());
    const result = await commands[command](value);
    tellState(typeof result === "string" ? result : undefined);
  };
  channel.postMessage({ isSwitchedOn: true });
}

import { existsSync } from "node:fs";
import path from "node:path";
import { chromium } from "playwright-core";

const USUAL_NAMES = ["chromium", "chromium-browser", "google-chrome", "google-chrome-stable"];

const QUIET_NETWORK = [
  "--disable-background-networking",
  "--disable-component-update",
  "--disable-quic",
  "--disable-sync",
  "--no-first-run"
];

// Each window would otherwise spend a second on an address bar that nobody sees. The flag replaces
// Playwright's own, so the features after the first two repeat those that it turns off.
const FEATURES_OFF = [
  "WebUIOmniboxPopup",
  "WebUIOmniboxAimPopup",
  "AimEnabled",
  "AvoidCorsURLLoaderRestartOnRedirect",
  "AvoidUnnecessaryBeforeUnloadCheckSync",
  "DestroyProfileOnBrowserClose",
  "LensOverlay",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PaintHolding",
  "PreconnectToSearch"
];

function findChromium() {
  const named = process.env.CHROMIUM;
  const folders = (process.env.PATH ?? "").split(path.delimiter);
  const found = (named ? [named] : USUAL_NAMES)
    .flatMap((name) => folders.map((folder) => path.resolve(folder, name)))
    .find((file) => existsSync(file));
  if (found) return found;
  throw new Error(
    named
      ? `CHROMIUM names "${named}", which was not found. Set it to the browser's full path.`
      : "Chromium was not found on PATH. Install it, or set CHROMIUM to the browser's full path."
  );
}

/** Starts the installed Chromium, headless. Takes Playwright's launch options. */
export async function launchChromium({ args = [], ...options } = {}) {
  return chromium.launch({
    executablePath: findChromium(),
    args: ["--disable-gpu", `--disable-features=${FEATURES_OFF}`, ...QUIET_NETWORK, ...args],
    ...options
  });
}

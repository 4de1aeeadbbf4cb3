import * as ScreenCapture from "expo-screen-capture";
import pLimit from "p-limit";
import appState from "./appState.js";
import { withCodedFailures } from "./failures.js";
import { isIOS } from "./system.js";

const FULL_BLUR = 1;

const inTurn = pLimit(1);
let isWanted = false;
let isRaised = false;

async function raise() {
  isRaised = true;
  await Promise.all([
    ScreenCapture.preventScreenCaptureAsync(),
    isIOS && ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR)
  ]);
}

// The system pictures an app for its switcher after the app has left, and perhaps before it has
// drawn its lock. So the guard stays up until the app is back.
async function lowerIfSafe() {
  if (!isRaised || isWanted || appState.current() !== "active") return;
  await ScreenCapture.allowScreenCaptureAsync();
  if (isIOS) await ScreenCapture.disableAppSwitcherProtectionAsync();
  isRaised = false;
}

// If lowering fails, the next change of state tries again.
appState.subscribe(() => inTurn(lowerIfSafe).catch(() => {}));

export default withCodedFailures({
  protect() {
    isWanted = true;
    return inTurn(raise);
  },
  release() {
    isWanted = false;
    return inTurn(lowerIfSafe);
  }
});

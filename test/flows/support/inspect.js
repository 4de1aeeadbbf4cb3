import assert from "node:assert/strict";
import { createRequire } from "node:module";
import { setTimeout as delay } from "node:timers/promises";

const AXE = createRequire(import.meta.url).resolve("axe-core/axe.min.js");
const MOST_LOOKS = 6;

const isDrawn = () => document.body.innerText.trim() && document.fonts.status === "loaded";

/** Saves a picture of the page once it has stopped changing, or has had time to. */
export async function screenshot(page, path) {
  // A page with no text is worth a picture too.
  await page.waitForFunction(isDrawn, null, { timeout: 5000 }).catch(() => {});
  let before;
  for (let look = 0; look < MOST_LOOKS; look++) {
    await delay(250);
    const picture = await page.screenshot({ path });
    if (before?.equals(picture)) return;
    before = picture;
  }
}

/** While it fades, text lacks its contrast and a dialog its role. A spinner never ends. */
const hasFadedIn = () =>
  !document.querySelector("[aria-modal]:not([role])") &&
  document
    .getAnimations()
    .every(
      ({ playState, effect }) =>
        playState !== "running" || effect.getTiming().iterations === Infinity
    );

/** Fails on the serious and critical faults that axe finds. */
export async function assertAccessible(page) {
  if (!(await page.evaluate(() => "axe" in window))) await page.addScriptTag({ path: AXE });
  await page.waitForFunction(hasFadedIn);
  const { violations } = await page.evaluate(() =>
    window.axe.run({ resultTypes: ["violations"], iframes: false })
  );
  const faults = violations
    .filter(({ impact }) => ["serious", "critical"].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
  assert.deepEqual(faults, []);
}

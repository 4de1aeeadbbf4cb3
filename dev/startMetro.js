import { setTimeout as delay } from "node:timers/promises";
import freePort from "./freePort.js";
import runExpo from "./runExpo.js";

async function buildOnceUp(url) {
  let page;
  while (!(page = await fetch(url).catch(() => null))?.ok) await delay(200);
  const [, script] = (await page.text()).match(/<script src="([^"]+)"/);
  const bundle = await fetch(new URL(script, url));
  const text = await bundle.text();
  if (!bundle.ok) throw new Error(`The app does not build.\n${JSON.parse(text).message}`);
}

/** Starts Metro on a free loopback port. It ends with this process. */
export default async function startMetro() {
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const { finished, showOutputFromNow } = runExpo(["start", "--localhost", "--port", String(port)]);
  const stopped = finished.then(() => Promise.reject(new Error("Metro stopped.")));
  return { url, stopped, build: () => buildOnceUp(url).then(showOutputFromNow) };
}

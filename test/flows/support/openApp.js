import assert from "node:assert/strict";
import startSite from "../../../dev/site/index.js";
import borrowShared from "./borrowShared.js";
import exportApp from "./exportApp.js";
import createGestures from "./gestures.js";
import handsOn from "./handsOn.js";
import { assertAccessible, screenshot } from "./inspect.js";
import libraryOf from "./libraryOf.js";
import openPage from "./openPage.js";
import signInQuickly from "./signInQuickly.js";
import signInThroughPopup from "./signInThroughPopup.js";
import startServer from "./startServer.js";
import watchContext from "./watchContext.js";

const exported = {};
let opened = 0;

async function sourceOf(build) {
  const given = { metroUrl: process.env.METRO_URL, exportFolder: process.env.FLOWS_EXPORT };
  if (!build && (given.metroUrl || given.exportFolder)) return given;
  return { exportFolder: await (exported[build] ??= exportApp(build)) };
}

/**
 * Opens the app in Chromium, on a new phone and against a real server. docs/development.md lists
 * the options. Outside a test, pass null for `t` and call `close()`.
 */
export default async function openApp(t, options = {}) {
  const {
    profile = "ios",
    language = "en",
    access = "all",
    now = "2026-06-15T09:00:00Z"
  } = options;
  const { online = true, signedIn = true, sorting = true, allowProblems = [] } = options;
  const {
    contact = `malika${opened++ || ""}@example.com`,
    callDelay,
    realReader,
    drawsSystem
  } = options;

  const lastActs = [];
  let problems = [];
  async function close() {
    const unexpected = problems
      .splice(0)
      .filter((problem) => !allowProblems.some((allowed) => allowed.test(problem)));
    while (lastActs.length) await lastActs.pop()();
    // A test that has already failed reports only that failure, which these often explain.
    unexpected.forEach((problem) => t?.diagnostic(problem));
    assert.ok(!unexpected.length, `The page complained:\n${unexpected.join("\n")}`);
  }
  t?.after(close);

  const [source, library] = await Promise.all([sourceOf(options.build), libraryOf(options.photos)]);
  const { browser, database, sorter, giveBack } = await borrowShared();
  lastActs.push(giveBack);
  const site = await startSite({ ...source, library });
  lastActs.push(site.stop);
  const server = await startServer({
    databaseUrl: database.url,
    appOrigins: site.origins,
    sorter,
    ...options.server
  });
  lastActs.push(server.stop);
  const { context, page, cdp } = await openPage(browser, options);
  lastActs.push(() => context.close());
  const watched = watchContext(context, server.url);
  problems = watched.problems;
  Object.assign(site.settings, {
    serverUrl: server.url,
    realReader,
    drawsSystem,
    phone: { profile, languages: [language], access, now, callDelay }
  });

  // In a wide window the app is in the frame beside the controls.
  const switchedOn = () =>
    page.waitForFunction(
      () => window.sandiq ?? document.querySelector("#phone iframe")?.contentWindow.sandiq,
      null,
      { polling: 20 }
    );

  async function phone(run, arg) {
    return (await (await switchedOn()).getProperty("phone")).evaluate(run, arg);
  }

  async function launch({ path = "/", beforeLaunch, arg }, setUp) {
    site.settings.holdsLaunch = true;
    await page.goto(site.url + path, { waitUntil: "commit" });
    const sandiq = await switchedOn().catch((error) =>
      Promise.reject(problems.length ? new Error(problems.join("\n")) : error)
    );
    site.settings.holdsLaunch = false;
    const prepared = await setUp?.(sandiq);
    if (beforeLaunch) await phone(beforeLaunch, arg);
    await sandiq.evaluate(({ launch }) => launch());
    return prepared;
  }

  const prepared = await launch(options, async (sandiq) => {
    if (!online) await phone(({ setNetwork }) => setNetwork({ online: false }));
    if (signedIn) return signInQuickly(sandiq, server, { ...options, contact, sorting });
  });

  return {
    ...createGestures({ page, cdp, touch: options.touch }),
    ...handsOn(page),
    ...watched,
    url: site.url,
    page,
    context,
    cdp,
    server,
    contact,
    prepared,
    phone,
    close,
    screenshot: (path) => screenshot(page, path),
    assertAccessible: () => assertAccessible(page),
    signIn: (given) => signInThroughPopup(page, server, { contact, ...given }),

    async restart(given = {}) {
      await phone(({ kill, saved }) => {
        kill();
        return saved();
      });
      await launch(given);
    }
  };
}

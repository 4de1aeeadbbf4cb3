import { readFile } from "node:fs/promises";
import { READER_PAGE } from "../../device/reading/readerPage.js";
import workerScript from "../../device/reading/workerScript.cjs";

const locate = (name) =>
  import.meta.resolve(
    name.endsWith(".wasm") ? `tesseract.js-core/${name}` : `../../assets/reading/${name}`
  );

async function openTab(page, onMessage) {
  const devtools = await page.context().newCDPSession(page);
  devtools.on("Runtime.bindingCalled", ({ payload }) => onMessage(payload));
  await devtools.send("Runtime.enable");
  await devtools.send("Runtime.addBinding", { name: "tellApp" });
  await page.setContent(
    `${READER_PAGE}<script>window.ReactNativeWebView = { postMessage: (text) => tellApp(text) }</script>`
  );
  return devtools;
}

/**
 * A host for `createReader` that reads picture files in a Chromium tab. As a WebView does, it
 * delivers each message as a script that fires an event on `target`: "window" or "document".
 */
export function createChromiumHost(browser, target = "window") {
  return {
    openPage(onMessage, onGone) {
      const page = browser.newPage();
      const tab = page.then((opened) =>
        openTab(opened.on("crash", onGone).on("close", onGone), onMessage)
      );
      tab.catch(onGone);
      return {
        post(data) {
          const expression = `${target}.dispatchEvent(new MessageEvent("message", ${JSON.stringify({ data })}))`;
          tab.then((devtools) => devtools.send("Runtime.evaluate", { expression })).catch(onGone);
        },
        close: () => page.then((opened) => opened.close()).catch(onGone)
      };
    },
    loadWorkerScript: () => workerScript,
    loadFile: (name) => readFile(new URL(locate(name))),
    loadPicture: (file) => readFile(file)
  };
}

import { Asset } from "expo-asset";
import { createReader } from "../../device/reading/createReader.js";
import { ENGINE_ASSETS, loadWorkerScript } from "../../device/reading/engineAssets.js";
import { loadPicture } from "../../device/reading/loadPicture.js";
import { READER_PAGE } from "../../device/reading/readerPage.js";

/** The phone's page, with a frame where the phone has a WebView. */
function openPage(onMessage) {
  const frame = Object.assign(document.createElement("iframe"), {
    hidden: true,
    bridge: { postMessage: onMessage },
    srcdoc: `${READER_PAGE}<script>window.ReactNativeWebView = frameElement.bridge</script>`
  });
  document.body.append(frame);
  return { post: (text) => frame.contentWindow.postMessage(text), close: () => frame.remove() };
}

async function loadFile(name) {
  const response = await fetch(Asset.fromModule(ENGINE_ASSETS[name]()).uri);
  if (!response.ok) throw new Error(`${name}: ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}

export default function createBrowserReader(photos) {
  const { read } = createReader({
    openPage,
    loadWorkerScript,
    loadFile,
    loadPicture: (assetId) => loadPicture(photos, assetId)
  });
  return { read, Host: () => null };
}

import { signal } from "@preact/signals-core";
import { Asset } from "expo-asset";
import { File } from "expo-file-system";
import { useSyncExternalStore } from "react";
import ReaderView from "./ReaderView.jsx";
import { createReader } from "./createReader.js";
import { ENGINE_ASSETS, loadWorkerScript } from "./engineAssets.js";
import { loadPicture } from "./loadPicture.js";

async function loadFile(name) {
  // In a release build this unpacks the asset from the app itself.
  const { localUri } = await Asset.fromModule(ENGINE_ASSETS[name]()).downloadAsync();
  return new File(localUri).bytes();
}

export default function createThoroughReader(photos) {
  const shown = signal(null);
  const subscribe = (listener) => shown.subscribe(listener);
  let opened = 0;

  function openPage(onMessage, onGone) {
    let view;
    const keepView = (mounted) => {
      view = mounted;
    };
    shown.value = (
      <ReaderView key={++opened} onView={keepView} onMessage={onMessage} onGone={onGone} />
    );
    return { post: (text) => view.postMessage(text), close: () => (shown.value = null) };
  }

  function Host() {
    return useSyncExternalStore(subscribe, () => shown.peek());
  }

  const { read } = createReader({
    openPage,
    loadWorkerScript,
    loadFile,
    loadPicture: (assetId) => loadPicture(photos, assetId)
  });
  return { read, Host };
}

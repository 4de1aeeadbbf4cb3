import { clear, createStore, entries, get, promisifyRequest, set } from "idb-keyval";
import { HABITS } from "../standIns/habits.js";
import createSimulatedPhone from "../standIns/simulatedPhone.js";
import basePhotosOf from "./basePhotosOf.js";
import showDialog from "./showDialog.js";

const FIRST_DAY = "browser/firstDay";

async function makeThumbnail(bytes, side) {
  const picture = await createImageBitmap(new Blob([bytes]));
  const scale = Math.min(1, side / Math.max(picture.width, picture.height));
  const [width, height] = [picture.width, picture.height].map((length) =>
    Math.max(1, Math.round(length * scale))
  );
  const canvas = new OffscreenCanvas(width, height);
  Object.assign(canvas.getContext("2d"), { imageSmoothingQuality: "medium" }).drawImage(
    picture,
    0,
    0,
    width,
    height
  );
  picture.close();
  const jpeg = await canvas.convertToBlob({ type: "image/jpeg", quality: 0.85 });
  return new Uint8Array(await jpeg.arrayBuffer());
}

const writeTo = (store) => (changes) =>
  store("readwrite", (rows) => {
    for (const [key, value] of changes) {
      if (value === undefined) rows.delete(key);
      else rows.put(value, key);
    }
    return promisifyRequest(rows.transaction);
  });

/** Two pages would overwrite each other's rows, so the newest one takes the phone over. */
async function holdAlone(name, phone) {
  await navigator.locks
    .request(name, { steal: true }, () => new Promise(() => {}))
    .catch(phone.kill);
  await showDialog({
    look: "page",
    title: "This phone is open in another tab",
    answers: { "Use it here": true }
  });
  location.reload();
}

/** The simulated phone, kept in IndexedDB. Each library and profile is a phone of its own. */
export default async function openPhone({ library, phone: options }) {
  const name = `sandiq-${library.key}-${options.profile}`;
  const store = createStore(name, "memory");
  const firstDay = (await get(FIRST_DAY, store)) ?? new Date(options.now ?? Date.now()).getTime();
  await set(FIRST_DAY, firstDay, store);

  const phone = createSimulatedPhone({
    runningClock: true,
    ...options,
    memory: { entries: await entries(store), write: writeTo(store) },
    basePhotos: basePhotosOf(library, { firstDay, habits: HABITS[options.profile] }),
    makeThumbnail
  });
  holdAlone(name, phone);
  return { phone, erase: () => clear(store) };
}

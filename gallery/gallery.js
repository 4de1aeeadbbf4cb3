import { batch, computed, signal } from "@preact/signals-core";
import pLimit from "p-limit";
import { DEFAULT_LANGUAGE, LANGUAGES } from "../constants/languages.js";
import createAccount from "./account/account.js";
import { createCollection, wipeCollection } from "./collection.js";
import createPresence from "./presence.js";
import createStore from "./storage/store.js";

/** The one object behind the screens and the background task. */
export default function createGallery(services) {
  const store = createStore(services.storage.open("sandiq"), services.clock);
  const prefs = store.record("prefs", { language: null, isWelcomed: false });
  const presence = createPresence(services);
  const network = signal({ online: false, wifi: false });
  const status = signal({ phase: "opening" });
  const collection = signal(null);
  const problem = signal(null);
  const inTurn = pLimit(1);
  let opening;
  let loading;

  const language = computed(
    () =>
      prefs.value.language ??
      services.phone.languages.find((code) => LANGUAGES.includes(code)) ??
      DEFAULT_LANGUAGE
  );

  /** For failures of work that no tap began. */
  function report(error) {
    if (error.code !== "closed") problem.value = error;
  }

  function fail(error) {
    if (error.code !== "closed") status.value = { phase: "failed", error };
  }

  const shared = { services, presence, network, language, report };
  const account = createAccount({
    ...shared,
    store,
    prefs,
    followOwner,
    wipe: (ownerKey) => followOwner().then(() => wipeCollection(services, ownerKey))
  });

  async function closeCollection() {
    const closing = collection.value;
    collection.value = null;
    await closing?.close();
  }

  async function openOwnersCollection() {
    const isRescue = status.value.phase === "failed";
    const ownerKey = isRescue && !account.isVisiting.value ? null : account.ownerKey.value;
    if (ownerKey === collection.value?.ownerKey && isRescue === collection.value.isRescue) return;
    await closeCollection();
    if (!ownerKey) return;
    const opened = createCollection({ ...shared, account }, ownerKey, { isRescue });
    await opened.loadFirstScreen().catch(async (error) => {
      await opened.close();
      throw error;
    });
    collection.value = opened;
    loading = opened.loadTheRest().catch(fail);
    if (presence.isActive.value) opened.resume();
  }

  function followOwner() {
    return inTurn(openOwnersCollection).catch(fail);
  }

  function noteNetwork({ online, wifi }) {
    const before = network.value;
    if (online !== before.online || wifi !== before.wifi) network.value = { online, wifi };
  }

  // Android announces nothing when it lets a resumed app back on the network.
  const checkNetwork = () => services.network.state().then(noteNetwork, report);

  async function openStores() {
    await Promise.all([store.open(), checkNetwork()]);
    await inTurn(openOwnersCollection);
    if (status.value.phase === "opening") status.value = { phase: "open" };
    if (presence.isActive.value) account.resume().catch(report);
  }

  const open = () => (opening ??= openStores().catch(fail));

  async function reopen() {
    batch(() => {
      status.value = { phase: "opening" };
      problem.value = null;
    });
    opening = inTurn(closeCollection).then(openStores).catch(fail);
    await opening;
  }

  services.network.subscribe(noteNetwork);
  presence.isActive.subscribe(async (isActive) => {
    if (!isActive || status.value.phase !== "open") return;
    await checkNetwork();
    account.resume().catch(report);
    collection.value?.resume();
  });

  return {
    ...shared,
    prefs,
    account,
    status,
    collection,
    problem,
    open,
    reopen,

    /** Erases the database that could not be read. Photos and the vault are not in it. */
    startAfresh: () => status.value.error.details.database.clear().then(reopen),

    async workInBackground() {
      await open();
      await loading;
      if (status.value.phase !== "open") return;
      await checkNetwork();
      await Promise.all([account.deletion.finish(), collection.value?.workInBackground()]);
    }
  };
}

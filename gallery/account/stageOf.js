/** How far into the app the owner may go, and the collection that the screens there may use. */
export default function stageOf({ status, prefs, account, collection: opened }) {
  const at = (stage, collection = null) => ({ stage, collection });
  if (opened.value?.isRescue && account.isVisiting.value) return at("visit", opened.value);
  if (status.value.phase !== "open") return at(status.value.phase);

  const session = account.session.value;
  const collection = opened.value?.ownerKey === account.ownerKey.value ? opened.value : null;
  if (collection && account.isVisiting.value) return at("visit", collection);
  if (!session && !prefs.value.isWelcomed) return at("welcome");
  if (!session || !collection) return at("signIn");
  if (collection.library.access.value === "undetermined") return at("access", collection);
  return at(account.needsSignIn.value ? "expired" : "home", collection);
}

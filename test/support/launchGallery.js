import createGallery from "../../gallery/gallery.js";
import createStandInServer from "./standInServer.js";

const servers = new WeakMap();

/** The stand-in server that this simulated phone talks to, the same across launches. */
export function serverOf(phone) {
  if (!servers.has(phone)) servers.set(phone, createStandInServer());
  return servers.get(phone);
}

/**
 * Starts the rules on a simulated phone, ending any earlier launch as a kill would. Returns the
 * gallery and the features of its collection.
 */
export default async function launchGallery(
  phone,
  { signIn = true, settle = true, inBackground } = {}
) {
  const server = serverOf(phone);
  const services = phone.launch({ inBackground });
  const gallery = createGallery({ ...services, ...server.servicesFor(services) });
  services.backgroundTask.define(gallery.workInBackground);
  await Promise.all([services.backgroundTask.schedule(), gallery.open()]);
  const isOpen = gallery.status.value.phase === "open";
  if (signIn && isOpen && !gallery.account.session.value) await gallery.account.signIn.start();
  if (settle) await phone.settle();
  return { gallery, server, account: gallery.account, ...gallery.collection.value };
}

/** Sandiq's id for a visible photo, by its file name. */
export const idOf = (library, name) =>
  library.photos().find((id) => library.photo(id).name === name);

export const namesOf = (library, ids = library.photos()) =>
  ids.slice().map((id) => library.photo(id).name);

export async function leaveAndReturn(phone, whileAway) {
  phone.setAppState("background");
  await phone.settle();
  await whileAway?.();
  phone.setAppState("active");
  await phone.settle();
}

import { signIn } from "../../../dev/server/signInClient.js";

/** Runs in the page: the real rules with no screens, signing in with a session made beforehand. */
async function openRules({ phone, createGallery }, { token, account, scans }) {
  const redirect = { code: "made beforehand", state: "made beforehand" };
  const gallery = createGallery({
    ...phone.launch({ inBackground: !scans }),
    backend: { health() {}, account: () => account, sort: () => new Promise(() => {}) },
    signIn: { begin: () => redirect, prompt: () => redirect, exchange: () => token, subscribe() {} }
  });
  await gallery.open();
  await phone.settle();
  await gallery.account.signIn.start();
  await phone.settle();
  const error = gallery.account.signIn.state.value.error ?? gallery.status.value.error;
  if (error) throw error;
  return { phone, gallery, account: gallery.account, ...gallery.collection.value };
}

async function closeRules({ phone, screenshots }, isEnabled) {
  await screenshots.sorting.prefs.update({ isEnabled });
  await phone.settle();
  phone.kill();
  phone.calls.reset();
  phone.prompts.shown.length = 0;
}

/** Leaves the phone as an earlier, signed-in run of the app would. Returns what `prepare` did. */
export default async function signInQuickly(sandiq, server, { contact, sorting, prepare, arg }) {
  const token = await signIn(server, contact);
  const reply = await fetch(`${server.url}/account`, {
    headers: { Authorization: `Bearer ${token}` }
  });
  const rules = await sandiq.evaluateHandle(openRules, {
    token,
    account: await reply.json(),
    scans: Boolean(prepare)
  });
  const prepared = prepare && (await rules.evaluate(prepare, arg));
  await rules.evaluate(closeRules, sorting);
  await rules.dispose();
  return prepared;
}

import { computed, signal } from "@preact/signals-core";
import SandiqError from "../../utils/SandiqError.js";
import { hashOf, utf8 } from "../../utils/bytes.js";
import createDeletion from "./deletion.js";
import createSignIn from "./signIn.js";

const TOKEN = "session";

/** Who is signed in. The token stays in the keychain; what is on the phone outlives a session. */
export default function createAccount(context) {
  const { services, store, prefs, followOwner, report } = context;
  const { keychain, backend, crypto } = services;
  const saved = store.record("account", { session: null, ownerKeys: [] });
  const session = computed(() => saved.value.session);
  const visitedKey = signal(null);
  const signInIsPostponed = signal(false);
  const deletion = createDeletion(context);

  async function ownerKeyOf(contact) {
    return (await hashOf(crypto, utf8(contact))).slice(0, 20);
  }

  // An unreadable token must not keep the owner from leaving.
  const tokenIfReadable = () => keychain.get(TOKEN).catch(() => null);

  async function beginSession(token) {
    const { contact, displayName, provider, createdAt } = await backend.account(token);
    const ownerKey = await ownerKeyOf(contact);
    if (await deletion.finishWith(ownerKey, token)) return;
    // The old session ends first, so that no request pairs its text with the new token.
    if (session.value && session.value.ownerKey !== ownerKey) await endSession();
    await keychain.set(TOKEN, token, { inBackground: true });
    await store.change((draft) => {
      saved.patch(draft, {
        session: { contact, displayName, provider, createdAt, ownerKey, isExpired: false },
        ownerKeys: [...new Set([ownerKey, ...saved.value.ownerKeys])]
      });
      prefs.patch(draft, { isWelcomed: true });
      draft.afterSave(() => {
        visitedKey.value = null;
        signInIsPostponed.value = false;
      });
    });
    await followOwner();
  }

  async function endSession(alsoChange) {
    await store.change((draft) => {
      saved.patch(draft, { session: null });
      alsoChange?.(draft);
    });
    await followOwner();
    // If this fails, `resume` removes it.
    await keychain.remove(TOKEN).catch(report);
  }

  const signIn = createSignIn(context, { beginSession, beforePrompt: deletion.finish });

  return {
    session,
    signIn,
    deletion,

    /** Whose collection is open: the session's, or one visited for its vault while signed out. */
    ownerKey: computed(() => visitedKey.value ?? session.value?.ownerKey ?? null),
    isVisiting: computed(() => visitedKey.value !== null),
    ownerKeys: computed(() => saved.value.ownerKeys),

    needsSignIn: computed(
      () => !session.value || (session.value.isExpired && !signInIsPostponed.value)
    ),

    postponeSignIn: () => void (signInIsPostponed.value = true),
    askToSignIn: () => void (signInIsPostponed.value = false),

    visit(ownerKey) {
      visitedKey.value = ownerKey;
      return followOwner();
    },

    canCallAs: (ownerKey) => session.value?.ownerKey === ownerKey && !session.value.isExpired,

    /** Runs `call(token)`. A refused token expires the session and keeps everything else. */
    async withToken(call) {
      const calling = session.value;
      try {
        // One that fails twice is taken for lost, which only a new sign-in mends.
        const token = await keychain.get(TOKEN).catch(tokenIfReadable);
        if (!token || session.value !== calling) throw new SandiqError("unauthorized");
        return await call(token);
      } catch (error) {
        if (error.code === "unauthorized" && calling && session.value === calling) {
          await saved.update({ session: { ...calling, isExpired: true } });
        }
        throw error;
      }
    },

    async signOut() {
      const { ownerKey } = session.value;
      const token = await tokenIfReadable();
      await endSession();
      // Signing out never waits for the network. An unreached session expires on the server.
      if (token) backend.signOut(token).catch(() => {});
      await deletion.dropToken(ownerKey);
    },

    /** Resolves once the phone is wiped. The server's part goes on in `deletion`. */
    async deleteAccount() {
      const { ownerKey } = session.value;
      await deletion.keepToken(ownerKey, await tokenIfReadable());
      await endSession((draft) => {
        saved.patch(draft, { ownerKeys: saved.value.ownerKeys.filter((key) => key !== ownerKey) });
        prefs.patch(draft, { isWelcomed: false });
        deletion.begin(draft, ownerKey);
      });
      await deletion.wipePhone().finally(() => void deletion.finish());
    },

    async resume() {
      // iOS keeps keychain items through an uninstall.
      const isLeftOver = !session.value && signIn.state.value.phase === "idle";
      if (isLeftOver) await keychain.remove(TOKEN).catch(report);
      signIn.listen();
      await deletion.finish();
    }
  };
}

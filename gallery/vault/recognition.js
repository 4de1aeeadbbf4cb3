import { computed, signal } from "@preact/signals-core";
import i18n from "../../locales/i18n.js";
import placesOf from "./places.js";

/** Opening by face or fingerprint. Its `state` is "off", "on", or "changed" after a new enrolment. */
export default function createRecognition({ services, presence, language, ownerKey }, secrets) {
  const { biometrics, crypto } = services;
  const { guardedSecret } = placesOf(ownerKey);
  const kind = signal(null);
  const chosen = signal("off");

  async function choose(state) {
    await secrets.write("biometrics", { state });
    chosen.value = state;
  }

  /** What `ask` gives, or false if the owner cancels or is not recognised. */
  async function prompt(ask) {
    const wording = i18n.getFixedT(language.value, "vault")("biometrics.prompt");
    try {
      return await presence.duringPrompt(() => ask(wording));
    } catch (error) {
      if (error.code !== "declined") throw error;
      return false;
    }
  }

  return {
    status: computed(() => ({
      kind: kind.value,
      state: chosen.value === "on" && !kind.value ? "changed" : chosen.value
    })),

    // Whatever fails here, the PIN must still work.
    async load() {
      kind.value = await biometrics.kind().catch(() => null);
      chosen.value = (await secrets.read("biometrics").catch(() => null))?.state ?? "off";
    },

    async recognise() {
      const secret = await prompt((wording) => biometrics.read(guardedSecret, wording));
      if (secret === null) await choose("changed");
      return Boolean(secret);
    },

    async turnOn() {
      // An item that is only updated stays bound to the old enrolment.
      await biometrics.remove(guardedSecret);
      const saved = await prompt((wording) =>
        biometrics.save(guardedSecret, crypto.randomId(), wording)
      );
      if (saved !== false) await choose("on");
    },

    async turnOff() {
      await choose("off");
      await biometrics.remove(guardedSecret);
    }
  };
}

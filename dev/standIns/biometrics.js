import SandiqError from "../../utils/SandiqError.js";
import { requireStorable } from "./keychain.js";

export default function createBiometrics({ habits, memory, prompts }) {
  const secrets = memory.table("biometricSecrets");
  const kind = memory.setting("biometricsKind", habits.os === "ios" ? "face" : "fingerprint");

  function serviceFor(app) {
    async function recognise(prompt) {
      const isOwner = kind.get() && (await prompts.ask(app, "biometrics", { prompt }));
      if (!isOwner) throw new SandiqError("declined");
    }
    return app.service("biometrics", {
      kind: kind.get,
      async save(key, secret, prompt) {
        requireStorable(key, secret);
        if (!kind.get() || habits.asksBiometricsToCreate || secrets.has(key)) {
          await recognise(prompt);
        }
        app.write(() => secrets.set(key, secret));
      },
      async read(key, prompt) {
        if (secrets.has(key)) await recognise(prompt);
        return secrets.get(key) ?? null;
      },
      remove: (key) => app.write(() => secrets.delete(key))
    });
  }

  return {
    serviceFor,
    dump: () => Object.fromEntries(secrets.entries()),
    controls: {
      kind: kind.get,
      enrolAnother: () => secrets.clear(),
      setKind(newKind) {
        if (newKind !== kind.get()) secrets.clear();
        kind.set(newKind);
      }
    }
  };
}

import { expect } from "@jest/globals";
import { createDecipheriv } from "node:crypto";
import { bytesOf, rejectsWith } from "./helpers.js";

const SHA256_OF_ABC = "ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad";
const LABEL = bytesOf("photo 1");
const PLAIN = bytesOf("ends in zeros\0\0");

export default function secrets(promise, habits) {
  promise("the keychain keeps, replaces and forgets", async ({ keychain }) => {
    expect(await keychain.get("vault.key")).toBeNull();
    await keychain.set("vault.key", "first");
    await keychain.set("vault.key", "second");
    expect(await keychain.get("vault.key")).toBe("second");
    await keychain.remove("vault.key");
    await keychain.remove("vault.key");
    expect(await keychain.get("vault.key")).toBeNull();
    await rejectsWith("save_failed", keychain.set("no:colons", "value"));
  });

  if (habits.keychainLocksWithPhone) {
    promise("a locked phone gives only the background's items", async ({ keychain }, phone) => {
      await keychain.set("token", "for sorting", { inBackground: true });
      await keychain.set("key", "for the vault");
      phone.setLocked(true);
      expect(await keychain.get("token")).toBe("for sorting");
      await rejectsWith("storage_unreadable", keychain.get("key"));
    });
  }

  promise("F18: a guarded secret goes with a new enrolment", async ({ biometrics }, phone) => {
    await biometrics.save("door", "secret", "Turn on");
    expect(phone.prompts.shown).toHaveLength(habits.asksBiometricsToCreate ? 1 : 0);
    expect(await biometrics.read("door", "Open")).toBe("secret");
    expect(phone.prompts.shown.at(-1)).toEqual({ kind: "biometrics", prompt: "Open" });
    phone.prompts.answer("biometrics", false);
    await rejectsWith("declined", biometrics.read("door", "Open"));
    phone.biometrics.enrolAnother();
    expect(await biometrics.read("door", "Open")).toBeNull();
  });

  promise("guarded secrets are apart from the keychain", async ({ biometrics, keychain }) => {
    await keychain.set("door", "plain");
    await biometrics.save("door", "guarded", "Turn on");
    await biometrics.remove("door");
    expect(await biometrics.read("door", "Open")).toBeNull();
    expect(await keychain.get("door")).toBe("plain");
  });

  promise("the kind of biometrics is the phone's", async ({ biometrics }, phone) => {
    for (const kind of ["face", "fingerprint", null]) {
      phone.biometrics.setKind(kind);
      expect(await biometrics.kind()).toBe(kind);
    }
  });

  promise("random values differ, and the digest is SHA-256", async ({ crypto }) => {
    expect(crypto.randomBytes(32)).toHaveLength(32);
    expect(crypto.randomBytes(32)).not.toEqual(crypto.randomBytes(32));
    expect(crypto.randomId()).toMatch(/^[\da-f-]{36}$/);
    expect(Buffer.from(await crypto.sha256(bytesOf("abc"))).toString("hex")).toBe(SHA256_OF_ABC);
  });

  promise("a seal is AES-256-GCM as nonce, ciphertext and tag", async ({ crypto }) => {
    const key = crypto.randomBytes(32);
    const sealed = await crypto.seal(key, PLAIN, LABEL);
    const cipher = createDecipheriv("aes-256-gcm", key, sealed.subarray(0, 12));
    cipher.setAAD(LABEL).setAuthTag(sealed.subarray(-16));
    expect([...cipher.update(sealed.subarray(12, -16)), ...cipher.final()]).toEqual([...PLAIN]);
    expect(await crypto.seal(key, PLAIN, LABEL)).not.toEqual(sealed);

    expect(await crypto.unseal(key, sealed, LABEL)).toEqual(PLAIN);
    const forDisplay = Buffer.from(await crypto.unsealAsBase64(key, sealed, LABEL), "base64");
    expect([...forDisplay]).toEqual([...PLAIN, ...new Uint8Array(habits.zerosAfterDecrypting)]);
  });

  promise("another key, label or length does not unseal", async ({ crypto }) => {
    const key = crypto.randomBytes(32);
    const sealed = await crypto.seal(key, PLAIN, LABEL);
    for (const unseal of [crypto.unseal, crypto.unsealAsBase64]) {
      await rejectsWith("damaged", unseal(crypto.randomBytes(32), sealed, LABEL));
      await rejectsWith("damaged", unseal(key, sealed, bytesOf("photo 2")));
      await rejectsWith("damaged", unseal(key, sealed.subarray(0, -1), LABEL));
      await rejectsWith("damaged", unseal(key, sealed.subarray(0, 5), LABEL));
    }
  });
}

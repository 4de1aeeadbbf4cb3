import { createCipheriv, createDecipheriv, createHash, randomBytes, randomUUID } from "node:crypto";
import { nativeModule, system } from "./system.js";

const NONCE = 12;
const TAG = 16;

class EncryptionKey {
  static import = async (bytes) => ({ bytes });
}

class SealedData {
  static fromCombined(bytes) {
    if (typeof bytes === "string" || bytes.length < NONCE + TAG) throw new Error("Invalid config");
    return { combined: async () => new Uint8Array(bytes) };
  }
}

function run(cipher, { additionalData = "" }, bytes) {
  cipher.setAAD(Buffer.from(additionalData, "base64"));
  return Buffer.concat([cipher.update(bytes), cipher.final()]);
}

export default {
  ExpoCrypto: nativeModule({
    randomUUID: () => randomUUID(),
    getRandomValues: (array) => array.set(randomBytes(array.length)),
    digest: (name, output, bytes) => output.set(createHash(name).update(bytes).digest()),
    digestStringAsync: async (name, text, { encoding }) =>
      createHash(name).update(text).digest(encoding)
  }),

  ExpoCryptoAES: nativeModule({
    EncryptionKey,
    SealedData,
    async encryptAsync(bytes, key, options) {
      const nonce = randomBytes(NONCE);
      const cipher = createCipheriv("aes-256-gcm", key.bytes, nonce);
      const encrypted = run(cipher, options, bytes);
      return SealedData.fromCombined(Buffer.concat([nonce, encrypted, cipher.getAuthTag()]));
    },
    async decryptAsync(sealed, key, options) {
      const bytes = await sealed.combined();
      const cipher = createDecipheriv("aes-256-gcm", key.bytes, bytes.subarray(0, NONCE));
      cipher.setAuthTag(bytes.subarray(-TAG));
      const zeros = Buffer.alloc(system.apiLevel <= 28 ? TAG : 0);
      const plain = Buffer.concat([run(cipher, options, bytes.subarray(NONCE, -TAG)), zeros]);
      return options.output === "base64" ? plain.toString("base64") : new Uint8Array(plain);
    }
  })
};

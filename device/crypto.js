import {
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  aesDecryptAsync,
  aesEncryptAsync,
  digest,
  getRandomValues,
  randomUUID
} from "expo-crypto";
import { failingAs } from "./failures.js";
import withNativeObjects from "./withNativeObjects.js";

const NONCE_AND_TAG_LENGTH = 28;

const decrypt = (key, sealed, options) =>
  failingAs("damaged", () =>
    withNativeObjects(async (hold) => {
      const nativeKey = hold(await AESEncryptionKey.import(key));
      return aesDecryptAsync(hold(AESSealedData.fromCombined(sealed)), nativeKey, options);
    })
  );

// Native bytes are copied with slice(): iOS's garbage collector does not count them until then.
export default {
  randomBytes: (count) => getRandomValues(new Uint8Array(count)),
  randomId: () => randomUUID(),
  sha256: async (bytes) => new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes)),

  seal: (key, bytes, label) =>
    withNativeObjects(async (hold) => {
      const nativeKey = hold(await AESEncryptionKey.import(key));
      const sealed = hold(await aesEncryptAsync(bytes, nativeKey, { additionalData: label }));
      return (await sealed.combined()).slice();
    }),

  async unseal(key, sealed, label) {
    const bytes = await decrypt(key, sealed, { additionalData: label });
    // Android can append zeros.
    return bytes.slice(0, sealed.length - NONCE_AND_TAG_LENGTH);
  },

  unsealAsBase64: (key, sealed, label) =>
    decrypt(key, sealed, { additionalData: label, output: "base64" })
};

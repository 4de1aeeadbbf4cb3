import SandiqError from "../../utils/SandiqError.js";

const NONCE_LENGTH = 12;
const PIECE = 8192;

const importKey = (key) =>
  crypto.subtle.importKey("raw", key, "AES-GCM", false, ["encrypt", "decrypt"]);

const gcm = (iv, label = new Uint8Array()) => ({ name: "AES-GCM", iv, additionalData: label });
const randomBytes = (count) => crypto.getRandomValues(new Uint8Array(count));

async function seal(key, bytes, label) {
  const nonce = randomBytes(NONCE_LENGTH);
  const encrypted = await crypto.subtle.encrypt(gcm(nonce, label), await importKey(key), bytes);
  const sealed = new Uint8Array(NONCE_LENGTH + encrypted.byteLength);
  sealed.set(nonce);
  sealed.set(new Uint8Array(encrypted), NONCE_LENGTH);
  return sealed;
}

async function unseal(key, sealed, label) {
  try {
    const cipher = gcm(sealed.subarray(0, NONCE_LENGTH), label);
    const encrypted = sealed.subarray(NONCE_LENGTH);
    return new Uint8Array(await crypto.subtle.decrypt(cipher, await importKey(key), encrypted));
  } catch (cause) {
    throw new SandiqError("damaged", { cause });
  }
}

export default function cryptoService({ habits }, app) {
  return {
    randomBytes,
    randomId: () => crypto.randomUUID(),
    ...app.service("crypto", {
      sha256: async (bytes) => new Uint8Array(await crypto.subtle.digest("SHA-256", bytes)),
      seal,
      unseal,
      async unsealAsBase64(key, sealed, label) {
        const bytes = await unseal(key, sealed, label);
        let binary = "";
        for (let start = 0; start < bytes.length; start += PIECE) {
          binary += String.fromCharCode.apply(null, bytes.subarray(start, start + PIECE));
        }
        return btoa(binary + "\0".repeat(habits.zerosAfterDecrypting));
      }
    })
  };
}

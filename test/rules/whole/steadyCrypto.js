import { createCipheriv, createDecipheriv, createHash } from "node:crypto";

const TAG_LENGTH = 16;

const AT_ONCE = {
  importKey: (format, key) => key,
  digest: (name, bytes) => createHash("sha256").update(bytes).digest(),
  encrypt({ iv, additionalData }, key, bytes) {
    const cipher = createCipheriv("aes-256-gcm", key, iv).setAAD(additionalData);
    return Buffer.concat([cipher.update(bytes), cipher.final(), cipher.getAuthTag()]);
  },
  decrypt({ iv, additionalData }, key, sealed) {
    const cipher = createDecipheriv("aes-256-gcm", key, iv).setAAD(additionalData);
    cipher.setAuthTag(sealed.subarray(-TAG_LENGTH));
    return Buffer.concat([cipher.update(sealed.subarray(0, -TAG_LENGTH)), cipher.final()]);
  }
};

/** Web Crypto answers from other threads, after any number of turns. A seed must give one run. */
export default function steadyCrypto() {
  for (const [name, method] of Object.entries(AT_ONCE)) crypto.subtle[name] = method;
}

import { signal } from "@preact/signals-core";
import SandiqError from "../../utils/SandiqError.js";
import { utf8 } from "../../utils/bytes.js";
import placesOf from "./places.js";
import { sealFile, unsealFile } from "./sealedFile.js";

/** 106 bits. Digits are the same on a Latin and a Cyrillic keyboard. */
export const CODE_LENGTH = 32;

// Above this a byte would favour the low digits.
const FAIR_BYTES = 250;

/** The digits of a code as it was copied out: in any grouping, with letters for 0 and 1. */
const digitsOf = (typed) =>
  typed.normalize("NFKC").replace(/[oо]/gi, "0").replace(/[il]/gi, "1").replace(/\D/g, "");

export const groupsOf = (typed) => digitsOf(typed).match(/.{1,4}/g) ?? [];

/**
 * Copies of the key, each sealed under a recovery code. A code works from the moment it is
 * "offered", but ends the earlier ones only when the owner says that it is "kept".
 */
export default function createRecovery({ services, ownerKey }) {
  const { files, crypto } = services;
  const folder = placesOf(ownerKey).recovery;
  const status = signal("none");
  let offered = null;

  const idOf = (name) => name.split(".")[0];
  const wrappingKey = (id, code) => crypto.sha256(utf8(`${id}:${code}`));

  function randomCode() {
    const digits = [];
    while (digits.length < CODE_LENGTH) {
      const [byte] = crypto.randomBytes(1);
      if (byte < FAIR_BYTES) digits.push(byte % 10);
    }
    return digits.join("");
  }

  async function unwrap(name, code) {
    const id = idOf(name);
    const file = await files.read(`${folder}/${name}`);
    return (await unsealFile(crypto, await wrappingKey(id, code), `recovery/${id}`, file)).content;
  }

  async function load() {
    const names = await files.list(folder);
    const isAny = (ending) => names.some((name) => name.endsWith(ending));
    status.value = ["kept", "offered"].find(isAny) ?? "none";
    if (!names.includes(offered?.name)) offered = null;
  }

  return {
    status,
    load,

    /** The same code until it is kept, since the vault may lock while it is being written down. */
    async offer(key) {
      if (offered) return offered.code;
      const [id, code] = [crypto.randomId(), randomCode()];
      const name = `${id}.offered`;
      const parts = { details: {}, content: key };
      const file = await sealFile(crypto, await wrappingKey(id, code), `recovery/${id}`, parts);
      await files.write(`${folder}/${name}`, file);
      await unwrap(name, code).catch((cause) => {
        throw new SandiqError("save_failed", { cause });
      });
      offered = { name, code };
      await load();
      return code;
    },

    async keep() {
      if (!offered) return;
      const kept = `${idOf(offered.name)}.kept`;
      await files.rename(`${folder}/${offered.name}`, `${folder}/${kept}`);
      await load();
      for (const name of await files.list(folder)) {
        if (name !== kept) await files.remove(`${folder}/${name}`);
      }
    },

    async keyFor(typed) {
      const code = digitsOf(typed);
      if (code.length !== CODE_LENGTH) {
        throw new SandiqError("code_length", { length: CODE_LENGTH, typed: code.length });
      }
      for (const name of await files.list(folder)) {
        const key = await unwrap(name, code).catch(() => null);
        if (key) return key;
      }
      throw new SandiqError("wrong_code");
    }
  };
}

import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from "../../constants/limits.js";
import SandiqError from "../../utils/SandiqError.js";
import { fromHex, hashOf, toHex, utf8 } from "../../utils/bytes.js";
import placesOf from "./places.js";
import wipeVault from "./wipeVault.js";

const FORMAT = 1;
const KEY_LENGTH = 32;
const SALT_LENGTH = 16;
const PIN = new RegExp(`^\\d{${MIN_PIN_LENGTH},${MAX_PIN_LENGTH}}$`);
const HEX_256_BITS = /^[\da-f]{64}$/;

export function requirePinShape(pin) {
  if (PIN.test(pin)) return;
  throw new SandiqError("pin_shape", { min: MIN_PIN_LENGTH, max: MAX_PIN_LENGTH });
}

/** The vault's keychain items. The PIN guards the key and does not make it, so it can change alone. */
export default function createSecrets({ services, ownerKey }) {
  const { keychain, files, crypto } = services;
  const places = placesOf(ownerKey);

  const read = async (name) => JSON.parse(await keychain.get(places.secrets[name]));
  const readIfSound = (name) => read(name).catch(() => null);
  const hashPin = (salt, pin) => hashOf(crypto, utf8(`${salt}:${pin}`));
  const holdsPhotos = async () => (await files.list(places.photos)).length > 0;

  async function write(name, fields) {
    const value = JSON.stringify({ format: FORMAT, ...fields });
    await keychain.set(places.secrets[name], value);
    if ((await keychain.get(places.secrets[name])) !== value) throw new SandiqError("save_failed");
  }

  const saveKey = (key) => write("key", { key: toHex(key) });

  async function savePin(pin) {
    const salt = toHex(crypto.randomBytes(SALT_LENGTH));
    await write("pin", { algorithm: "SHA-256", salt, hash: await hashPin(salt, pin) });
  }

  /** Null unless the key and the PIN's hash can both be read. */
  async function load() {
    const [pin, stored] = await Promise.all([readIfSound("pin"), readIfSound("key")]);
    if (!HEX_256_BITS.test(pin?.hash) || !HEX_256_BITS.test(stored?.key)) return null;
    return {
      key: fromHex(stored.key),
      isPin: async (typed) => (await hashPin(pin.salt, typed)) === pin.hash
    };
  }

  return {
    read,
    write,
    load,
    savePin,

    /** "unset", "locked", or "keyless" when there are photos that no PIN can open. */
    async inspect() {
      if (!(await files.list(places.folder)).length) return "unset";
      if (await load()) return "locked";
      return (await holdsPhotos()) ? "keyless" : "unset";
    },

    /** Makes a new vault and returns its key. The PIN is last: without it there is no vault yet. */
    async create(pin) {
      if (await holdsPhotos()) throw new SandiqError("vault_exists");
      await wipeVault(services, ownerKey);
      const key = crypto.randomBytes(KEY_LENGTH);
      await saveKey(key);
      await files.write(places.marker, utf8(JSON.stringify({ format: FORMAT })));
      await savePin(pin);
      return key;
    },

    async restoreKey(key) {
      if ((await readIfSound("key"))?.key !== toHex(key)) await saveKey(key);
    }
  };
}

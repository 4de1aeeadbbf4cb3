import SandiqError from "../../utils/SandiqError.js";

const USUAL_CODES = {
  "photos.readBytes": "photo_unreadable",
  "photos.thumbnail": "photo_unreadable",
  "photos.add": "save_failed",
  "photos.remove": "remove_failed",
  "storage.getMany": "storage_unreadable",
  "storage.setMany": "save_failed",
  "storage.clear": "save_failed",
  "files.list": "file_unreadable",
  "files.read": "file_unreadable",
  "files.write": "save_failed",
  "files.rename": "save_failed",
  "files.remove": "save_failed",
  "keychain.get": "storage_unreadable",
  "keychain.set": "save_failed",
  "keychain.remove": "save_failed",
  "biometrics.save": "declined",
  "biometrics.read": "declined",
  "crypto.unseal": "damaged",
  "crypto.unsealAsBase64": "damaged",
  "quickReader.read": "reader_unavailable",
  "thoroughReader.read": "reader_unavailable"
};

export default function createFaults({ disk }) {
  const gates = new Map();
  let failures = [];
  let writesLeft = Infinity;
  let shortensNextWrite = false;

  const controls = {
    failNext(name, { after = 0, times = 1, code = USUAL_CODES[name] ?? "phone_failed" } = {}) {
      failures.push({ name, after, times, code });
    },
    hold(name, { after = 0 } = {}) {
      if (!gates.has(name)) {
        const gate = { after };
        gate.opened = new Promise((resolve) => {
          gate.release = () => {
            if (gates.get(name) === gate) gates.delete(name);
            resolve();
          };
        });
        gates.set(name, gate);
      }
      return gates.get(name).release;
    },
    killAfterWrites(count) {
      writesLeft = count;
    },
    setFreeBytes: disk.setFreeBytes,
    shortenNextWrite() {
      shortensNextWrite = true;
    },
    clear() {
      gates.forEach((gate) => gate.release());
      failures = [];
      writesLeft = Infinity;
      shortensNextWrite = false;
      disk.setFreeBytes();
    }
  };

  return {
    controls,
    gate(name) {
      const gate = gates.get(name);
      return gate && gate.after-- <= 0 ? gate.opened : null;
    },
    throwIfDue(name) {
      const failure = failures.find((each) => each.name === name && each.times > 0);
      if (!failure || failure.after-- > 0) return;
      failure.times -= 1;
      throw new SandiqError(failure.code);
    },
    countWrite() {
      writesLeft -= 1;
    },
    takeKill() {
      if (writesLeft > 0) return false;
      writesLeft = Infinity;
      return true;
    },
    /** A copy of as much of `bytes` as reaches the disk. */
    asWritten(bytes) {
      const length = shortensNextWrite ? Math.floor(bytes.length * 0.9) : bytes.length;
      shortensNextWrite = false;
      return new Uint8Array(bytes.subarray(0, length));
    }
  };
}

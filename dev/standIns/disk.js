import SandiqError from "../../utils/SandiqError.js";

const PLENTY = 64e9;

export default function createDisk({ calls, memory }) {
  const free = memory.setting("freeBytes", PLENTY, { quiet: true });
  return {
    freeBytes: free.get,
    setFreeBytes: (bytes = PLENTY) => free.set(bytes),
    requireRoom(bytes) {
      if (bytes > free.get()) throw new SandiqError("disk_full");
    },
    use(bytes) {
      calls.bytesWritten += bytes;
      free.set(free.get() - bytes);
    },
    giveBack: (bytes) => free.set(free.get() + bytes)
  };
}

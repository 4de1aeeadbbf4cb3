import SandiqError from "../../utils/SandiqError.js";

function flipMiddleByte(bytes) {
  bytes[bytes.length >> 1] ^= 0xff;
  return bytes;
}

export default function createFiles({ disk, faults, memory }) {
  const files = memory.table("files", { quiet: true });

  const inside = (folder) => files.keys().filter((path) => path.startsWith(`${folder}/`));

  function drop(path) {
    for (const each of files.has(path) ? [path] : inside(path)) {
      disk.giveBack(files.get(each).length);
      files.delete(each);
    }
  }

  const serviceFor = (app) =>
    app.service("files", {
      list(folder) {
        const names = inside(folder).map((path) => path.slice(folder.length + 1).split("/")[0]);
        // A disk promises no order, so this is not the order of writing.
        return [...new Set(names)].reverse();
      },
      read(path) {
        if (!files.get(path)?.length) throw new SandiqError("file_unreadable");
        return files.get(path).slice();
      },
      // Two lasting changes, so that a kill can leave the file torn. So does a full disk.
      write(path, bytes) {
        const whole = faults.asWritten(bytes);
        const torn = app.write(() => {
          if (files.has(path)) drop(path);
          const start = whole.subarray(0, Math.min(whole.length >> 1, disk.freeBytes()));
          disk.use(start.length);
          files.set(path, start);
          return start;
        });
        disk.requireRoom(whole.length - torn.length);
        app.write(() => {
          disk.use(whole.length - torn.length);
          files.set(path, whole);
        });
      },
      rename(path, newPath) {
        if (!files.has(path) || files.has(newPath)) throw new SandiqError("save_failed");
        app.write(() => {
          files.set(newPath, files.get(path));
          files.delete(path);
        });
      },
      remove: (path) => app.write(() => drop(path)),
      freeBytes: disk.freeBytes
    });

  return {
    serviceFor,
    dump: () => Object.fromEntries(files.entries()),
    controls: {
      paths: files.keys,
      get: files.get,
      set: files.set,
      drop: (path) => (path ? drop(path) : files.keys().forEach(drop)),
      damage: (path, spoil = flipMiddleByte) => files.set(path, spoil(files.get(path).slice()))
    }
  };
}

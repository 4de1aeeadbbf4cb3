import assert from "node:assert/strict";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdir, mkdtemp, rm, symlink, writeFile } from "node:fs/promises";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, test } from "node:test";
import { setTimeout as delay } from "node:timers/promises";
import sharp from "sharp";
import freePort from "../../dev/freePort.js";
import { createTestDatabase } from "../support/database.js";

const ROOT = path.resolve(import.meta.dirname, "../..");
const PATIENT = { timeout: 120_000 };

const database = await createTestDatabase();
const scratch = await mkdtemp(path.join(tmpdir(), "sandiq-dev-"));
after(() => Promise.all([database.drop(), rm(scratch, { recursive: true })]));

function signalGroup(leader, signal) {
  try {
    return process.kill(-leader.pid, signal);
  } catch {
    return false;
  }
}

/** Runs `npm run dev` from the scratch folder, in a process group of its own as a terminal does. */
function runDev(t, settings) {
  const env = {
    ...process.env,
    DEV_DATABASE: path.basename(new URL(database.url).pathname),
    APP_PORT: 0,
    PORT: 0,
    ...settings
  };
  const npm = spawn("npm", ["--prefix", ROOT, "run", "--silent", "dev"], {
    cwd: scratch,
    env,
    detached: true
  });
  const run = {
    output: "",
    ended: once(npm, "close"),
    pressCtrlC: () => signalGroup(npm, "SIGINT")
  };
  for (const stream of [npm.stdout, npm.stderr]) stream.on("data", (text) => (run.output += text));
  t.after(() => signalGroup(npm, "SIGKILL"));
  return run;
}

async function assertRefusal(run, line) {
  const [code] = await run.ended;
  assert.equal(code, 1);
  assert.match(run.output, line);
  assert.equal(run.output.trim().split("\n").length, 1);
}

async function portThatHangsUp(t) {
  const server = createServer((socket) => socket.destroy()).listen(0, "127.0.0.1");
  t.after(() => server.close());
  await once(server, "listening");
  return server.address().port;
}

test("an unreachable database gets one line that says what to set", PATIENT, async (t) => {
  const DATABASE_URL = `postgres://nobody@127.0.0.1:${await portThatHangsUp(t)}/postgres`;
  await assertRefusal(runDev(t, { DATABASE_URL }), /^Cannot use PostgreSQL .* set DATABASE_URL/);
});

test("a port in use gets one line that says what to set", PATIENT, async (t) => {
  await assertRefusal(
    runDev(t, { APP_PORT: await portThatHangsUp(t) }),
    /^Port \d+ is in use.* APP_PORT/
  );
});

test(
  "npm run dev serves a folder of real pictures and nothing else, until Ctrl-C",
  PATIENT,
  async (t) => {
    const sideways = await sharp({
      create: { width: 40, height: 30, channels: 3, background: "teal" }
    })
      .withMetadata({ orientation: 6 })
      .withExifMerge({
        IFD2: { DateTimeOriginal: "2019:03:21 10:30:00", OffsetTimeOriginal: "+05:00" }
      })
      .jpeg()
      .toBuffer();
    const files = {
      "Navroʻz #1 100%?.JPG": sideways,
      "Screen shots/2024/чек.jpg": sideways,
      "corrupt.png": "not a picture",
      "empty.jpg": "",
      "notes.txt": "private",
      ".hidden/unseen.jpg": sideways
    };
    for (const [name, content] of Object.entries(files)) {
      const file = path.join(scratch, "my pictures", name);
      await mkdir(path.dirname(file), { recursive: true });
      await writeFile(file, content);
    }
    await symlink("notes.txt", path.join(scratch, "my pictures/link.jpg"));

    const APP_PORT = await freePort();
    const run = runDev(t, { APP_PORT, PHOTOS_DIR: "my pictures" });
    const get = (address) =>
      fetch(new URL(address, `http://127.0.0.1:${APP_PORT}`)).catch(() => null);
    const hasEnded = run.ended.then(() => true);
    while (!run.output || !(await get("/"))?.ok)
      assert.ok(!(await Promise.race([hasEnded, delay(200)])), run.output);

    assert.match(await (await get("/trash")).text(), /<script src="\/index\.bundle/);
    const { serverUrl, library } = await (await get("/dev/settings")).json();
    assert.ok((await get(`${serverUrl}/health`)).ok);
    const taken = Date.parse("2019-03-21T05:30:00Z");
    assert.deepEqual(
      library.photos
        .map((photo) =>
          ["name", "width", "height", "createdAt", "size", "isScreenshot"].map((key) => photo[key])
        )
        .sort(),
      [
        ["Navroʻz #1 100%?.JPG", 30, 40, taken, sideways.length, false],
        ["corrupt.png", null, null, null, 13, false],
        ["empty.jpg", null, null, null, 0, false],
        ["чек.jpg", 30, 40, taken, sideways.length, true]
      ]
    );
    for (const { uri, size } of library.photos)
      assert.equal((await (await get(uri)).arrayBuffer()).byteLength, size);
    assert.equal((await get("/dev/pictures/notes.txt")).status, 404);

    run.pressCtrlC();
    await run.ended;
    assert.deepEqual([await get("/"), await get(`${serverUrl}/health`)], [null, null]);
  }
);

import assert from "node:assert/strict";
import { test } from "node:test";
import { PENDING } from "../../../constants/categories.js";
import { MINUTE } from "../../../constants/time.js";
import launchGallery, { leaveAndReturn } from "../../support/launchGallery.js";
import withVault, { look, PIN, PROFILES } from "./withVault.js";

const SECRET = {
  name: "Screenshot_diagnosis.png",
  text: "Confidential letter about the quince orchard",
  createdAt: Date.parse("2019-03-21T10:11:12Z"),
  isScreenshot: true
};

/** The traces that can be found in any stored value, file, cache or name of one. */
function tracesOn(phone, pictures) {
  const leavesOf = (tree) =>
    tree.constructor === Object
      ? Object.entries(tree).flat().flatMap(leavesOf)
      : [Buffer.from(tree)];
  const stored = Buffer.concat(leavesOf(phone.dump()));
  const pieces = pictures.map((bytes) => Buffer.from(bytes.subarray(30, 54)));
  const encoded = pieces.flatMap((piece) => [
    piece,
    piece.toString("base64"),
    piece.toString("hex")
  ]);
  const words = ["diagnosis", "quince", String(SECRET.createdAt)];
  return [...words, ...encoded].filter((trace) => stored.includes(trace));
}

for (const profile of PROFILES) {
  test(`after a move and a viewing nothing stored holds the bytes, name, text or date, on ${profile}`, async () => {
    const { phone, vault, ids, originals } = await withVault({ profile, photos: [SECRET] });
    const [{ bytes }] = originals;
    assert.equal(tracesOn(phone, [bytes]).length, 4);

    await vault.moveIn(ids);
    const [{ uri }] = await look(phone, vault.thumbnail, vault.items.value);
    await look(phone, vault.picture, vault.items.value);
    phone.faults.failNext("photos.add");
    await vault.exportItems(vault.items.value);
    assert.deepEqual(tracesOn(phone, [bytes, Buffer.from(uri.split(",")[1], "base64")]), []);
  });
}

test("a move also erases what was read from a duplicate that has since been deleted", async () => {
  const { phone, vault, library, assetIds } = await withVault({ photos: [SECRET, SECRET] });
  await leaveAndReturn(phone, () => phone.photos.remove(assetIds[0]));
  await vault.moveIn(library.photos().slice());
  assert.deepEqual(tracesOn(phone, []), []);
});

test("a move leaves a duplicate that is still on the phone as it was", async () => {
  const { phone, vault, screenshots, ids } = await withVault({ photos: [SECRET, SECRET] });
  await screenshots.chooseCategory(ids, "quotes");
  await vault.moveIn([ids[0]]);
  await phone.settle();
  assert.deepEqual(screenshots.inCategory("quotes").slice(), [ids[1]]);
});

test("a move erases the photo from every account on the phone, and nothing else of theirs", async () => {
  const { phone, gallery, server, account, ids } = await withVault({ photos: [SECRET, {}] });
  async function signInAs(contact) {
    await account.signOut();
    server.contact = contact;
    await account.signIn.start();
    await phone.settle();
    return gallery.collection.value;
  }
  const [first, second] = [server.contact, "+998901234567"];
  const other = await signInAs(second);
  const albumId = await other.albums.create("Spring", other.library.photos().slice());

  await (await signInAs(first)).vault.moveIn([ids[1]]);
  assert.deepEqual(tracesOn(phone, []), []);
  assert.equal((await signInAs(second)).albums.photos(albumId).length, 1);
});

test("F16: a queued screenshot in the vault is not found, counted or sent, locked or not", async () => {
  const { phone, server, vault, lock, screenshots, ids } = await withVault({ photos: [SECRET] });
  await screenshots.search.load();
  const sightings = () => [
    screenshots.search.find("quince").ids.length,
    screenshots.inCategory(PENDING).length,
    screenshots.sorting.status.value.queuedCount
  ];
  assert.deepEqual(sightings(), [1, 1, 1]);
  await vault.moveIn(ids);
  await screenshots.sorting.prefs.update({ isEnabled: true });

  for (const turn of [lock.lock, () => lock.unlock(PIN)]) {
    await turn();
    await phone.clock.advance(MINUTE);
    assert.deepEqual([sightings(), server.sortRequests], [[0, 0, 0], []]);
  }
});

test("F16: a move cut off after the deletion ends before a background run on a locked phone", async () => {
  const { phone, server, vault, screenshots, ids, originals } = await withVault({
    photos: [SECRET]
  });
  phone.setNetwork({ online: false });
  await phone.settle();
  await screenshots.sorting.prefs.update({ isEnabled: true });
  phone.prompts.answer("removal", () => !phone.faults.killAfterWrites(1));
  vault.moveIn(ids);
  await phone.settle();
  assert.deepEqual([phone.isAlive, phone.photos.all()], [false, []]);

  phone.setLocked(true);
  phone.setNetwork({ online: true });
  await launchGallery(phone, { inBackground: true });
  assert.ok(await phone.runBackgroundTask());
  assert.deepEqual([server.sortRequests, tracesOn(phone, [originals[0].bytes])], [[], []]);
});

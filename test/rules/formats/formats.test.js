import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { test } from "node:test";
import { DAY } from "../../../constants/time.js";
import createSimulatedPhone from "../../../dev/standIns/simulatedPhone.js";
import { KEPT } from "../../../gallery/cleanup/review.js";
import launchGallery, {
  idOf,
  leaveAndReturn,
  namesOf,
  serverOf
} from "../../support/launchGallery.js";

const at = (path) => new URL(path, import.meta.url);
const FIXTURES = readdirSync(at(".")).filter((name) => name.endsWith(".json"));

/** Today's app on a phone that holds just what the fixture does. Its readers and server are down. */
async function thaw(fixture) {
  const frozen = JSON.parse(readFileSync(at(fixture)), (key, value) =>
    value?.base64 ? new Uint8Array(Buffer.from(value.base64, "base64")) : value
  );
  const phone = createSimulatedPhone({ now: frozen.now });
  // First, so that the phone gives out none of the fixture's asset ids again.
  phone.photos.addMany(Array(50).fill({})).forEach(phone.photos.remove);
  for (const photo of frozen.photos) phone.photos.reuseId(photo.assetId, photo);
  for (const [name, rows] of Object.entries(frozen.storage)) {
    for (const [key, row] of Object.entries(rows)) phone.storage.setRow(name, key, row);
  }
  for (const part of ["files", "keychain"]) {
    for (const [key, value] of Object.entries(frozen[part])) phone[part].set(key, value);
  }
  const { biometrics, notifications } = phone.launch();
  for (const [key, secret] of Object.entries(frozen.biometrics)) await biometrics.save(key, secret);
  for (const notification of frozen.notifications) await notifications.schedule(notification);
  phone.notifications.setAllowed(true);

  ["quickReader.read", "thoroughReader.read"].forEach(phone.faults.hold);
  serverOf(phone).failWith("unreachable");
  const app = await launchGallery(phone, { signIn: false });
  const names = (ids) => namesOf(app.library, ids);
  return { ...app, phone, frozen, names, id: (name) => idOf(app.library, name) };
}

for (const fixture of FIXTURES) {
  test(`${fixture}: the account, settings, library, texts and marks open whole`, async () => {
    const app = await thaw(fixture);
    const { phone, server, gallery, account, library, screenshots, trash, names, id } = app;
    const { contact } = account.session.value;
    assert.deepEqual([contact, gallery.language.value], ["owner@example.com", "uz"]);
    assert.deepEqual([account.deletion.status.value, gallery.problem.value], ["sending", null]);
    assert.equal(await account.withToken((token) => token), app.frozen.keychain.session);

    const shots = ["saved.jpg", "plov.png", "chosen.png", "queued.png"];
    assert.deepEqual(names(), ["kept.jpg", "exported.jpg", ...shots]);
    assert.equal(library.sizes.get(id("kept.jpg")), "The picture kept.jpg".length);
    assert.equal(app.cleanup.review.stateOf(id("kept.jpg")), KEPT);

    const chips = ["other", "recipes", "documents", "pending"].map(screenshots.inCategory);
    assert.deepEqual(chips.flatMap(names), shots);
    assert.deepEqual(screenshots.sorting.prefs.value, { isEnabled: true, wifiOnly: true });
    assert.deepEqual(
      [screenshots.sorting.status.value.isBackingOff, server.sortRequests],
      [true, []]
    );
    assert.match(await screenshots.readText(id("plov.png")), /плов с говядиной/);
    await screenshots.search.load();
    assert.deepEqual(names(screenshots.search.find("plov").ids), ["plov.png"]);

    assert.deepEqual(trash.list().map(trash.daysLeft), [20]);
    phone.prompts.answer("removal", false);
    const assetIds = phone.photos.all().map((photo) => photo.assetId);
    await leaveAndReturn(phone, () => phone.photos.setOutOfSight(assetIds, false));
    assert.deepEqual(trash.list().map(trash.daysLeft), [20, 0]);
    assert.ok(app.albums.holds(id("away.jpg")));

    await account.signOut();
    server.failWith(null);
    await account.signIn.start();
    assert.equal(gallery.collection.value.ownerKey, app.ownerKey);
  });

  test(`${fixture}: albums and capsules open whole`, async () => {
    const { phone, frozen, albums, capsules, names, id } = await thaw(fixture);
    const album = albums.get(albums.ids()[0]);
    assert.deepEqual([album.name, album.coverId], ["Navroʻz 🌷", id("kept.jpg")]);
    assert.deepEqual(names(albums.photos(album.id)), ["exported.jpg", "kept.jpg"]);
    assert.equal(albums.caption(album.id, id("kept.jpg")), "Бувим");

    const [[opened], [sealed]] = ["opened", "sealed"].map(capsules.inState);
    assert.deepEqual(
      [await capsules.readNote(opened), capsules.photoIdsOf(opened).length],
      ["Salom!", 4]
    );
    assert.deepEqual(phone.notifications.pending(), frozen.notifications);
    phone.clock.set(frozen.now + 365 * DAY);
    phone.notifications.tap(frozen.notifications[0].id);
    assert.equal(await capsules.readNote(capsules.tappedId.value), "Через год");
    assert.deepEqual(names(capsules.photoIdsOf(sealed)), ["kept.jpg"]);
  });

  test(`${fixture}: the vault opens in each way, and its photos return to their places`, async () => {
    const { phone, frozen, library, screenshots, albums, vault, id } = await thaw(fixture);
    const { lock } = vault;
    await assert.rejects(lock.unlock("1111"), { code: "wrong_pin", details: { count: 3 } });
    for (const open of [
      () => lock.unlock(frozen.pin),
      lock.unlockByBiometrics,
      () => lock.resetPin(frozen.recoveryCode, "7777")
    ]) {
      lock.lock();
      await open();
      assert.equal(lock.phase.value, "unlocked");
    }

    await vault.exportItems(vault.items.value);
    for (const name of ["secret.png", "moving.jpg"]) {
      const { assetId, takenAt } = library.photo(id(name));
      assert.equal(String(Buffer.from(phone.photos.get(assetId).bytes)), `The picture ${name}`);
      assert.equal(new Date(takenAt).getFullYear(), 2019);
    }
    assert.ok(albums.holds(id("secret.png")));
    assert.equal(screenshots.infoOf(id("secret.png")).category, "documents");
  });
}

test("every table, record and document is in the reference and in a fixture", () => {
  const read = (path) => readFileSync(at(path), "utf8");
  const source = readdirSync(at("../../../gallery"), { recursive: true })
    .filter((path) => path.endsWith(".js"))
    .map((path) => read(`../../../gallery/${path}`));
  const declared = [...source.join().matchAll(/store\.(?:table|record|documents)\("(\w+)"/g)];
  const [reference, frozen] = [read("../../../docs/stored-formats.md"), FIXTURES.map(read).join()];
  assert.ok(declared.length > 0);
  for (const [, name] of declared) {
    assert.ok(reference.includes(`| \`${name}\``) && frozen.includes(`"${name}/`), name);
  }
});

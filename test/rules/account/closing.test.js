import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY } from "../../../constants/time.js";
import createSimulatedPhone from "../../../dev/standIns/simulatedPhone.js";
import launchGallery, { leaveAndReturn } from "../../support/launchGallery.js";
import withVault, { photosOf, PIN } from "../vault/withVault.js";

const SCREENSHOT = { isScreenshot: true, text: "A simple recipe for bread with butter and honey" };
const calledOn = (phone) => Object.keys(phone.calls).filter((name) => phone.calls[name]);

for (const leave of ["signOut", "deleteAccount"]) {
  test(`after ${leave} no work on the photos goes on, whatever was under way`, async () => {
    const phone = createSimulatedPhone();
    phone.photos.addMany(Array(600).fill(SCREENSHOT));
    phone.faults.hold("thoroughReader.read");
    const app = await launchGallery(phone);
    await app.capsules.seal({ photoIds: [0], delay: "week" });
    await phone.settle();

    ["storage.getMany", "photos.size", "photos.list"].forEach(phone.faults.hold);
    await app.screenshots.sorting.prefs.update({ isEnabled: true });
    app.screenshots.search.load();
    app.cleanup.refresh();
    app.library.refresh();
    await app.account[leave]();
    await phone.settle();

    const stored = phone.dump().storage;
    phone.calls.reset();
    phone.faults.clear();
    phone.photos.add(SCREENSHOT);
    await phone.clock.advance(40 * DAY);
    const mayEnd = ["photos.size"];
    assert.deepEqual(
      calledOn(phone).filter((name) => !mayEnd.includes(name) && phone.calls[name] > 1),
      []
    );
    assert.deepEqual([phone.dump().storage, app.gallery.problem.value], [stored, null]);
  });
}

test("a signed-out visit to the vault reads no screenshots", async () => {
  const { phone, account, ownerKey } = await withVault({ moved: true });
  await account.signOut();
  await leaveAndReturn(phone, () => phone.photos.add(SCREENSHOT));
  await account.visit(ownerKey);
  await phone.settle();
  assert.deepEqual([phone.calls["quickReader.read"], phone.calls["thoroughReader.read"]], [0, 0]);
});

test("F3: a PIN typed while a load is failing does not keep the app from trying again", async () => {
  const { phone } = await withVault({ photos: photosOf(400) });
  const { gallery, vault } = await launchGallery(phone, { settle: false });
  phone.faults.failNext("storage.getMany");
  vault.lock.unlock(PIN).catch(() => {});
  await phone.settle();
  assert.equal(gallery.status.value.phase, "failed");

  gallery.reopen();
  await phone.settle();
  assert.deepEqual([gallery.status.value.phase, phone.screenGuard.isProtected], ["open", false]);
});

import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { DAY, HOUR, SECOND } from "../../../constants/time.js";
import createSimulatedPhone, { PROFILES } from "../../../dev/standIns/simulatedPhone.js";
import launchGallery, { leaveAndReturn, namesOf } from "../../support/launchGallery.js";

function phoneWith(count, options) {
  const phone = createSimulatedPhone(options);
  const assetIds = phone.photos.addMany(
    Array.from({ length: count }, (_, n) => ({
      name: `IMG_${n}.jpg`,
      createdAt: phone.clock.now() - (n + 1) * HOUR
    }))
  );
  return { phone, assetIds };
}

test("F1: the newest of 60,000 photos show after one page, and changes save meanwhile", async () => {
  const { phone } = phoneWith(60_000);
  const { library } = await launchGallery(phone, { settle: false });
  await new Promise((resolve) => {
    library.scanStatus.subscribe(({ phase }) => phase === "scanning" && resolve());
  });
  phone.faults.hold("photos.list");

  assert.deepEqual(namesOf(library, library.photos().slice(0, 2)), ["IMG_0.jpg", "IMG_1.jpg"]);
  assert.ok(library.photos().length < 1000);
  await library.treatAsScreenshots([library.photos().at(0)], true);
  assert.deepEqual(namesOf(library, library.screenshots()), ["IMG_0.jpg"]);
});

test("a later launch fills the first screen from a few rows, before the rest are read", async () => {
  const { phone } = phoneWith(5000);
  await launchGallery(phone);
  await leaveAndReturn(phone, () => phone.photos.add({ name: "newest.jpg" }));
  phone.calls.reset();

  const { library } = await launchGallery(phone, { settle: false });
  assert.deepEqual(namesOf(library, library.photos().slice(0, 2)), ["newest.jpg", "IMG_0.jpg"]);
  assert.ok(library.photos().length < 300);
  await phone.settle();
  assert.equal(library.photos().length, 5001);
  assert.equal(phone.calls.bytesWritten, 0);
});

test("a return with nothing changed writes nothing, lists one page and keeps the timeline", async () => {
  const { phone } = phoneWith(3000);
  const { library } = await launchGallery(phone);
  const before = library.photos();
  phone.calls.reset();
  await leaveAndReturn(phone);
  assert.equal(library.photos(), before);
  assert.deepEqual([phone.calls["photos.list"], phone.calls.bytesWritten], [1, 0]);
});

test("F2: after one new screenshot, only it is read and sorted", async () => {
  const { phone } = phoneWith(3000);
  phone.photos.add({ isScreenshot: true, text: "An old recipe for a good bread" });
  const { library, screenshots, server } = await launchGallery(phone);
  await screenshots.sorting.prefs.update({ isEnabled: true });
  await phone.settle();
  const olderMonths = library.photos().months.slice(1);
  phone.calls.reset();

  const text = "The film that everyone is talking about";
  await leaveAndReturn(phone, () => phone.photos.add({ isScreenshot: true, text }));

  const calls = ["photos.list", "quickReader.read", "thoroughReader.read"];
  calls.forEach((call) => assert.equal(phone.calls[call], 1, call));
  assert.deepEqual(server.sortRequests.slice(1), [[{ id: "1", text }]]);
  olderMonths.forEach((month, at) => assert.equal(library.photos().months[at + 1], month));
});

test("F6: photos picked under limited access show without an event or a restart", async () => {
  const { phone, assetIds } = phoneWith(8);
  phone.photos.setAccess("limited", assetIds.slice(0, 3));
  const { library } = await launchGallery(phone);
  assert.deepEqual([library.access.value, library.photos().length], ["limited", 3]);

  phone.photos.setAnnouncing(false);
  phone.prompts.answer("pickMore", assetIds.slice(0, 5));
  await library.pickMore();
  await phone.settle();
  assert.equal(library.photos().length, 5);
});

test("F7: a listing that fails midway, or loses its permission, hides no photo", async () => {
  const { phone } = phoneWith(1200);
  await launchGallery(phone);

  phone.faults.failNext("photos.list", { after: 2 });
  const failed = (await launchGallery(phone)).library;
  assert.deepEqual([failed.scanStatus.value.phase, failed.photos().length], ["failed", 1200]);

  const release = phone.faults.hold("photos.list");
  const denied = (await launchGallery(phone)).library;
  phone.photos.setAccess("denied");
  release();
  await phone.settle();
  assert.deepEqual([denied.access.value, denied.photos().length], ["denied", 1200]);
});

test("a photo skipped by a shifting page is not taken for missing", async () => {
  const { phone, assetIds } = phoneWith(1200);
  await launchGallery(phone);
  phone.photos.setAnnouncing(false);
  const { library } = await launchGallery(phone, { settle: false });
  library.scanStatus.subscribe(({ listed }) => listed === 500 && phone.photos.remove(assetIds[0]));
  await phone.settle();
  assert.ok(namesOf(library).includes("IMG_500.jpg"));

  await leaveAndReturn(phone);
  assert.equal(library.photos().length, 1199);
});

for (const profile of PROFILES) {
  test(`the library follows any run of outside changes, in order, on ${profile}`, async () => {
    const kinds = ["add", "remove", "redate", "rename", "reuse", "hide", "show", "reindex"];
    const change = fc.record({ kind: fc.constantFrom(...kinds), n: fc.nat(400) });
    const noticed = fc.constantFrom("byEvent", "onReturn", "onLaunch");
    const round = fc.record({ changes: fc.array(change, { maxLength: 4 }), noticed });

    const property = fc.asyncProperty(fc.array(round, { maxLength: 6 }), async (rounds) => {
      const { phone } = phoneWith(6, { profile });
      let { library } = await launchGallery(phone);
      let made = 0;
      for (const { changes, noticed } of rounds) {
        for (const { kind, n } of changes) {
          const all = phone.photos.all();
          const { assetId } = all[n % all.length] ?? { assetId: phone.photos.add() };
          const fresh = {
            name: `new\t${++made}.jpg`,
            createdAt: phone.clock.now() - n * DAY - made
          };
          const acts = {
            add: () => phone.photos.add(fresh),
            remove: () => phone.photos.remove(assetId),
            redate: () => phone.photos.edit(assetId, { createdAt: fresh.createdAt }),
            rename: () => phone.photos.edit(assetId, { name: fresh.name }),
            reuse: () => phone.photos.reuseId(assetId, fresh),
            hide: () => phone.photos.setOutOfSight([assetId], true),
            show: () => phone.photos.setOutOfSight([assetId], false),
            reindex: () => phone.photos.reindex()
          };
          acts[kind]();
        }
        if (noticed === "onLaunch") ({ library } = await launchGallery(phone));
        else if (noticed === "onReturn") await leaveAndReturn(phone);
        else phone.photos.remove(phone.photos.add());
        await phone.clock.advance(SECOND);

        const inSight = phone.photos.all().filter((photo) => !photo.outOfSight);
        const expected = inSight.toSorted((a, b) => b.createdAt - a.createdAt);
        assert.deepEqual(
          namesOf(library),
          expected.map((photo) => photo.name)
        );
      }
    });
    await fc.assert(property, { seed: 2, numRuns: 40 });
  });
}

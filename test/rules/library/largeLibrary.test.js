import assert from "node:assert/strict";
import { test } from "node:test";
import { MAX_TEXT_LENGTH } from "../../../constants/limits.js";
import { HOUR } from "../../../constants/time.js";
import createSimulatedPhone from "../../../dev/standIns/simulatedPhone.js";
import launchGallery from "../../support/launchGallery.js";

test("F3: 50,000 records and 5,000 long Cyrillic texts fit small rows and outlive a restart", async () => {
  const phone = createSimulatedPhone({ profile: "android" });
  phone.setReaderModel(false);
  const textOf = (n) => `заказ ${n} `.padEnd(MAX_TEXT_LENGTH, "достопримечательность ").trim();
  phone.photos.addMany(
    Array.from({ length: 50_000 }, (_, n) => ({
      createdAt: phone.clock.now() - n * HOUR,
      ...(n % 10 === 0 && { isScreenshot: true, text: textOf(n) })
    }))
  );
  (await launchGallery(phone)).screenshots.reading.readAll();
  await phone.settle();

  const { library, screenshots } = await launchGallery(phone);
  assert.deepEqual([library.photos().length, library.screenshots().length], [50_000, 5000]);
  assert.equal(await screenshots.readText(library.screenshots().at(4999)), textOf(49_990));
  await screenshots.search.load();
  assert.equal(screenshots.search.find("заказ").ids.length, 5000);
  const rows = Object.values(phone.dump().storage).flatMap(Object.values);
  assert.ok(rows.every((row) => Buffer.byteLength(row) < 64 * 1024));
});

test("F3: a failed read is reported and overwrites nothing, whichever read it is", async () => {
  const phone = createSimulatedPhone();
  phone.photos.addMany(Array.from({ length: 1500 }, () => ({})));
  await launchGallery(phone);
  phone.calls.reset();
  await launchGallery(phone);
  const reads = phone.calls["storage.getMany"];
  const stored = phone.dump().storage;

  for (let after = 0; after < reads; after++) {
    phone.faults.failNext("storage.getMany", { after });
    const { gallery } = await launchGallery(phone);
    assert.equal(gallery.status.value.error.code, "storage_unreadable");
    assert.deepEqual(phone.dump().storage, stored);

    await gallery.reopen();
    await phone.settle();
    assert.equal(gallery.status.value.phase, "open");
    assert.equal(gallery.collection.value.library.photos().length, 1500);
  }
});

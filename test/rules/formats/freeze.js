// Uses every feature on a small phone, and writes all that is then stored to a new file:
//   node test/rules/formats/freeze.js test/rules/formats/format-2.json
import { writeFileSync } from "node:fs";
import { DAY } from "../../../constants/time.js";
import createSimulatedPhone from "../../../dev/standIns/simulatedPhone.js";
import { KEPT } from "../../../gallery/cleanup/review.js";
import SandiqError from "../../../utils/SandiqError.js";
import launchGallery, { idOf, leaveAndReturn, serverOf } from "../../support/launchGallery.js";
import { PIN } from "../vault/withVault.js";

const TEXTS = {
  "plov.png": "Рецепт: плов с говядиной и морковью",
  "chosen.png": "Tickets for the evening train to Samarkand",
  "queued.png": "The film that everyone is talking about",
  "secret.png": "Confidential letter about the quince orchard"
};
const NAMES = ["kept", "trashed", "vanished", "away", "exported", "moving", "saved"]
  .map((name) => `${name}.jpg`)
  .concat(Object.keys(TEXTS));

const phone = createSimulatedPhone({ now: "2026-06-15T09:00:00Z" });
const server = serverOf(phone);
const add = (name) =>
  phone.photos.add({
    name,
    bytes: new TextEncoder().encode(`The picture ${name}`),
    createdAt: Date.UTC(2019, 2, 25 - NAMES.indexOf(name)),
    isScreenshot: name in TEXTS,
    text: TEXTS[name] ?? ""
  });
const assetIdOf = (name) => phone.photos.all().find((photo) => photo.name === name).assetId;
const unreachable = ["deleteAccount"];
server.beforeReply = (call) => {
  if (unreachable.includes(call)) throw new SandiqError("unreachable");
};

server.contact = "former@example.com";
await (await launchGallery(phone)).account.deleteAccount();
await phone.settle();

server.contact = "owner@example.com";
NAMES.filter((name) => name !== "queued.png").forEach(add);
const { gallery, library, screenshots, trash, cleanup, albums, capsules, vault } =
  await launchGallery(phone);
const ids = (...names) => names.map((name) => idOf(library, name));

await gallery.prefs.update({ language: "uz" });
await screenshots.sorting.prefs.update({ isEnabled: true, wifiOnly: true });
await screenshots.chooseCategory(ids("chosen.png", "secret.png"), "documents");
await library.treatAsScreenshots(ids("saved.jpg"), true);
await library.sizes.measure(library.photos().slice());
await cleanup.review.judge({ id: ids("kept.jpg")[0], verdict: KEPT });

const treasured = ids("secret.png", "exported.jpg", "away.jpg", "kept.jpg");
const albumId = await albums.create("Navroʻz 🌷", treasured);
await albums.setCover(albumId, ...ids("kept.jpg"));
await albums.setCaption(albumId, ...ids("kept.jpg"), "Бувим");
const firstCapsule = await capsules.seal({ photoIds: treasured, note: "Salom!", delay: "week" });
await capsules.seal({ photoIds: ids("kept.jpg"), note: "Через год", delay: "year" });

await trash.add(ids("vanished.jpg"));
await leaveAndReturn(phone, () => {
  phone.photos.setOutOfSight(["vanished.jpg", "away.jpg"].map(assetIdOf));
  return phone.clock.advance(31 * DAY);
});
await capsules.open(firstCapsule);
await trash.add(ids("trashed.jpg"));
await phone.clock.advance(10 * DAY);

await vault.lock.setPin(PIN);
await vault.lock.turnBiometricsOn(PIN);
const recoveryCode = await vault.lock.offerRecoveryCode();
await vault.lock.keepRecoveryCode();
await vault.moveIn(ids("exported.jpg"));
await vault.exportItems(vault.items.value);
await vault.moveIn(ids("secret.png"));
await vault.lock.checkPin("0000").catch(() => {});

unreachable.push("sort");
await leaveAndReturn(phone, () => add("queued.png"));

// The app dies as the system deletes the original.
phone.prompts.answer("removal", () => !phone.faults.killAfterWrites(1));
vault.moveIn(ids("moving.jpg"));
await phone.settle();

const { caches, ...stored } = phone.dump();
const frozen = {
  now: phone.clock.now(),
  pin: PIN,
  recoveryCode,
  photos: phone.photos.all().map(({ serial, firstId, ...photo }) => photo),
  notifications: phone.notifications.pending(),
  ...stored
};
const withBytes = (key, value) =>
  value instanceof Uint8Array ? { base64: Buffer.from(value).toString("base64") } : value;
writeFileSync(process.argv[2], `${JSON.stringify(frozen, withBytes, 2)}\n`, { flag: "wx" });

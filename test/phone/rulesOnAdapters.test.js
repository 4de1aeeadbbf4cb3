// The rules are tested on stand-ins. Those that can cost a photo also run here, on the adapters.
import { afterEach, beforeEach, expect, test } from "@jest/globals";
import launchGallery, { idOf, namesOf } from "../support/launchGallery.js";
import { cachedCopies, day, jpeg } from "./contract/helpers.js";
import createFakePhone from "./native/fakePhone.js";

const PHOTOS = [
  { name: "Navruz.jpg", createdAt: day(3), bytes: jpeg("sumalak") },
  { name: "to'y [1].jpg", createdAt: day(2), bytes: jpeg("ends in zeros\0\0") },
  { name: "Samarqand.jpg", createdAt: day(1), bytes: jpeg("Registon"), unmeasured: true }
];
const NAMES = PHOTOS.map((photo) => photo.name);

let phone;
let assetIds;
let app;

beforeEach(async () => {
  phone = createFakePhone({ profile: process.env.EXPO_OS });
  assetIds = phone.photos.addMany(PHOTOS);
  app = await launchGallery(phone);
  await app.library.refresh();
});

afterEach(() => app.close());

test("F14: a photo goes to the vault and returns with its bytes, name and date", async () => {
  const { library, vault } = app;
  const id = idOf(library, NAMES[1]);
  await vault.lock.setPin("2580");
  phone.prompts.answer("removal", false);
  expect(await vault.moveIn([id])).toMatchObject({ moved: 0, error: { code: "declined" } });
  expect(await vault.moveIn([id])).toMatchObject({ moved: 1 });
  expect(assetIds.map(phone.photos.has)).toEqual([true, false, true]);
  expect(cachedCopies(phone)).toEqual([]);

  expect(await vault.exportItems(vault.items.value)).toMatchObject({ exported: 1, stayed: 0 });
  await library.refresh();
  expect(namesOf(library)).toEqual(NAMES);
  expect(phone.photos.get(library.photo(id).assetId).bytes).toEqual(PHOTOS[1].bytes);
});

test("the trash deletes just its photo, also one listed without dimensions", async () => {
  const { library, trash } = app;
  const id = idOf(library, NAMES[2]);
  await trash.add([id]);
  expect(assetIds.map(phone.photos.has)).toEqual([true, true, true]);
  await trash.deleteNow([id]);
  expect(assetIds.map(phone.photos.has)).toEqual([true, true, false]);
  expect(trash.list()).toHaveLength(0);
});

import { DAY } from "../../../constants/time.js";
import createSimulatedPhone from "../../../dev/standIns/simulatedPhone.js";
import launchGallery, { serverOf } from "../../support/launchGallery.js";
import { PIN } from "../vault/withVault.js";

const SMALLEST = 100;
const TOPICS = ["A fine recipe with", "Фильм про", "The price of a"];

// Letters, since digits are masked before sending, and far enough apart to be no typing slip.
const wordFor = (serial) =>
  `zz${String(SMALLEST + serial).replace(/\d/g, (digit) => `${"bdfglmnprt"[digit]}a`.repeat(2))}`;

/**
 * The whole app on a phone, beside what its owner has asked for. A photo is known by its size, which
 * no other shares and which outlives a new id, an edit and a stay in the vault.
 */
export default async function createWorld(profile) {
  const phone = createSimulatedPhone({ profile });
  const server = serverOf(phone);
  const firstDay = phone.clock.now();
  const photos = [];
  const ofSize = (size) => photos[size - SMALLEST];
  const ofAsset = (asset) => asset && ofSize(asset.size ?? asset.bytes.length);

  /** Photos come in bursts of two, and every other one is a screenshot. */
  function takePhoto() {
    const serial = photos.length;
    const word = wordFor(serial);
    const isScreenshot = serial % 2 === 0;
    const size = SMALLEST + serial;
    photos.push({ word, size });
    phone.photos.add({
      name: `${isScreenshot ? "Screenshot" : "IMG"}_${word}.png`,
      size,
      createdAt: firstDay - Math.floor(serial / 2) * 20 * DAY,
      width: 800,
      height: 600,
      isScreenshot,
      text: `${TOPICS[serial % TOPICS.length]} ${word}`
    });
  }

  function consentTo(asked) {
    if (world.agrees) asked.forEach((photo) => (photo.mayBeGone ||= photo.isTrashed));
    return world.agrees;
  }

  phone.prompts.handle(({ kind, assetIds }) => {
    if (kind !== "removal") return world.agrees;
    const asked = assetIds.map(phone.photos.get).map(ofAsset).filter(Boolean);
    return consentTo(asked);
  });

  async function launch(options) {
    world.gallery = (await launchGallery(phone, { ...options, settle: false })).gallery;
    world.gallery.problem.subscribe((problem) => problem && world.failures.push(problem));
    world.gallery.collection.subscribe((opened) =>
      opened?.trash.question.subscribe((question) => question?.answer(consentTo(photos)))
    );
  }

  const world = {
    phone,
    server,
    photos,
    ofSize,
    ofAsset,
    takePhoto,
    launch,
    agrees: true,
    failures: [],
    app: () => world.gallery.collection.value,

    /** What the phone now keeps under the asset id of a library or trash id. */
    ofId(id) {
      const { library } = world.app();
      return ofAsset(phone.photos.get((library.photo(id) ?? library.trashedPhoto(id)).assetId));
    }
  };

  while (photos.length < 10) takePhoto();
  await launch();
  await world.app().vault.lock.setPin(PIN);
  world.albumId = await world.app().albums.create("Family");
  await phone.settle();
  return world;
}

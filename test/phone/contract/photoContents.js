import { expect } from "@jest/globals";
import { FIRST_PAGE, cachedCopies, jpeg, rejectsWith } from "./helpers.js";

export default function photoContents(promise, habits) {
  promise("a photo has its bytes, size and address", async ({ photos }, phone) => {
    const id = phone.photos.add({ bytes: jpeg("plov") });
    expect(await photos.readBytes(id)).toEqual(jpeg("plov"));
    expect(await photos.size(id)).toBe(8);
    expect(photos.uri(phone.photos.add())).toMatch(/^(ph|content):\/\//);
  });

  promise("an empty, unreadable or deleted photo has none", async ({ photos }, phone) => {
    const ids = phone.photos.addMany([{}, { bytes: new Uint8Array() }, { unreadable: true }]);
    phone.photos.remove(ids[0]);
    for (const id of ids) {
      expect(await photos.size(id)).toBeNull();
      await rejectsWith("photo_unreadable", photos.readBytes(id));
      await rejectsWith("photo_unreadable", photos.thumbnail(id, 100));
    }
    expect(cachedCopies(phone)).toEqual([]);
  });

  promise("only iOS has cloud photos and Live Photos", async ({ photos }, phone) => {
    const [special, plain] = phone.photos.addMany([{ inCloud: true, live: true }, {}]);
    expect(await photos.isInCloud(special)).toBe(habits.hasCloudAndLivePhotos);
    expect(await photos.isLive(special)).toBe(habits.hasCloudAndLivePhotos);
    expect(await photos.isInCloud(plain)).toBe(false);
    expect(await photos.isLive(plain)).toBe(false);
  });

  if (habits.hasCloudAndLivePhotos) {
    promise("only reading a cloud photo downloads it", async ({ photos }, phone) => {
      const id = phone.photos.add({ inCloud: true, bytes: jpeg("far") });
      await Promise.all([photos.list(FIRST_PAGE), photos.lookup([id]), photos.isLive(id)]);
      expect(await photos.size(id)).toBeNull();
      phone.setNetwork({ online: false });
      await rejectsWith("photo_unreadable", photos.readBytes(id));
      expect(phone.photos.downloads).toEqual([]);
      phone.setNetwork({ online: true });
      expect(await photos.readBytes(id)).toEqual(jpeg("far"));
      expect(phone.photos.downloads).toEqual([id]);
    });
  }

  promise("clearing caches drops every plain copy", async ({ photos, share }, phone) => {
    const assetId = phone.photos.add();
    expect([...(await photos.thumbnail(assetId, 320)).subarray(0, 2)]).toEqual([0xff, 0xd8]);
    await share.photos([{ assetId, name: "a.jpg" }]);
    expect(cachedCopies(phone)).not.toEqual([]);
    await photos.clearCaches();
    expect(cachedCopies(phone)).toEqual([]);
  });

  promise("the quick reader joins lines and leaves no copy", async ({ quickReader }, phone) => {
    const [recipe, blank] = phone.photos.addMany([{ text: "Plov\n500 g rice" }, { text: "" }]);
    expect(await quickReader.read(recipe)).toBe("Plov\n500 g rice");
    expect(await quickReader.read(blank)).toBe("");
    phone.setReaderModel(false);
    await rejectsWith("reader_unavailable", quickReader.read(recipe));
    expect(cachedCopies(phone)).toEqual([]);
  });

  promise("F23: one sheet carries all the photos, namesakes too", async ({ share }, phone) => {
    const ids = phone.photos.addMany(Array.from({ length: 12 }, () => ({})));
    await share.photos([]);
    await share.photos(ids.map((assetId) => ({ assetId, name: "image.jpg" })));
    expect(phone.share.sheets).toMatchObject([ids.map(() => ({ name: "image.jpg" }))]);
  });

  promise("an unreadable photo stops a share before the sheet", async ({ share }, phone) => {
    const ids = phone.photos.addMany([{}, { unreadable: true }]);
    const items = ids.map((assetId) => ({ assetId, name: null }));
    await rejectsWith("photo_unreadable", share.photos(items));
    expect(phone.share.sheets).toEqual([]);
    expect(cachedCopies(phone)).toEqual([]);
  });
}

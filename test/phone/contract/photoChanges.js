import { expect } from "@jest/globals";
import { cachedCopies, jpeg, promptKinds, rejectsWith } from "./helpers.js";

const ODD_NAMES = ["IMG_1.JPG", "Снимок экрана (2).jpg", "to'y [100%] #1?.jpeg", "gʻoya|a^b~.jpg"];

export default function photoChanges(promise, habits) {
  promise("an added photo keeps its name and bytes", async ({ photos }, phone) => {
    for (const [index, name] of ODD_NAMES.entries()) {
      const asset = await photos.add({ name, bytes: jpeg(index) });
      expect(asset.name).toBe(name);
      expect(asset.createdAt !== null).toBe(habits.datesAddedPhotos);
      expect(await photos.lookup([asset.assetId])).toEqual([asset]);
      expect(await photos.readBytes(asset.assetId)).toEqual(jpeg(index));
    }
    expect(cachedCopies(phone)).toEqual([]);
  });

  promise("adding fails on a full disk, and without access", async ({ photos }, phone) => {
    const photo = { name: "a.jpg", bytes: jpeg("plov") };
    phone.faults.setFreeBytes(3);
    await rejectsWith("disk_full", photos.add(photo));
    expect(await photos.count()).toBe(0);
    phone.faults.setFreeBytes(1e9);
    phone.photos.setAccess("denied");
    await rejectsWith("save_failed", photos.add(photo));
    expect(cachedCopies(phone)).toEqual([]);
  });

  promise("one request removes just the photos named", async ({ photos }, phone) => {
    const ids = phone.photos.addMany([{}, {}, {}]);
    await photos.remove([]);
    await photos.remove([ids[0], ids[2]]);
    expect(ids.map(phone.photos.has)).toEqual([false, true, false]);
    expect(photos.confirmsRemoval).toBe(habits.confirmsRemoval);
    expect(promptKinds(phone)).toEqual(habits.confirmsRemoval ? ["removal"] : []);
  });

  promise("a failed removal rejects only where the system asks", async ({ photos }, phone) => {
    const id = phone.photos.add({ undeletable: true });
    if (habits.confirmsRemoval) {
      await rejectsWith("remove_failed", photos.remove([id]));
      phone.prompts.answer("removal", false);
      await rejectsWith("declined", photos.remove([id]));
    } else await photos.remove([id]);
    expect(phone.photos.has(id)).toBe(true);
  });

  promise("a stale id is skipped, or fails the whole request", async ({ photos }, phone) => {
    const [stale, fresh] = phone.photos.addMany([{}, {}]);
    phone.photos.remove(stale);
    const removal = photos.remove([stale, fresh]);
    await (habits.staleIdFailsRemoval ? rejectsWith("remove_failed", removal) : removal);
    expect(phone.photos.has(fresh)).toBe(habits.staleIdFailsRemoval);
  });

  promise("a request takes as many ids as the limit says", async ({ photos }, phone) => {
    const ids = phone.photos.addMany(Array.from({ length: 2001 }, () => ({})));
    const allowed = ids.slice(0, photos.removalLimit);
    if (allowed.length < ids.length) await rejectsWith("remove_failed", photos.remove(ids));
    await photos.remove(allowed);
    expect(await photos.count()).toBe(ids.length - allowed.length);
  });
}

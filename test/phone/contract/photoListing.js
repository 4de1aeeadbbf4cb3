import { expect } from "@jest/globals";
import { FIRST_PAGE, day, heardDuring, promptKinds } from "./helpers.js";

const idsOf = (assets) => assets.map((asset) => asset?.assetId ?? null);

export default function photoListing(promise, habits) {
  promise("photo access is asked for once, and only on request", async ({ photos }, phone) => {
    phone.photos.setAccess("undetermined");
    expect(await photos.access()).toBe("undetermined");
    phone.prompts.answer("photoAccess", false);
    expect(await photos.requestAccess()).toBe("denied");
    expect(await photos.access()).toBe("denied");

    phone.photos.setAccess("undetermined");
    expect(await photos.requestAccess()).toBe("all");
    expect(await photos.requestAccess()).toBe("all");
    await photos.pickMore();
    expect(promptKinds(phone)).toEqual(["photoAccess", "photoAccess"]);
  });

  promise("without access nothing is seen, and no prompt shows", async ({ photos }, phone) => {
    const id = phone.photos.add({ isScreenshot: true });
    for (const level of ["undetermined", "denied"]) {
      phone.photos.setAccess(level);
      expect(await photos.count()).toBe(0);
      expect(await photos.list(FIRST_PAGE)).toEqual([]);
      expect(await photos.lookup([id])).toEqual([null]);
      expect([...((await photos.screenshotIds(5)) ?? [])]).toEqual([]);
    }
    expect(promptKinds(phone)).toEqual([]);
  });

  if (habits.hasLimitedAccess) {
    promise("limited access shows the picked photos, and widens", async ({ photos }, phone) => {
      const [first, second] = phone.photos.addMany([{}, {}, {}]);
      phone.photos.setAccess("limited", [first]);
      expect(await photos.access()).toBe("limited");
      expect(idsOf(await photos.lookup([first, second]))).toEqual([first, null]);
      phone.prompts.answer("pickMore", [second]);
      await photos.pickMore();
      expect(await photos.count()).toBe(2);
    });
  }

  promise("pages list the latest first, by either date", async ({ photos }, phone) => {
    const [edited, newest, undated, middle] = phone.photos.addMany([
      { createdAt: day(1), modifiedAt: day(9) },
      { createdAt: day(5), modifiedAt: day(5) },
      { createdAt: null, modifiedAt: day(7) },
      { createdAt: day(3), modifiedAt: day(3) }
    ]);
    const page = async (by, offset, limit) => idsOf(await photos.list({ by, offset, limit }));
    expect(await photos.count()).toBe(4);
    expect(await page("createdAt", 0, 9)).toEqual([newest, middle, edited, undated]);
    expect(await page("modifiedAt", 0, 9)).toEqual([edited, undated, newest, middle]);
    expect(await page("createdAt", 1, 2)).toEqual([middle, edited]);
    expect(await page("createdAt", 4, 2)).toEqual([]);
    phone.photos.remove(newest);
    expect(await page("createdAt", 1, 2)).toEqual([edited, undated]);
  });

  promise("a listing and a lookup agree, with null for the unknown", async ({ photos }, phone) => {
    const known = { name: "a.jpg", width: 30, height: 20, createdAt: day(2), modifiedAt: day(3) };
    const unknown = { name: null, width: null, height: null, createdAt: null, modifiedAt: null };
    const ids = phone.photos.addMany([known, { ...unknown, createdAt: 0 }, {}]);
    phone.photos.remove(ids[2]);
    const assets = [
      { assetId: ids[0], ...known },
      { assetId: ids[1], ...unknown }
    ];
    expect(await photos.list(FIRST_PAGE)).toEqual(assets);
    expect(await photos.lookup(ids)).toEqual([...assets, null]);
  });

  promise("a lookup can know dimensions that a listing lacks", async ({ photos }, phone) => {
    const id = phone.photos.add({ width: 30, height: 20, unmeasured: true });
    expect(await photos.list(FIRST_PAGE)).toMatchObject([{ width: null, height: null }]);
    expect(await photos.lookup([id])).toMatchObject([{ width: 30, height: 20 }]);
  });

  promise("screenshots are flagged where the system has a flag", async ({ photos }, phone) => {
    const [newer, , older] = phone.photos.addMany([
      { isScreenshot: true, createdAt: day(1), modifiedAt: day(8) },
      { createdAt: day(9) },
      { isScreenshot: true, createdAt: day(2) }
    ]);
    const flagged = (ids) => (habits.flagsScreenshots ? new Set(ids) : null);
    expect(await photos.screenshotIds(1)).toEqual(flagged([newer]));
    expect(await photos.screenshotIds(Infinity)).toEqual(flagged([newer, older]));
  });

  promise("a new photo is announced", async ({ photos }, phone) => {
    expect(await heardDuring(phone, photos, () => phone.photos.add())).toHaveLength(1);
  });
}

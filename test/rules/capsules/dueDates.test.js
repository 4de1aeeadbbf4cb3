import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { DAY, HOUR } from "../../../constants/time.js";
import { dueAtFor } from "../../../gallery/capsules/dueDate.js";
import launchGallery from "../../support/launchGallery.js";
import withPhotos from "./withPhotos.js";

function assertDueDates(zone, cases) {
  process.env.TZ = zone;
  for (const [sealed, delay, due] of cases) {
    assert.deepEqual(new Date(dueAtFor(Date.parse(sealed), delay)), new Date(due), sealed);
  }
}

test("a day that the next month lacks becomes its last, by the local calendar", () => {
  assertDueDates("Asia/Tashkent", [
    ["2026-01-31T10:30", "month", "2026-02-28T10:30"],
    ["2026-03-31T23:59", "month", "2026-04-30T23:59"],
    ["2026-02-28T10:30", "month", "2026-03-28T10:30"],
    ["2026-12-31T10:30", "month", "2027-01-31T10:30"],
    ["2026-12-28T10:30", "week", "2027-01-04T10:30"],
    // Still February in UTC.
    ["2026-03-01T00:30", "month", "2026-04-01T00:30"]
  ]);
});

test("29 February is reached, counted and left as a calendar does", () => {
  assertDueDates("Asia/Tashkent", [
    ["2028-02-29T10:30", "year", "2029-02-28T10:30"],
    ["2028-02-29T10:30", "month", "2028-03-29T10:30"],
    ["2028-01-31T10:30", "month", "2028-02-29T10:30"],
    ["2028-02-22T10:30", "week", "2028-02-29T10:30"],
    ["2027-03-01T10:30", "year", "2028-03-01T10:30"]
  ]);
});

test("across daylight saving a capsule keeps its time of day", () => {
  assertDueDates("Europe/Berlin", [
    ["2026-03-25T23:30+01:00", "week", "2026-04-01T23:30+02:00"],
    ["2026-10-20T00:30+02:00", "week", "2026-10-27T00:30+01:00"],
    ["2026-03-15T12:00+01:00", "month", "2026-04-15T12:00+02:00"],
    // That night has no 02:30.
    ["2026-03-22T02:30+01:00", "week", "2026-03-29T03:30+02:00"]
  ]);
});

test("a month or a year on is the same day of the right month, or that month's last", () => {
  const monthOf = (date) => 12 * date.getFullYear() + date.getMonth();
  const moments = fc.integer({ min: Date.parse("2020-01-01"), max: Date.parse("2040-01-01") });
  const delays = fc.constantFrom(["month", 1], ["year", 12]);

  for (const zone of ["Asia/Tashkent", "America/New_York", "Australia/Lord_Howe"]) {
    process.env.TZ = zone;
    const landsRight = fc.property(moments, delays, (moment, [delay, months]) => {
      const [sealed, due] = [new Date(moment), new Date(dueAtFor(moment, delay))];
      const lastDay = new Date(due.getFullYear(), due.getMonth() + 1, 0).getDate();
      assert.equal(monthOf(due) - monthOf(sealed), months);
      assert.equal(due.getDate(), Math.min(sealed.getDate(), lastDay));
    });
    fc.assert(landsRight, { seed: 5, numRuns: 300 });
  }
});

test("a change of time zone moves neither the due moment nor its notification", async () => {
  process.env.TZ = "Asia/Tashkent";
  const { phone, seal } = await withPhotos();
  const dueAt = phone.clock.now() + 7 * DAY;
  const id = await seal();

  process.env.TZ = "Pacific/Auckland";
  const { capsules } = await launchGallery(phone);
  assert.equal(phone.notifications.pending()[0].at, dueAt);
  await phone.clock.advance(7 * DAY - HOUR);
  assert.equal(capsules.get(id).state, "sealed");
  await phone.clock.advance(HOUR);
  assert.equal(capsules.get(id).state, "due");
});

import { expect } from "@jest/globals";
import { DAY } from "../../../constants/time.js";
import { heardDuring, promptKinds } from "./helpers.js";

export default function theRest(promise, habits) {
  promise("the phone describes itself", ({ phone }) => {
    expect(phone).toEqual({
      os: habits.os,
      appVersion: "1.0.0",
      languages: ["en"],
      screen: { width: expect.any(Number), height: expect.any(Number) }
    });
  });

  promise("the network is told and announced", async ({ network }, phone) => {
    expect(await network.state()).toEqual({ online: true, wifi: true });
    const heard = await heardDuring(phone, network, () => {
      phone.setNetwork({ online: true, wifi: false });
      phone.setNetwork({ online: false, wifi: true });
    });
    expect(heard).toEqual([
      { online: true, wifi: false },
      { online: false, wifi: false }
    ]);
  });

  promise("the app's state is told and announced", async ({ appState }, phone) => {
    const states = ["inactive", "background"];
    expect(appState.current()).toBe("active");
    const leave = () => states.forEach((state) => phone.setAppState(state));
    expect(await heardDuring(phone, appState, leave)).toEqual(states);
    expect(appState.current()).toBe("background");
  });

  promise("the background task runs once scheduled", async ({ backgroundTask }, phone) => {
    let runs = 0;
    backgroundTask.define(async () => runs++);
    await phone.runBackgroundTask();
    expect(runs).toBe(0);
    await backgroundTask.schedule();
    await backgroundTask.schedule();
    await phone.runBackgroundTask();
    expect(runs).toBe(1);
  });

  for (const answer of [true, false]) {
    promise(`notifications are asked for once: ${answer}`, async ({ notifications }, phone) => {
      expect(await notifications.allowed()).toBe(false);
      phone.prompts.answer("notifications", answer);
      expect(await notifications.request()).toBe(answer);
      expect(await notifications.request()).toBe(answer);
      expect(await notifications.allowed()).toBe(answer);
      expect(promptKinds(phone)).toEqual(["notifications"]);
    });
  }

  promise("notifications are replaced and cancelled by id", async (services, phone) => {
    const { clock, notifications } = services;
    const due = { id: "a", at: clock.now() + 7 * DAY, title: "Title", body: "Body" };
    const schedule = (change) => notifications.schedule({ ...due, channelName: "Due", ...change });
    await schedule({ title: "Old title" });
    await schedule({ id: "b" });
    await schedule();
    expect((await notifications.pendingIds()).sort()).toEqual(["a", "b"]);
    await notifications.cancel("b");
    expect(phone.notifications.pending()).toMatchObject([due]);
    await notifications.cancelAll();
    expect(await notifications.pendingIds()).toEqual([]);
    await schedule({ at: clock.now() - DAY });
    expect(notifications.limit).toBeLessThan(habits.pendingNotifications);
  });

  promise("F21: each tap is heard once, also the one that launched", async (services, phone) => {
    const nothing = () => {};
    const heard = (act) => heardDuring(phone, services.notifications, act, nothing);
    phone.notifications.tap("launching");
    expect(await heard(nothing)).toEqual(["launching"]);
    expect(await heard(() => phone.notifications.tap("later"))).toEqual(["later"]);
    expect(await heard(nothing)).toEqual([]);
  });

  promise("F17: the screen guard never drops out of sight", async ({ screenGuard }, phone) => {
    await Promise.all([screenGuard.protect(), screenGuard.protect(), screenGuard.release()]);
    expect(phone.screenGuard.isProtected).toBe(false);
    await screenGuard.protect();
    phone.setAppState("background");
    await screenGuard.release();
    expect(phone.screenGuard.isProtected).toBe(true);
    phone.setAppState("active");
    await phone.settle();
    expect(phone.screenGuard.isProtected).toBe(false);
  });

  promise("small requests reach the phone", async (services, phone) => {
    const { clipboard, haptics, keepAwake, links } = services;
    const kinds = ["select", "impact", "success", "error"];
    for (const kind of kinds) await haptics[kind]();
    await keepAwake.hold("move");
    await keepAwake.hold("reading");
    await keepAwake.release("move");
    await clipboard.copy("Toshkent");
    await links.open("tel:+998901234567");
    await links.openSettings();
    expect(phone.haptics.played).toEqual(kinds);
    expect([...phone.keepAwake.tags]).toEqual(["reading"]);
    expect(phone.clipboard.text).toBe("Toshkent");
    expect(phone.links).toEqual({ opened: ["tel:+998901234567"], settingsOpened: 1 });
  });
}

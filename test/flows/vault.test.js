import assert from "node:assert/strict";
import { test } from "node:test";
import becomes from "./support/becomes.js";
import openApp from "./support/openApp.js";

const PIN = "2580";
const NEW_PIN = "13791379";
const PHOTOS = [
  { name: "garden.jpg", createdAt: "2026-05-02T07:00:00Z" },
  { name: "wedding.jpg", createdAt: "2024-09-14T07:00:00Z" },
  {
    name: "letter.png",
    createdAt: "2019-03-21T07:00:00Z",
    isScreenshot: true,
    text: "Quince orchard"
  }
];

/** Runs in the page: a vault with the two newest photos. Returns its recovery code. */
async function fillVault({ library, vault }, { pin, biometrics }) {
  await vault.lock.setPin(pin);
  await vault.moveIn(library.photos().slice(0, 2));
  if (biometrics) await vault.lock.turnBiometricsOn(pin);
  return vault.lock.offerRecoveryCode();
}

async function openVault(t, { biometrics, ...options }) {
  const arg = { pin: PIN, biometrics };
  const app = await openApp(t, {
    photos: PHOTOS,
    path: "/vault",
    prepare: fillVault,
    arg,
    ...options
  });
  const { page } = app;

  return {
    ...app,
    hasCells: (count) =>
      becomes(() => page.getByRole("button", { name: /^(Photo|Screenshot),/ }).count(), count),
    decrypted: page.locator("img[src^='data:image']")
  };
}

test("acceptance check 9: a photo moved to the vault shows only there, and only once it is opened", async (t) => {
  const app = await openVault(t, { online: false, path: "/", prepare: undefined });
  const { page, phone, hasCells, decrypted, tap, sees, openTab, enterPin } = app;
  const letter = /^Screenshot, 21 March 2019/;

  await t.test(
    "the first move sets the PIN, offers a code, and says where the vault lives",
    async () => {
      await tap("Select");
      await page.getByRole("checkbox", { name: letter }).click();
      await tap("Move to vault");
      await enterPin(PIN);
      await enterPin("2581");
      await sees("The two did not match");
      await app.assertAccessible();
      await enterPin(PIN);
      await enterPin(PIN);
      await tap("Turn on");
      assert.match(await page.getByTestId("recovery-code").textContent(), /^(\d{4} ?){8}$/);
      await tap("I have written it down");
      await sees("The vault lives only on this phone");
      await tap("Move");
      await sees("Recently Deleted");
      await tap("OK");
    }
  );

  for (const online of [false, true]) {
    await phone(({ setNetwork }, state) => setNetwork(state), { online });
    await openTab("Library");
    await hasCells(2);
    await openTab("Screenshots");
    await sees("No screenshots yet.");
  }

  await t.test(
    "F17: leaving covers the open photo, and the lock comes first on return",
    async () => {
      await openTab("Vault");
      await tap(letter);
      await page.getByRole("img", { name: letter }).waitFor();
      await app.assertAccessible();
      assert.ok(await phone(({ screenGuard }) => screenGuard.isProtected));
      await phone(({ setAppState }) => setAppState("inactive"));
      await page.getByTestId("vault-cover").waitFor();

      await phone(({ setAppState, prompts }) => {
        prompts.shown.length = 0;
        prompts.answer("biometrics", false);
        setAppState("background");
        setAppState("active");
      });
      await sees("Enter your PIN");
      await phone(({ settle }) => settle());
      assert.equal(await decrypted.count(), 0);
      assert.equal(await phone(({ prompts }) => prompts.shown.length), 1);
      await tap("Open with your face");
      await hasCells(1);

      await phone(({ clock }) => clock.advance(120_000));
      await enterPin(PIN);
    }
  );

  assert.ok(!app.requests.some(({ path }) => path === "/sort"), "its text was sent");

  await t.test("F14: exported, it is back in the Library at its date", async () => {
    await tap(letter, "Export back to library", "Export");
    await sees("The vault is empty");
    await openTab("Library");
    await app.button(letter).waitFor();
  });
});

test("acceptance check 10: five wrong PINs lock entry for 60 seconds", async (t) => {
  const app = await openVault(t, {
    online: false,
    profile: "android",
    biometrics: true,
    beforeLaunch: (phone) => phone.biometrics.enrolAnother()
  });
  const { page, phone, hasCells, button, tap, sees, enterPin } = app;

  for (const left of ["4 tries", "3 tries", "2 tries", "1 try"]) {
    await enterPin("0000");
    await sees(`Wrong PIN. ${left} left.`);
  }
  await enterPin("0000");
  await sees(/Try again in (1:00|0:[45]\d)/);
  assert.ok(await button("1").isDisabled());

  await app.restart({ path: "/vault", beforeLaunch: ({ clock }) => clock.set("2030-01-01") });
  await phone(({ setNetwork }) => setNetwork({ online: true }));
  await sees("Too many wrong PINs");
  await phone(({ clock }) => clock.advance(60_000));

  await t.test(
    "F18: the screen says why only the PIN works, and offers the finger again",
    async () => {
      await sees("fingerprints on this phone have changed");
      await enterPin(PIN);
      await tap("Turn on");
      await becomes(() => phone(({ dump }) => Object.keys(dump().biometrics).length), 1);
      await tap("Lock the vault", "Open with your fingerprint");
      await hasCells(2);
    }
  );

  await t.test(
    "a declined prompt cancels a move, and an accepted one shows its progress",
    async () => {
      await phone(({ prompts }) =>
        prompts.answer("removal", false, new Promise((resolve) => (window.accept = resolve)))
      );
      await tap("Add");
      await page.getByRole("checkbox", { name: /^Screenshot/ }).click();
      await tap("Move to vault");
      await sees("The move was cancelled");
      await tap("Move to vault");
      await page.getByRole("progressbar", { name: "The copies are checked" }).waitFor();
      await page.evaluate(() => window.accept(true));
      await hasCells(3);
    }
  );
});

test("a vault is opened signed out by its recovery code, and by its PIN", async (t) => {
  const app = await openVault(t, { path: "/settings" });
  const { page, phone, hasCells, tap, sees, enterPin } = app;

  await tap("Change PIN");
  for (const [title, pin] of [
    ["current PIN", PIN],
    ["Choose a new", NEW_PIN],
    ["once more", NEW_PIN]
  ]) {
    await sees(title);
    await enterPin(pin);
  }
  await sees("Your new PIN is set");
  await tap("Sign out");
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();
  await tap("Open the vault");
  await enterPin(NEW_PIN);
  await hasCells(2);

  await t.test(
    "F15: with the keychain emptied it says so, and the code opens the photos",
    async () => {
      await app.restart({
        beforeLaunch({ keychain, files }) {
          keychain.drop();
          files.paths().forEach((path) => path.includes("/00000001-") && files.damage(path));
        }
      });
      await tap("Open the vault");
      await sees("The PIN cannot be checked");
      await tap("Restore access");
      await page.getByRole("textbox").fill(app.prepared.slice(2));
      await tap("Continue");
      await sees("You have entered 30.");
      await page.getByRole("textbox").fill(app.prepared);
      await tap("Continue");
      await enterPin(PIN);
      await enterPin(PIN);
      await hasCells(1);
    }
  );

  await tap("Damaged");
  await sees("This file is damaged");
  await tap("Delete forever", "Delete");
  await sees("1 photo deleted");

  await phone(({ clock }) => clock.advance(120_000));
  await tap("Forgot PIN?", "I do not have the code");
  assert.ok(await app.button("Erase the vault").isDisabled());
  await page.getByRole("textbox").fill("delete");
  await tap("Erase the vault", "Done");
  await app.button("Sign in").waitFor();
  assert.deepEqual(await phone(({ files }) => files.paths()), []);
});

test("deleting the account counts the vault's photos, and exports them first after the PIN", async (t) => {
  const { page, phone, tap, sees, enterPin } = await openVault(t, {
    path: "/settings/delete-account"
  });
  await sees("2 photos in the vault will be lost for good.");
  await tap("Export first");
  await enterPin(PIN);
  await tap("Export everything");
  await sees("Delete my account");
  assert.equal(await page.getByText("will be lost").count(), 0);
  assert.equal(await phone(({ photos }) => photos.all().length), PHOTOS.length);
});

import assert from "node:assert/strict";
import { createServer } from "node:http";
import { after, test } from "node:test";
import axe from "axe-core";
import { launchChromium } from "../../dev/chromium.js";
import { beginSignIn } from "../../dev/server/signInClient.js";
import { TEXTS } from "../../server/locales/index.js";
import { onLoopback } from "./support/gateways.js";
import { otherThan, serverForTests } from "./support/testServer.js";

// Like the app in a browser, whose popup reports its address to the window that opened it.
const app = createServer((request, response) => {
  response.setHeader("Content-Type", "text/html");
  response.end("<script>opener?.postMessage(location.href)</script>");
});
const appOrigin = `http://127.0.0.1:${await onLoopback(app)}`;
const browser = await launchChromium();
const context = await browser.newContext({ viewport: { width: 320, height: 568 } });
after(() => Promise.all([browser.close(), app.close()]));

const server = serverForTests({ appOrigins: [appOrigin] });

async function enter(page, name, text) {
  await page.fill(`input[name=${name}]`, text);
  await Promise.all([page.waitForEvent("load"), page.keyboard.press("Enter")]);
}

async function follow(page, words) {
  await Promise.all([page.waitForEvent("load"), page.getByText(words, { exact: true }).click()]);
}

async function openPage(options) {
  const page = await context.newPage();
  await page.goto(beginSignIn(server.url, options).url);
  return page;
}

async function assertUsable(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate("axe.run({ resultTypes: ['violations'] })");
  assert.deepEqual(
    violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
    []
  );
  assert.equal(await page.evaluate("document.documentElement.scrollWidth"), 320);
  const heights = await page
    .locator("a, button, input")
    .evaluateAll((targets) => targets.map((target) => target.offsetHeight));
  assert.ok(Math.min(...heights) >= 44);
}

test("in a popup, the page signs in and reports to its opener, calling no one else", async () => {
  const seen = { origins: new Set(), faults: [] };
  context.on("request", (request) => seen.origins.add(new URL(request.url()).origin));
  context.on("console", (message) => seen.faults.push(message.text()));
  const attempt = beginSignIn(server.url, { redirect_uri: `${appOrigin}/signed-in` });
  const opener = await context.newPage();
  await opener.goto(appOrigin);
  const opened = context.waitForEvent("page");
  const reported = opener.evaluate(
    `open("${attempt.url}"); new Promise((resolve) => (onmessage = ({ data }) => resolve(data)))`
  );
  const popup = await opened;
  await popup.waitForLoadState();

  await enter(popup, "contact", "90 123 45 67");
  const fonts = await popup.evaluate(
    "document.fonts.ready.then((all) => [...all].filter((font) => font.status === 'loaded').map((font) => font.family))"
  );
  assert.match(String(fonts), /Inter.*Caveat/);
  assert.equal(await popup.getAttribute("input:focus", "autocomplete"), "one-time-code");
  await enter(popup, "code", server.inbox.messages.at(-1).code);

  const { searchParams } = new URL(await reported);
  assert.equal(searchParams.get("state"), attempt.state);
  assert.ok((await attempt.exchange(searchParams.get("code"))).access_token);
  assert.deepEqual(seen, { origins: new Set([appOrigin, server.url]), faults: [] });
});

test("a double tap sends the code once, and the browser follows it to the app's scheme", async () => {
  const page = await openPage();
  await enter(page, "contact", "double@example.com");
  await page.fill("input[name=code]", server.inbox.messages.at(-1).code);
  const redirected = page.waitForRequest(/^sandiq:\/\/signed-in\?code=/);
  const wereStopped = await page.locator("input[name=code]").evaluate(({ form }) => {
    const stopped = [];
    form.addEventListener("submit", (event) => stopped.push(event.defaultPrevented));
    form.requestSubmit();
    form.requestSubmit();
    return stopped;
  });
  assert.deepEqual(wereStopped, [false, true]);
  await redirected;
});

test("the way, the contact and the language can be changed, and a new code asked for", async () => {
  const page = await openPage();
  await follow(page, "Email");
  assert.equal(await page.getAttribute("input", "inputmode"), "email");
  await enter(page, "contact", "tipo@example.com");
  await follow(page, "Change address");
  assert.equal(await page.inputValue("input"), "tipo@example.com");
  await enter(page, "contact", "typo@example.com");

  await follow(page, "Send a new code");
  assert.equal(await page.getByRole("status").innerText(), TEXTS.en.code.recent);
  await server.letPass("1 minute");
  await follow(page, "Русский");
  await follow(page, "Прислать новый код");
  assert.equal(await page.getByRole("status").innerText(), TEXTS.ru.code.resent);
  const sent = server.inbox.messages.filter(({ to }) => to === "typo@example.com");
  assert.deepEqual(
    sent.map(({ text }) => text.slice(0, 4)),
    ["Your", "Код "]
  );
});

test("each page passes axe and fits 320 wide, with thumb-sized targets", async () => {
  const page = await openPage({ ui_locales: "ru" });
  await assertUsable(page);
  await enter(page, "contact", "a.very.long.address.that.has.to.wrap@mail.example.com");
  await follow(page, "Oʻzbekcha");
  await enter(page, "code", otherThan(server.inbox.messages.at(-1).code));
  assert.match(await page.getByRole("alert").innerText(), /Yana 4 ta urinish/);
  await assertUsable(page);
  await assertUsable(await openPage({ client_id: "other" }));
});

test("the page offers only the channels that are set up", async () => {
  for (const [absent, label, contact, error] of [
    ["sms", "Email address", "90 123 45 67", "phone_not_offered"],
    ["mail", "Phone number", "ali@example.com", "mail_not_offered"]
  ]) {
    await server.restart({ [absent]: undefined });
    const { attempt, reply } = await server.askForCode(contact);
    assert.equal(reply.error, error);
    const { page } = await attempt.open();
    assert.ok(page.includes(`>${label}</label>`) && !page.includes('class="tabs"'));
  }
});

test("the three languages have the same texts", () => {
  const shapeOf = (texts) =>
    JSON.stringify(texts, (key, value) => (typeof value === "object" ? value : typeof value));
  assert.equal(shapeOf(TEXTS.uz), shapeOf(TEXTS.en));
  assert.equal(shapeOf(TEXTS.ru), shapeOf(TEXTS.en));
});

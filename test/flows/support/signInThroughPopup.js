import handsOn from "./handsOn.js";

async function enter(popup, name, value) {
  const field = popup.locator(`input[name=${name}]`);
  await field.fill(value);
  // The last form closes the popup, which would fail a key press still in flight.
  await field.evaluate(({ form }) => void setTimeout(() => form.requestSubmit()));
}

/** From the sign-in screen: presses the button and fills in the server's page. */
export default async function signInThroughPopup(page, server, { contact, button = "Sign in" }) {
  const screen = (await page.locator("#phone iframe").count())
    ? page.frameLocator("#phone iframe")
    : page;
  const [popup] = await Promise.all([page.waitForEvent("popup"), handsOn(screen).tap(button)]);
  await enter(popup, "contact", contact);
  await popup.locator("input[name=code]").waitFor();
  await Promise.all([
    popup.waitForEvent("close"),
    enter(popup, "code", server.inbox.messages.at(-1).code)
  ]);
}

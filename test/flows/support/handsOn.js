/** Finds and presses what a page, a frame or a dialog shows. A name is matched whole. */
export default function handsOn(scope) {
  const find = (role, name) => scope.getByRole(role, { name, exact: true });
  const button = (name) => find("button", name);
  const text = (words, options) => scope.getByText(words, options).filter({ visible: true });

  /** Presses each button in turn. Of two with one name, the later lies on top, as in a dialog. */
  async function tap(...names) {
    for (const name of names) await button(name).last().click();
  }

  return {
    find,
    button,
    text,
    tap,
    heading: (name) => find("heading", name),
    sees: (words) => text(words).first().waitFor(),
    seesExactly: (words) => text(words, { exact: true }).waitFor(),
    openTab: (name) => find("tab", name).click(),
    enterPin: (pin) => tap(...pin, "Confirm the PIN")
  };
}

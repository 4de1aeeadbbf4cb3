import element from "../site/panel/element.js";

/**
 * Draws over the app as the system would. `answers` maps each button's label to what it resolves
 * with, and Escape gives false.
 */
export default function showDialog({ look = "alert", title, message = "", content = [], answers }) {
  const buttons = Object.keys(answers).map((label) => element("button", { value: label }, label));
  const dialog = element(
    "dialog",
    {
      className: `system ${look}`,
      role: look === "alert" ? "alertdialog" : "dialog",
      ariaLabel: title,
      lang: "en",
      tabIndex: -1
    },
    element("h2", {}, title),
    element("p", {}, message),
    element("form", { method: "dialog" }, ...content, ...buttons)
  );
  document.body.append(dialog);
  dialog.showModal();
  dialog.focus();
  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(answers[dialog.returnValue] ?? false);
    };
  });
}

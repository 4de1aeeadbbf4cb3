// A second tap would cancel the first request's redirect and find its code already used.
const PATIENCE = 12_000;

for (const form of document.forms) {
  const setBusy = (isBusy) => form.setAttribute("aria-busy", isBusy);
  form.addEventListener("submit", (event) => {
    if (form.getAttribute("aria-busy") === "true") return event.preventDefault();
    setBusy(true);
    setTimeout(() => setBusy(false), PATIENCE);
  });
  window.addEventListener("pageshow", (event) => event.persisted && setBusy(false));
}

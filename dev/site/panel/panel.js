import channel from "./channel.js";
import element from "./element.js";
import { showNotifications, timeOfDay, watchInbox } from "./lists.js";

const MINUTE = 60_000;
const SKIPS = {
  "+1 min": 1,
  "+1 hour": 60,
  "+1 day": 1440,
  "+1 week": 7 * 1440,
  "+31 days": 31 * 1440,
  "+1 year": 366 * 1440
};

const CHOICES = {
  network: ["Network", { wifi: "Wi-Fi", mobile: "Mobile data", offline: "Offline" }],
  access: [
    "Photo access",
    { all: "Full", limited: "Limited", denied: "Denied", undetermined: "Not asked" }
  ],
  biometrics: ["Biometrics", { face: "Face", fingerprint: "Fingerprint", "": "None" }],
  language: ["Language", { en: "English", uz: "Oʻzbekcha", ru: "Русский" }],
  profile: [
    "Profile, each with data of its own",
    { ios: "iOS", android: "Android 11+", oldAndroid: "Android 10" }
  ]
};

const find = (selector) => document.querySelector(selector);
const send = (command, value) => channel.postMessage({ command, value });
let clockOffset = 0;

function drawChoice([name, [legend, options]]) {
  const segment = ([value, label]) =>
    element("label", {}, label, element("input", { type: "radio", name, value }));
  return element(
    "fieldset",
    {},
    element("legend", {}, legend),
    element("div", { className: "segments" }, ...Object.entries(options).map(segment))
  );
}

function showClock() {
  const now = new Date(Date.now() + clockOffset);
  const field = find("input[name=date]");
  find("#time").textContent = timeOfDay(now);
  if (field === document.activeElement) return;
  field.value = new Date(now - now.getTimezoneOffset() * MINUTE).toISOString().slice(0, 16);
}

function showState(state) {
  for (const radio of document.querySelectorAll("[type=radio]"))
    radio.checked = state.choices[radio.name] === radio.value;
  find("[value=limited]").disabled = !state.hasLimitedAccess;
  find("#signal").textContent = CHOICES.network[1][state.choices.network];
  clockOffset = state.clockOffset;
  showClock();
  showNotifications(state);
}

channel.onmessage = ({ data: { state, note, isSwitchedOn } }) => {
  if (isSwitchedOn) send("greet");
  if (state) showState(state);
  if (note) find("#note").textContent = note;
};

document.addEventListener("click", ({ target }) => {
  const { name, value, dataset } = target.closest("button") ?? {};
  if (name && (!dataset.question || confirm(dataset.question))) send(name, value);
});

document.addEventListener("change", ({ target }) => {
  if (target.type === "radio") send(target.name, target.value);
  if (target.type !== "file") return;
  send(target.name, [...target.files]);
  target.value = "";
});

// A half-typed year is a valid date too, so the date is sent only once the field is left.
const dateField = find("input[name=date]");
dateField.onkeydown = ({ key }) => void (key === "Enter" && dateField.blur());
dateField.oninput = () => {
  dateField.onblur = () => {
    dateField.onblur = null;
    if (dateField.value) send("date", dateField.value);
  };
};

find("#choices").append(...Object.entries(CHOICES).map(drawChoice));
find("#skips").append(
  ...Object.entries(SKIPS).map(([label, minutes]) =>
    element("button", { name: "skip", value: minutes * MINUTE }, label)
  )
);

if (!location.pathname.endsWith("/controls")) {
  find("#phone").hidden = false;
  find("iframe").src = `${location.origin}/${location.hash.slice(2)}`;
  history.replaceState(null, "", "/");
}

send("greet");
showClock();
setInterval(showClock, 1000);
watchInbox((await (await fetch("/dev/settings")).json()).serverUrl);

import element from "../site/panel/element.js";
import { firstPreviews, photosInWords } from "./previews.js";
import showDialog from "./showDialog.js";

function radioGroup(name, options, current, onChoose) {
  const radio = ([label, value]) =>
    element(
      "label",
      {},
      element("input", {
        type: "radio",
        name,
        checked: value === current,
        onchange: () => onChoose(value)
      }),
      label
    );
  return element(
    "fieldset",
    {},
    element("legend", {}, name),
    ...Object.entries(options).map(radio)
  );
}

/** Shows another app, with Sandiq in the background until the owner comes back. */
async function leaveFor(phone, screen) {
  phone.setAppState("background");
  await showDialog({ look: "page away", answers: { "Back to Sandiq": true }, ...screen });
  phone.setAppState("active");
}

export const otherApp = () => document.querySelector("dialog.away");

export const returnToApp = () => otherApp()?.close();

export function showHomeScreen(phone) {
  if (otherApp()) return;
  leaveFor(phone, {
    look: "page away home",
    title: "Home screen",
    message: "Sandiq is in the background."
  });
}

function showSettings(phone) {
  const { photos, notifications, habits } = phone;
  const levels = {
    None: "denied",
    ...(habits.hasLimitedAccess && { "Limited access": "limited" }),
    "Full access": "all"
  };
  leaveFor(phone, {
    title: "System settings",
    message: "What Sandiq may use",
    content: [
      radioGroup("Photos", levels, photos.access(), photos.setAccess),
      radioGroup(
        "Notifications",
        { Off: false, On: true },
        notifications.allowed(),
        notifications.setAllowed
      )
    ]
  });
}

const showShareSheet = (phone, items) =>
  showDialog({
    look: "sheet",
    title: `Share ${photosInWords(items.length)}`,
    message: "A phone lists its other apps here. Nothing is sent.",
    content: [
      firstPreviews(
        phone,
        items.map(({ assetId }) => assetId)
      )
    ],
    answers: { Close: true }
  });

const followedBy = (call, show) => async (argument) => {
  await call(argument);
  await show(argument);
};

/** Adds what the owner would see to the services that only note what they were asked. */
export function withSystemScreens(phone, services) {
  const { share, links, clipboard } = services;
  return {
    ...services,
    share: {
      photos: followedBy(share.photos, (items) => items.length && showShareSheet(phone, items))
    },
    clipboard: {
      copy: followedBy(clipboard.copy, (text) =>
        navigator.clipboard.writeText(text).catch(() => {})
      )
    },
    links: {
      openSettings: followedBy(links.openSettings, () => showSettings(phone)),
      open: followedBy(
        links.open,
        (url) => void leaveFor(phone, { title: "Another app opens", message: url })
      )
    }
  };
}

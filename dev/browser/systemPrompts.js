import element from "../site/panel/element.js";
import { firstPreviews, photosInWords, pictureGrid, preview } from "./previews.js";
import showDialog from "./showDialog.js";

const MOST_TO_PICK_FROM = 200;

async function pickPhotos(phone) {
  const offered = phone.photos
    .all()
    .filter((photo) => !photo.shared)
    .sort((a, b) => b.modifiedAt - a.modifiedAt)
    .slice(0, MOST_TO_PICK_FROM);
  const grid = pictureGrid(
    offered.map((photo) =>
      element(
        "label",
        {},
        preview(photo),
        element("input", { type: "checkbox", value: photo.assetId })
      )
    )
  );
  const isDone = await showDialog({
    look: "sheet",
    title: "Select photos",
    message: "Sandiq will see only the photos that you select.",
    content: [grid],
    answers: { Done: true, Cancel: false }
  });
  return isDone ? [...grid.querySelectorAll(":checked")].map((box) => box.value) : [];
}

const PROMPTS = {
  pickMore: pickPhotos,

  async photoAccess(phone) {
    const level = await showDialog({
      title: "Allow “Sandiq” to access your photos?",
      answers: {
        "Allow full access": "all",
        ...(phone.habits.hasLimitedAccess && { "Limit access…": "limited" }),
        "Don’t allow": "denied"
      }
    });
    return level === "limited" ? pickPhotos(phone) : level;
  },

  removal: (phone, { assetIds }) =>
    showDialog({
      title: `Allow “Sandiq” to delete ${photosInWords(assetIds.length)}?`,
      content: [firstPreviews(phone, assetIds)],
      answers: { Delete: true, "Don’t allow": false }
    }),

  biometrics: (phone, { prompt }) =>
    showDialog({
      title: phone.biometrics.kind() === "face" ? "Look at the phone" : "Touch the sensor",
      message: prompt,
      answers: { "Recognise me": true, Cancel: false }
    }),

  notifications: () =>
    showDialog({
      title: "Allow “Sandiq” to send you notifications?",
      answers: { Allow: true, "Don’t allow": false }
    })
};

/** Makes the phone ask its owner, in dialogs over the app. */
export default function drawPrompts(phone) {
  phone.prompts.handle((prompt) => PROMPTS[prompt.kind](phone, prompt));
}

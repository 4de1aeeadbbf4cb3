import looksLikeScreenshot from "../../gallery/library/looksLikeScreenshot.js";
import cameraName from "../samples/cameraName.js";
import largeLibrary from "../samples/largeLibrary.js";

const KINDS = {
  listed: ({ photos }, { firstDay }) =>
    photos.map((photo) => ({
      createdAt: firstDay,
      modifiedAt: photo.createdAt || firstDay,
      ...photo
    })),

  large: ({ photos, count, seed, monthSize }, { firstDay }) =>
    largeLibrary({ count, seed, monthSize, now: firstDay, pool: photos }),

  // Samples are dated back from the day the phone was first switched on.
  samples: ({ photos }, { firstDay }) =>
    photos.map(({ daysAgo, secondOfDay, ...photo }) => {
      const date = new Date(firstDay);
      date.setDate(date.getDate() - daysAgo);
      const createdAt = date.setHours(0, 0, secondOfDay, 0);
      return { ...photo, createdAt, name: cameraName(createdAt, photo.isScreenshot) };
    }),

  folder: ({ photos }, { habits }) =>
    photos.map(({ number, ...photo }) => {
      const isMissed =
        photo.isScreenshot &&
        !habits.flagsScreenshots &&
        !looksLikeScreenshot(photo, habits.screen);
      return {
        ...photo,
        assetId: habits.assetId(number),
        name: isMissed ? `Screenshot_${photo.name}` : photo.name
      };
    })
};

/** The photos that a phone starts with, from the site's description of its library. */
export default function basePhotosOf(library, phone) {
  return KINDS[library.kind](library, phone);
}

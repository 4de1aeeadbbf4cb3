import { clamp } from "./numbers.js";

const [NARROWEST, WIDEST] = [800, 1440];
const GREATEST_ZOOM = 2.5;
const GREATEST_WIDTH = 4096;

function toGrey({ data, width, height }) {
  const colours = new Uint32Array(data.buffer);
  const pixels = new Uint8Array(colours.length);
  for (let at = 0; at < colours.length; at++) {
    const colour = colours[at];
    pixels[at] =
      (77 * (colour & 255) + 145 * ((colour >> 8) & 255) + 34 * ((colour >> 16) & 255)) >> 8;
  }
  return { pixels, width, height };
}

/** An upright picture at about a phone's width, which gives its rows in grey, a band at a time. */
export async function decodePicture(bytes) {
  const bitmap = await createImageBitmap(new Blob([bytes]));
  const shorter = Math.min(bitmap.width, bitmap.height);
  const scale = Math.min(
    clamp(shorter, NARROWEST, WIDEST) / shorter,
    GREATEST_ZOOM,
    GREATEST_WIDTH / bitmap.width
  );
  const [width, height] = [bitmap.width, bitmap.height].map((side) => Math.ceil(side * scale));
  return {
    height,
    band(top, bottom) {
      const canvas = new OffscreenCanvas(width, bottom - top);
      const context = canvas.getContext("2d", { willReadFrequently: true });
      context.fillStyle = "white";
      context.fillRect(0, 0, width, canvas.height);
      context.imageSmoothingQuality = "high";
      context.drawImage(bitmap, 0, -top, width, height);
      return toGrey(context.getImageData(0, 0, width, canvas.height));
    },
    close: () => bitmap.close()
  };
}

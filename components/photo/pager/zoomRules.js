const CLOSE_LOOK = 2.5;
const LONG = 1.4;
const DEEPEST = 2;
// Android refuses to draw a bitmap over 100 MB, and graphics chips one with a longer side.
const MOST_PIXELS = 16e6;
const LONGEST_SIDE = 16384;

/** The size at which a picture shows whole in `frame`. One of unknown shape takes the frame. */
export function fitted(frame, { width, height }) {
  if (!width || !height) return frame;
  const scale = Math.min(frame.width / width, frame.height / height);
  return { width: width * scale, height: height * scale };
}

/** A double tap at least fills the frame. A long screenshot fills it exactly, to read as a page. */
export function zoomLevels(frame, picture) {
  const toWidth = frame.width / picture.width;
  const filling = Math.max(CLOSE_LOOK, toWidth, frame.height / picture.height);
  return { close: toWidth >= LONG ? toWidth : filling, deepest: DEEPEST * filling };
}

/** How many times larger than `picture` it may be decoded for zooming. */
export function sharpness(frame, picture, pixelRatio) {
  const [width, height] = [picture.width * pixelRatio, picture.height * pixelRatio];
  return Math.min(
    zoomLevels(frame, picture).deepest,
    Math.sqrt(MOST_PIXELS / (width * height)),
    LONGEST_SIDE / Math.max(width, height)
  );
}

const WIDEST = 1440;
const MOST_PIXELS = 30_000_000;
const DECODED_BY_EVERY_WEBVIEW = /^(\x89PNG|\xff\xd8\xff|GIF8|RIFF[^]{4}WEBP)/;

/** A photo's own bytes, or a JPEG made by the system when it is huge or, like HEIC, not for the web. */
export async function loadPicture(photos, assetId) {
  const [asset] = await photos.lookup([assetId]);
  const [width, height] = [asset?.width || WIDEST, asset?.height || 2 * WIDEST];
  const shorter = Math.min(width, height);
  if (shorter <= 2 * WIDEST && width * height <= MOST_PIXELS) {
    const bytes = await photos.readBytes(assetId);
    if (DECODED_BY_EVERY_WEBVIEW.test(String.fromCharCode(...bytes.subarray(0, 12)))) return bytes;
  }
  const scale = Math.min(1, WIDEST / shorter, Math.sqrt(MOST_PIXELS / (width * height)));
  return photos.thumbnail(assetId, Math.round(scale * Math.max(width, height)));
}

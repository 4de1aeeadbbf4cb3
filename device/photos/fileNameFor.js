import { isIOS } from "../system.js";

const FORMATS = [
  { start: /^\xff\xd8\xff/, extensions: ["jpg", "jpeg"] },
  { start: /^\x89PNG/, extensions: ["png"] },
  { start: /^GIF8/, extensions: ["gif"] },
  { start: /^RIFF[^]{4}WEBP/, extensions: ["webp"] },
  { start: /^[^]{4}ftypavi/, extensions: ["avif"] },
  { start: /^[^]{4}ftyp(he|m[is]f1)/, extensions: ["heic", "heif"] }
];

/**
 * The photo's own name, if the system will take it. Both systems want a picture's extension. iOS
 * wants the right one, and hands out an edited IMG_1.HEIC as a JPEG.
 */
export default function fileNameFor(name, bytes) {
  const ownName = name?.replace(/[/\\]/g, "_").replace(/^\.+/, "") || "photo";
  const start = String.fromCharCode(...bytes.subarray(0, 12));
  const extension = /\.(\w+)$/.exec(ownName)?.[1].toLowerCase();
  const byContent = FORMATS.find((format) => format.start.test(start));
  const byName = FORMATS.find((format) => format.extensions.includes(extension));

  if (!byContent) return extension ? ownName : `${ownName}.jpg`;
  if (byName === byContent || (byName && !isIOS)) return ownName;
  const stem = byName ? ownName.slice(0, ownName.lastIndexOf(".")) : ownName;
  return `${stem}.${byContent.extensions[0]}`;
}

// A record is one tab-separated string: as objects, 100,000 of them take three times the memory.
// The name is last, so it may hold any character.

const SCREENSHOT = 1;
const MISSING = 2;
const KEEPS_DATE = 4;

const EARLIEST = Date.UTC(1800, 0);
const LATEST = Date.UTC(2200, 0);

// Some apps write seconds for milliseconds, which gives January 1970, and some write nanoseconds.
const isBelievable = (time) => Math.abs(time) > 2 ** 31 && time > EARLIEST && time < LATEST;

function dateOf({ createdAt, modifiedAt }) {
  if (isBelievable(createdAt)) return createdAt;
  return isBelievable(modifiedAt) ? modifiedAt : null;
}

/** What tells one photo from another. `date` is the system's; a record adds `takenAt`, ours. */
export const identityOf = (asset) => ({
  assetId: asset.assetId,
  name: asset.name || null,
  width: asset.width || null,
  height: asset.height || null,
  date: dateOf(asset)
});

export function encodeRecord(photo) {
  const flags =
    (photo.isScreenshot ? SCREENSHOT : 0) |
    (photo.isMissing ? MISSING : 0) |
    (photo.keepsDate ? KEEPS_DATE : 0);
  const { takenAt, assetId, date, width, height, name } = photo;
  return [flags, takenAt, assetId, date, width, height, name].join("\t");
}

export function decodeRecord(record) {
  const fields = record.split("\t");
  return {
    isScreenshot: isScreenshotRecord(record),
    isMissing: isMissingRecord(record),
    keepsDate: (record[0] & KEEPS_DATE) > 0,
    takenAt: Number(fields[1]),
    assetId: fields[2],
    date: Number(fields[3]) || null,
    width: Number(fields[4]) || null,
    height: Number(fields[5]) || null,
    name: fields.slice(6).join("\t") || null
  };
}

export const isScreenshotRecord = (record) => (record[0] & SCREENSHOT) > 0;
export const isMissingRecord = (record) => (record[0] & MISSING) > 0;
export const takenAtOfRecord = (record) => Number(record.slice(2, record.indexOf("\t", 2)));

export function assetIdOfRecord(record) {
  const start = record.indexOf("\t", 2) + 1;
  return record.slice(start, record.indexOf("\t", start));
}

/** Recognises a photo under a new asset id. Null when too little is known of it. */
export const fingerprintOf = ({ name, width, height, date }) =>
  name && date ? [date, width, height, name].join("\t") : null;

export const fingerprintOfRecord = (record) =>
  record.slice(record.indexOf("\t", record.indexOf("\t", 2) + 1) + 1);

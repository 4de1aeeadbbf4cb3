import { readdir } from "node:fs/promises";
import path from "node:path";
import { createReader } from "../../device/reading/createReader.js";
import maskText from "../../gallery/screenshots/maskText.js";
import { tidyReading } from "../../gallery/screenshots/readings.js";
import createSorter from "../../server/sorter/index.js";
import { launchChromium } from "../chromium.js";
import { createChromiumHost } from "../reading/chromiumHost.js";

const PICTURE = /\.(png|jpe?g|jfif|webp|gif|bmp|avif|hei[cf]|tiff?)$/i;

async function listPictures(folder) {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true }).catch((cause) => {
    throw new Error(`${folder} is not a folder that can be read (${cause.code}).`, { cause });
  });
  return entries
    .filter((entry) => !entry.isDirectory() && PICTURE.test(entry.name))
    .map((entry) => path.relative(folder, path.join(entry.parentPath, entry.name)))
    .sort();
}

async function readText(reader, folder, file) {
  try {
    return tidyReading(await reader.read(path.join(folder, file)));
  } catch (cause) {
    if (cause.code !== "photo_unreadable") {
      throw new Error(`The reader could not run: ${cause.cause?.message}`, { cause });
    }
    console.error(`${file}: damaged, empty or in a format that Chromium cannot decode`);
    return "";
  }
}

export default async function* read(folder) {
  const files = await listPictures(folder);
  if (files.length === 0) return console.error(`There are no pictures in ${folder}.`);
  const sorter = await createSorter();
  const browser = await launchChromium();
  const reader = createReader(createChromiumHost(browser));
  try {
    for (const file of files) {
      const text = await readText(reader, folder, file);
      const [sorted] = text ? await sorter.sort([{ id: file, text: maskText(text) }]) : [];
      yield { file, text, category: sorted?.category ?? "other" };
    }
  } finally {
    await reader.close();
    await browser.close();
  }
}

import { stat } from "node:fs/promises";
import path from "node:path";
import buildOnce from "../buildOnce.js";
import { SAMPLES, SPARE_SCREENSHOTS } from "../samples/catalog.js";

export const SAMPLES_PATH = "/dev/samples";
const CACHE = path.resolve(import.meta.dirname, "../../node_modules/.cache/sandiq/samples");

let loading;

async function drawAndList() {
  const folder = await buildOnce({ prefix: CACHE, sources: ["dev/samples"] }, async (output) =>
    (await import("../samples/draw.js")).drawAll(output)
  );
  const version = path.basename(folder).slice(-6);
  const describe = async ({ file, drawing, ...sample }) => ({
    ...sample,
    uri: `${SAMPLES_PATH}/${file}?${version}`,
    size: (await stat(path.join(folder, file))).size
  });
  return {
    folder,
    photos: await Promise.all(SAMPLES.map(describe)),
    spares: await Promise.all(SPARE_SCREENSHOTS.map(describe))
  };
}

/** The sample pictures, drawn on first use and kept until their code changes. */
export const loadSamples = () => (loading ??= drawAndList());

export const sampleLibrary = async () => ({
  kind: "samples",
  key: "samples",
  photos: (await loadSamples()).photos
});

/** The page makes this library itself, from the samples and these numbers. */
export const generatedLibrary = async ({ count, seed = 1, monthSize }) => ({
  ...(await sampleLibrary()),
  kind: "large",
  key: `large-${count}-${seed}`,
  count,
  seed,
  monthSize
});

import { gunzipSync, gzipSync } from "node:zlib";

export const MODEL_PATH = new URL("model.json.gz", import.meta.url);

/** Raise it when the file's fields, or what a text is turned into, change. */
const FORMAT = 2;

const rounded = (weights) => Array.from(weights, (weight) => Number(weight.toFixed(4)));

export const encodeModel = (model) =>
  gzipSync(
    JSON.stringify({
      format: FORMAT,
      ...model,
      wordWeights: Buffer.from(model.wordWeights.buffer).toString("base64"),
      hiddenWeights: rounded(model.hiddenWeights),
      outputWeights: rounded(model.outputWeights)
    })
  );

export function decodeModel(bytes) {
  const { format, ...model } = JSON.parse(gunzipSync(bytes));
  if (format !== FORMAT) {
    throw new Error(`The sorter's model has format ${format}, and this server reads ${FORMAT}.`);
  }
  return {
    ...model,
    wordWeights: new Int8Array(Buffer.from(model.wordWeights, "base64")),
    hiddenWeights: new Float32Array(model.hiddenWeights),
    outputWeights: new Float32Array(model.outputWeights)
  };
}

import { gunzipSync, gzipSync } from "node:zlib";

export const MODEL_PATH = new URL("model.json.gz", import.meta.url);

/** Raise it when the file's fields, or what a text is turned into, change. */
const FORMAT = 1;

/** Word weights are stored in a byte each. */
export function encodeModel({ wordWeights, hiddenWeights, outputWeights, ...rest }) {
  const wordStep = wordWeights.reduce((top, weight) => Math.max(top, Math.abs(weight)), 1) / 127;
  const steps = new Int8Array(wordWeights.map((weight) => Math.round(weight / wordStep)));
  const rounded = (weights) => Array.from(weights, (weight) => Number(weight.toFixed(4)));
  return gzipSync(
    JSON.stringify({
      format: FORMAT,
      ...rest,
      wordStep,
      wordSteps: Buffer.from(steps.buffer).toString("base64"),
      hiddenWeights: rounded(hiddenWeights),
      outputWeights: rounded(outputWeights)
    })
  );
}

export function decodeModel(bytes) {
  const { format, wordStep, wordSteps, ...model } = JSON.parse(gunzipSync(bytes));
  if (format !== FORMAT) {
    throw new Error(`The sorter's model has format ${format}, and this server reads ${FORMAT}.`);
  }
  const wordWeights = new Float32Array(new Int8Array(Buffer.from(wordSteps, "base64")));
  for (let at = 0; at < wordWeights.length; at++) wordWeights[at] *= wordStep;
  return {
    ...model,
    wordWeights,
    hiddenWeights: new Float32Array(model.hiddenWeights),
    outputWeights: new Float32Array(model.outputWeights)
  };
}

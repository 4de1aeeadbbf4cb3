/** What the worker may ask for, as Metro assets. Nothing is touched until it does. */
export const ENGINE_ASSETS = {
  "tesseract-core-simd-lstm.wasm": () => require("tesseract.js-core/tesseract-core-simd-lstm.wasm"),
  "eng.traineddata": () => require("../../assets/reading/eng.traineddata"),
  "rus.traineddata": () => require("../../assets/reading/rus.traineddata"),
  "uzb.traineddata": () => require("../../assets/reading/uzb.traineddata"),
  "uzb_cyrl.traineddata": () => require("../../assets/reading/uzb_cyrl.traineddata")
};

export const loadWorkerScript = () => require("./workerScript.cjs");

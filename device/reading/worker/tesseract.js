import startCore from "tesseract.js-core/tesseract-core-simd-lstm.js";

const LSTM_ONLY = 1;
const RAW_LINE = 13;
const WORD_LEVEL = "5";

function toPgm({ pixels, width, height }) {
  const header = new TextEncoder().encode(`P5\n${width} ${height}\n255\n`);
  const file = new Uint8Array(header.length + pixels.length);
  file.set(header);
  file.set(pixels, header.length);
  return file;
}

const parseWords = (table) =>
  table.split("\n").flatMap((row) => {
    const [level, , , , , , left, , width, , confidence, text] = row.split("\t");
    if (level !== WORD_LEVEL || !text.trim()) return [];
    return [{ text: text.trim(), left: +left, right: +left + +width, confidence: +confidence }];
  });

/** Starts the engine. `loadFile(name)` gives its parts, and a language only once it is needed. */
export async function startTesseract(loadFile) {
  const wasmBinary = await loadFile("tesseract-core-simd-lstm.wasm");
  const core = await startCore({ wasmBinary, print() {}, printErr() {} });
  const models = new Map();

  async function loadModel(language) {
    const name = `${language}.traineddata`;
    core.FS.writeFile(name, await loadFile(name));
    const api = new core.TessBaseAPI();
    if (api.Init("/", language, LSTM_ONLY) !== 0) throw new Error(`${name} is damaged`);
    core.FS.unlink(name);
    api.SetPageSegMode(RAW_LINE);
    api.SetVariable("tessedit_do_invert", "0");
    return {
      language,
      knows: (word) => api.IsValidWord(word) > 0,
      read(line) {
        core.FS.writeFile("/input", toPgm(line));
        api.SetImageFile();
        return parseWords(api.GetTSVText(0));
      }
    };
  }

  return {
    model(language) {
      if (!models.has(language)) models.set(language, loadModel(language));
      return models.get(language);
    }
  };
}

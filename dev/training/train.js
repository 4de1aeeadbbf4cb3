import { writeFile } from "node:fs/promises";
import { fileURLToPath } from "node:url";
import { encodeModel, MODEL_PATH } from "../../server/sorter/modelFile.js";
import { readPublicTexts } from "./readTexts.js";
import trainModel from "./trainModel.js";

const bytes = encodeModel(trainModel(await readPublicTexts()));
await writeFile(MODEL_PATH, bytes);
console.log(`Wrote ${fileURLToPath(MODEL_PATH)}, ${Math.round(bytes.length / 1000)} KB`);

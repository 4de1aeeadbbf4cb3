import { existsSync } from "node:fs";
import path from "node:path";

const folder = path.resolve(import.meta.dirname, "../../../shared/data");

/** A path in the real photos, screenshots and texts, which are kept outside the repository. */
export const sharedData = (...parts) => path.join(folder, ...parts);

/** Options for a test that needs them. */
export const needsSharedData = { skip: !existsSync(folder) && "../shared/data is absent" };

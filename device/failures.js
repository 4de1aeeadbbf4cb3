import SandiqError from "../utils/SandiqError.js";

const DISK_FULL = /ENOSPC|no space left|enough space|out of space|SQLITE_FULL|disk is full/i;

/** Runs `work`, and gives whatever goes wrong in it a code: a string, or a function of the error. */
export async function failingAs(code, work) {
  try {
    return await work();
  } catch (cause) {
    if (cause instanceof SandiqError) throw cause;
    throw new SandiqError(typeof code === "function" ? code(cause) : code, { cause });
  }
}

export const writeFailure = (error) =>
  DISK_FULL.test(error.message) ? "disk_full" : "save_failed";

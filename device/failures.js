import SandiqError from "../utils/SandiqError.js";

/** Runs `work`, and gives whatever goes wrong in it a code: a string, or a function of the error. */
export async function failingAs(code, work) {
  try {
    return await work();
  } catch (cause) {
    if (cause instanceof SandiqError) throw cause;
    throw new SandiqError(typeof code === "function" ? code(cause) : code, { cause });
  }
}

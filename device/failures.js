import SandiqError from "../utils/SandiqError.js";

function rethrowAs(code, cause) {
  if (cause instanceof SandiqError) throw cause;
  throw new SandiqError(typeof code === "function" ? code(cause) : code, { cause });
}

/** Runs `work`, and gives whatever goes wrong in it a code: a string, or a function of the error. */
export async function failingAs(code, work) {
  try {
    return await work();
  } catch (cause) {
    return rethrowAs(code, cause);
  }
}

/** The adapter, with `phone_failed` for each rejection that has no code of its own. */
export function withCodedFailures(adapter) {
  const coded = { ...adapter };
  for (const [name, method] of Object.entries(adapter)) {
    if (typeof method !== "function") continue;
    coded[name] = (...args) => {
      const result = method(...args);
      return result?.catch?.((cause) => rethrowAs("phone_failed", cause)) ?? result;
    };
  }
  return coded;
}

import { NAMESPACES } from "../locales/i18n.js";
import SandiqError from "./SandiqError.js";

/** Work that the app itself stopped, which is nothing to tell the owner. */
export const isCalledOff = (error) => ["closed", "interrupted"].includes(error?.code);

/** A failure in the owner's words. A feature words its own codes under `errors` in its namespace. */
export default function describeError(error, t) {
  if (!(error instanceof SandiqError)) return t("errors:unknown");
  const featureKeys = NAMESPACES.map((namespace) => `${namespace}:errors.${error.code}`);
  return t([`errors:${error.code}`, ...featureKeys, "errors:unknown"], error.details);
}

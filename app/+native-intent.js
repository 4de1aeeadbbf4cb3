import { SIGNED_IN_PATH } from "../constants/links.js";

const SIGN_IN_REDIRECT = new RegExp(`^(\\w+:)?/*${SIGNED_IN_PATH}([/?#]|$)`);

/** The account listens for the sign-in redirect by itself. The router stays where it is. */
export function redirectSystemPath({ path, initial }) {
  if (!SIGN_IN_REDIRECT.test(path)) return path;
  return initial ? "/" : null;
}

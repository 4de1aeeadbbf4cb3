import { createHash, randomBytes, randomInt, scrypt, timingSafeEqual } from "node:crypto";
import { promisify } from "node:util";

export const CODE_DIGITS = 6;

export const sha256 = (text) => createHash("sha256").update(text).digest();

export const randomToken = () => randomBytes(32).toString("base64url");

export const randomCode = () => String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, "0");

// There are only a million codes, so a fast hash of one would hide nothing.
const stretch = (code, salt) => promisify(scrypt)(code, salt, 32);

export async function hashCode(code) {
  const salt = randomBytes(16);
  return { salt, hash: await stretch(code, salt) };
}

export const isCode = async (guess, { salt, hash }) =>
  timingSafeEqual(await stretch(guess, salt), hash);

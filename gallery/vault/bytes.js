import toHex from "../../utils/toHex.js";

export const utf8 = (text) => new TextEncoder().encode(text);

export const fromHex = (hex) => Uint8Array.from(hex.match(/../g), (pair) => parseInt(pair, 16));

export const hashOf = async (crypto, bytes) => toHex(await crypto.sha256(bytes));

/** What a copy is checked against, once the original's bytes have been let go. */
export const proofOf = async (crypto, bytes) => ({
  size: bytes.length,
  hash: await hashOf(crypto, bytes)
});

export const matchesProof = async (crypto, bytes, { size, hash }) =>
  bytes.length === size && (await hashOf(crypto, bytes)) === hash;

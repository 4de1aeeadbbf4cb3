import { hashOf } from "../../utils/bytes.js";

/** What a copy is checked against, once the original's bytes have been let go. */
export const proofOf = async (crypto, bytes) => ({
  size: bytes.length,
  hash: await hashOf(crypto, bytes)
});

export const matchesProof = async (crypto, bytes, { size, hash }) =>
  bytes.length === size && (await hashOf(crypto, bytes)) === hash;

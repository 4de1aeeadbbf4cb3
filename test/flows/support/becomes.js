import assert from "node:assert/strict";
import { setTimeout as delay } from "node:timers/promises";
import { isDeepStrictEqual } from "node:util";

const PATIENCE = 20_000;

/** Waits until `read()` gives `wanted`. */
export default async function becomes(read, wanted) {
  const deadline = Date.now() + PATIENCE;
  let found;
  while (!isDeepStrictEqual((found = await read()), wanted) && Date.now() < deadline) {
    await delay(30);
  }
  assert.deepEqual(found, wanted);
}

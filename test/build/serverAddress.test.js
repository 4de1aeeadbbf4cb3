import assert from "node:assert/strict";
import { test } from "node:test";
import serverAddress from "../../device/serverAddress.js";
import { runExpo, scratchFolder } from "./runExpo.js";

const output = scratchFolder();

test("a release is not built for a server without https", async () => {
  const env = { EXPO_PUBLIC_SERVER_URL: "http://sandiq.invalid" };
  const release = runExpo(["export", "--output-dir", output], { env });
  await assert.rejects(release, /needs an https EXPO_PUBLIC_SERVER_URL/);
});

test("the server's address is tidied, or refused with the setting's name", () => {
  const inDevelopment = (given) => serverAddress(given, { isRelease: false });
  assert.equal(inDevelopment(" http://127.0.0.1:4000/ "), "http://127.0.0.1:4000");
  assert.equal(inDevelopment("https://sandiq.invalid/api/"), "https://sandiq.invalid/api");
  for (const given of [undefined, "", "sandiq.invalid", "https://", "ftp://sandiq.invalid"]) {
    assert.throws(() => inDevelopment(given), /Set EXPO_PUBLIC_SERVER_URL/);
  }
});

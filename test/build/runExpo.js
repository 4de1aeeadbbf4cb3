import { execFile } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { after } from "node:test";
import { promisify } from "node:util";

export const ROOT = path.resolve(import.meta.dirname, "../..");

export function scratchFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), "sandiq-build-"));
  after(() => rmSync(folder, { recursive: true }));
  return folder;
}

// With Node's usual heap, much of bundling goes on collecting garbage.
const ROOMY_HEAP = "--max-semi-space-size=128";

export const runExpo = (args, { cwd = ROOT, env } = {}) =>
  promisify(execFile)(
    process.execPath,
    [ROOMY_HEAP, path.join(ROOT, "node_modules/expo/bin/cli"), ...args],
    {
      cwd,
      env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...env }
    }
  );

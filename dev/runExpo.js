import { spawn } from "node:child_process";
import { createRequire } from "node:module";

const CLI = createRequire(import.meta.url).resolve("expo/bin/cli");

/** Runs Expo's command line on a browser project, with no network and no questions. */
export default function runExpo(args, project = import.meta.dirname) {
  const env = {
    ...process.env,
    // CI would turn reloads off.
    CI: undefined,
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    EXPO_UNSTABLE_HEADLESS: "1"
  };
  const expo = spawn(process.execPath, [CLI, ...args], {
    cwd: project,
    env,
    stdio: ["ignore", "pipe", "pipe"]
  });
  process.once("exit", () => expo.kill());

  let output = "";
  let hear = (text) => (output += text);
  for (const stream of [expo.stdout, expo.stderr]) stream.on("data", (text) => hear(text));

  return {
    /** Rejects with what Expo printed, if it fails. */
    finished: new Promise((resolve, reject) => {
      expo.on("close", (code) =>
        code === 0 ? resolve() : reject(new Error(`Expo failed.\n${output}`))
      );
    }),
    showOutputFromNow: () => void (hear = (text) => process.stdout.write(text))
  };
}

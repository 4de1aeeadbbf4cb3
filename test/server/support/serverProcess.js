import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { createInterface } from "node:readline";

const ROOT = path.resolve(import.meta.dirname, "../../..");

/** Runs the production entry with these settings and no others. `lines` is all that it prints. */
export function spawnServer(settings, [command, ...args] = [process.execPath, "server/index.js"]) {
  const forPostgres = Object.entries(process.env).filter(([name]) =>
    /^(PG|PATH$|USER$|HOME$)/.test(name)
  );
  const env = { ...Object.fromEntries(forPostgres), PORT: "0", ...settings };
  const child = spawn(command, args, { env, cwd: ROOT });
  const exited = once(child, "close").then(([code]) => code);
  const lines = [];
  const [output] = [child.stdout, child.stderr].map((input) =>
    createInterface({ input }).on("line", (line) => lines.push(line))
  );

  async function logged(message) {
    for (;;) {
      const line = lines.find((candidate) => candidate.includes(`"msg":"${message}"`));
      if (line) return JSON.parse(line);
      const next = await Promise.race([once(output, "line"), exited]);
      if (!Array.isArray(next)) throw new Error(`The server exited:\n${lines.join("\n")}`);
    }
  }

  return {
    lines,
    exited,
    logged,
    listening: async () => `http://127.0.0.1:${(await logged("Listening")).port}`,
    stop() {
      child.kill("SIGTERM");
      return exited;
    }
  };
}

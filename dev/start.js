import { networkInterfaces } from "node:os";
import path from "node:path";
import { ensureDatabase } from "./server/database.js";
import { startDevServer } from "./server/index.js";
import folderLibrary from "./site/folderLibrary.js";
import startSite from "./site/index.js";
import { generatedLibrary, sampleLibrary } from "./site/sampleLibraries.js";
import startMetro from "./startMetro.js";

const HIGHEST_PORT = 65_535;
const MOST_PHOTOS = 1_000_000;

const setting = (name) => process.env[name]?.trim() || undefined;

function wholeSetting(name, fallback, most) {
  const text = setting(name)?.replace(/[\s,_]/g, "");
  if (text === undefined) return fallback;
  if (/^\d+$/.test(text) && Number(text) <= most) return Number(text);
  throw new Error(`${name} must be a whole number up to ${most}, not "${setting(name)}".`);
}

function chooseLibrary() {
  const folder = setting("PHOTOS_DIR");
  const count = wholeSetting("SAMPLE_PHOTOS", null, MOST_PHOTOS);
  if (folder && count !== null) throw new Error("Set PHOTOS_DIR or SAMPLE_PHOTOS, not both.");
  if (folder) return folderLibrary(path.resolve(process.env.INIT_CWD ?? "", folder));
  if (count === null) return sampleLibrary();
  return generatedLibrary({ count, seed: wholeSetting("SEED", 1, 2 ** 31) });
}

async function onPort(name, fallback, start) {
  const port = wholeSetting(name, fallback, HIGHEST_PORT);
  return start(port).catch((error) => {
    if (error.code === "EADDRINUSE") {
      throw new Error(`Port ${port} is in use: stop what is using it, or set ${name} to another.`);
    }
    if (["EADDRNOTAVAIL", "ENOTFOUND"].includes(error.code)) {
      throw new Error("HOST must be an address of this computer, or 0.0.0.0 for all of them.");
    }
    throw error;
  });
}

/** The server's address as a phone on the same network reaches it. */
function addressForPhone(host, server) {
  const outward = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === "IPv4" && !internal);
  return ["0.0.0.0", "::"].includes(host) && outward
    ? `http://${outward.address}:${server.port}`
    : server.url;
}

async function start() {
  const host = setting("HOST");
  const databaseUrl = await ensureDatabase(setting("DEV_DATABASE") ?? "sandiq_dev");
  const metro = await startMetro();
  metro.stopped.catch(fail);
  const library = await chooseLibrary();
  const site = await onPort("APP_PORT", 8090, (port) =>
    startSite({ port, library, metroUrl: metro.url })
  );
  const server = await onPort("PORT", 8091, (port) =>
    startDevServer({ databaseUrl, host, port, appOrigins: site.origins })
  );
  server.inbox.subscribe(({ to, code }) => console.log(`Sign-in code for ${to}: ${code}`));
  Object.assign(site.settings, {
    serverUrl: server.url,
    phone: { profile: "ios", languages: ["en"], access: "undetermined" },
    drawsSystem: true,
    // A generated screenshot has more text than its borrowed picture shows.
    realReader: library.kind !== "large"
  });

  console.log("Building the app. The first time takes about a minute.");
  await metro.build();
  console.log(`
Sandiq is ready. Open ${site.url}

  Controls and inbox alone  ${site.url}/dev/controls
  Server                    ${server.url}

Sign in with any mail address or mobile number: the code shows here too. Ctrl-C stops everything.`);
  if (host)
    console.log(`
For a development build on a phone:
EXPO_PUBLIC_SERVER_URL=${addressForPhone(host, server)}`);
}

function fail(error) {
  console.error(error.message);
  process.exit(1);
}

for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => process.exit());
start().catch(fail);

import { once } from "node:events";
import path from "node:path";
import express from "express";
import { createProxyServer } from "http-proxy-3";
import { SAMPLES_PATH, loadSamples } from "./sampleLibraries.js";

const PANEL = path.join(import.meta.dirname, "panel");
const OWN_NAMES = ["127.0.0.1", "localhost"];

function serveExport(site, folder) {
  site.use(express.static(folder, { index: false, maxAge: "1h" }));
  site.use((request, response) => response.sendFile("index.html", { root: folder }));
}

function serveMetro(site, server, target) {
  const proxy = createProxyServer({ target }).on("error", (error, request) =>
    request.socket.destroy()
  );
  site.use((request, response) => proxy.web(request, response));
  server.on("upgrade", (request, socket, head) => proxy.ws(request, socket, head));
}

/**
 * What the browser opens, on loopback only: the controls, the library's pictures, and the app from
 * `exportFolder` or `metroUrl`. The page reads the returned `settings` each time it loads.
 */
export default async function startSite({
  port = 0,
  library: { files, ...library },
  exportFolder,
  metroUrl
}) {
  const samples = await loadSamples();
  const settings = { library, spareScreenshots: samples.spares };
  const site = express();

  // A foreign page whose name is made to point here must not get the pictures.
  site.use((request, response, next) =>
    OWN_NAMES.includes(request.hostname) ? next() : response.sendStatus(403)
  );
  site.get("/dev/settings", (request, response) => response.json(settings));
  site.get("/dev/controls", (request, response) =>
    response.sendFile("index.html", { root: PANEL })
  );
  site.get("/dev/pictures/:name", (request, response, next) => {
    const file = files?.get(request.path);
    if (typeof file === "string") response.sendFile(file, { dotfiles: "allow" });
    else if (file) response.type("jpg").send(file);
    else next();
  });
  site.use(SAMPLES_PATH, express.static(samples.folder, { maxAge: "1h" }));
  site.use("/dev", express.static(PANEL), (request, response) => response.sendStatus(404));

  const server = site.listen(port, "127.0.0.1");
  await once(server, "listening");
  if (metroUrl) serveMetro(site, server, metroUrl);
  else serveExport(site, exportFolder);

  const origins = OWN_NAMES.map((name) => `http://${name}:${server.address().port}`);
  return { url: origins[0], origins, settings, stop: () => server.close().closeAllConnections() };
}

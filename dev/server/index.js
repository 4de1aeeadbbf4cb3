import { isIPv6 } from "node:net";
import cors from "cors";
import express from "express";
import { getCountries } from "libphonenumber-js/max";
import listen from "../../server/http/listen.js";
import { limitsFor } from "../../server/limits.js";
import createLogger from "../../server/logger.js";
import openService from "../../server/openService.js";
import createSorter from "../../server/sorter/index.js";
import createInbox from "./createInbox.js";

const EVERY_INTERFACE = ["0.0.0.0", "::"];

const ROOMY_LIMITS = Object.fromEntries(
  Object.entries(limitsFor()).map(([name, limit]) => [name, { ...limit, most: limit.most * 1000 }])
);

function addressOf(host, port) {
  if (EVERY_INTERFACE.includes(host)) return `http://127.0.0.1:${port}`;
  return `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;
}

/**
 * The real server, with its codes put in `inbox` and shown at /dev/inbox. Further options replace
 * the parts that the service is built from.
 */
export async function startDevServer({
  host = "127.0.0.1",
  port = 0,
  publicUrl,
  appOrigins = [],
  sorter,
  ...parts
}) {
  sorter ??= await createSorter();
  const inbox = createInbox();
  const app = express().disable("x-powered-by");
  const listener = await listen(app, { host, port });
  const url = publicUrl ?? addressOf(host, listener.port);

  const opening = openService({
    publicUrl: url,
    appOrigins,
    sorter,
    mail: inbox.mail,
    sms: inbox.sms,
    smsCountries: getCountries(),
    limits: ROOMY_LIMITS,
    logger: createLogger({ level: "error" }),
    ...parts
  });
  app.use("/dev", cors({ origin: appOrigins }));
  app.get("/dev/inbox", (request, response) => response.json(inbox.messages));
  // The port is open before the service is, because the service needs its address.
  app.use(async (request, response) => (await opening).app(request, response));

  const service = await opening.catch(async (error) => {
    await listener.close();
    throw error;
  });
  let stopped;
  const stop = () => (stopped ??= listener.close().then(service.close));
  return { url, port: listener.port, inbox, stop };
}

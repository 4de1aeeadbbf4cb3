import { startDevServer } from "../../../dev/server/index.js";

/** The real server, which can stop and come back at the same address, with an empty inbox. */
export default async function startServer(options) {
  let running = await startDevServer(options);
  return {
    url: running.url,
    databaseUrl: options.databaseUrl,
    get inbox() {
      return running.inbox;
    },
    stop: () => running.stop(),
    async start() {
      running = await startDevServer({ ...options, port: running.port });
    }
  };
}

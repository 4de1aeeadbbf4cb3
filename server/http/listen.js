import { once } from "node:events";
import { createServer } from "node:http";

const DRAIN_TIME = 15_000;

/** `close()` lets the requests under way finish. */
export default async function listen(handler, { host, port }) {
  // Keep-alive outlasts a proxy's usual minute, so that the proxy is the one to hang up.
  const server = createServer({ keepAliveTimeout: 75_000, requestTimeout: 60_000 }, handler);
  await once(server.listen(port, host), "listening");

  const sockets = new Set();
  server.on("connection", (socket) => {
    sockets.add(socket.on("close", () => sockets.delete(socket)));
  });

  async function close() {
    server.prependListener("request", (_, response) => response.setHeader("Connection", "close"));
    // Browsers open connections ahead of need, and Node does not count those as idle.
    for (const socket of sockets) if (!socket.bytesRead) socket.destroy();
    const sweep = setInterval(() => server.closeIdleConnections(), 50);
    const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_TIME);
    await once(server.close(), "close");
    clearInterval(sweep);
    clearTimeout(deadline);
  }

  return { port: server.address().port, close };
}

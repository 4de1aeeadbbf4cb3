/** Collects the traffic and the complaints of every page, frame and popup. */
export default function watchContext(context, serverUrl) {
  const requests = [];
  const problems = [];

  function note(url, sent) {
    const { origin, pathname, hostname } = new URL(url);
    requests.push({ url, path: pathname, toServer: origin === serverUrl, ...sent });
    if (hostname !== "127.0.0.1") problems.push(`A request to another host: ${url}`);
  }

  context.on("request", (request) => {
    const sent = { method: request.method(), headers: request.headers(), body: request.postData() };
    if (request.url().startsWith("http")) note(request.url(), sent);
  });

  const watchSockets = (page) =>
    page.on("websocket", (socket) => note(socket.url(), { method: "GET" }));
  context.pages().forEach(watchSockets);
  context.on("page", watchSockets);

  context.on("console", (message) => {
    // Chromium itself notes each refusal or outage of the server, which tests bring about.
    const isAboutServer =
      message.text().startsWith("Failed to load resource") &&
      message.location().url.startsWith(`${serverUrl}/`);
    if (["error", "warning"].includes(message.type()) && !isAboutServer) {
      problems.push(`console.${message.type()}: ${message.text()} (${message.location().url})`);
    }
  });

  context.on("weberror", (failure) =>
    problems.push(failure.error().stack || String(failure.error()))
  );

  return { requests, problems };
}

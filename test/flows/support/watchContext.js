/** Collects the traffic and the complaints of every page, frame and popup. */
export default function watchContext(context, serverUrl) {
  const requests = [];
  const problems = [];

  context.on("request", (request) => {
    const url = request.url();
    if (!url.startsWith("http")) return;
    const { origin, pathname, hostname } = new URL(url);
    requests.push({
      url,
      path: pathname,
      method: request.method(),
      headers: request.headers(),
      body: request.postData(),
      toServer: origin === serverUrl
    });
    if (hostname !== "127.0.0.1") problems.push(`A request to another host: ${url}`);
  });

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

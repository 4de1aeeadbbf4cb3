import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

/** Resolves to the port, once the server listens on loopback. */
export async function onLoopback(server) {
  await once(server.listen(0, "127.0.0.1"), "listening");
  return server.address().port;
}

/** An HTTP server that records each request, and replies as `answer` says. */
export async function startSmsGateway() {
  const gateway = { requests: [], answer: (response) => response.end("0: Accepted") };
  const server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    gateway.requests.push({ method, url, headers, body: await text(request) });
    gateway.answer(response);
  });
  gateway.url = `http://127.0.0.1:${await onLoopback(server)}`;
  gateway.stop = () => server.close().closeAllConnections();
  return gateway;
}

/** An SMTP server that wants a login, records each mail, and refuses while `refusal` is set. */
export async function startMailServer() {
  const mailServer = { mails: [], refusal: null };
  const smtp = new SMTPServer({
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth: ({ username, password }, session, done) =>
      password === "p@ss" ? done(null, { user: username }) : done(new Error("Wrong password")),
    onRcptTo({ address }, session, done) {
      if (!mailServer.refusal) return done();
      const [responseCode, reason] = mailServer.refusal;
      done(Object.assign(new Error(`${reason} <${address}>`), { responseCode }));
    },
    async onData(stream, { envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      mailServer.mails.push({ recipients, ...(await simpleParser(stream)) });
      done();
    }
  });
  mailServer.url = `smtp://sandiq:p%40ss@127.0.0.1:${await onLoopback(smtp.server)}`;
  mailServer.stop = () => new Promise((resolve) => smtp.close(resolve));
  return mailServer;
}

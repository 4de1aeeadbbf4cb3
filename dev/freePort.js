import listen from "../server/http/listen.js";

export default async function freePort() {
  const { port, close } = await listen(() => {}, { host: "127.0.0.1", port: 0 });
  await close();
  return port;
}

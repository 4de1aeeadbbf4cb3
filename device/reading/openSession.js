import { SECOND } from "../../constants/time.js";
import SandiqError from "../../utils/SandiqError.js";
import { chunks } from "../../utils/chunks.js";

const PIECE_BYTES = 384 * 1024;
const LONGEST_SILENCE = 30 * SECOND;

const toBase64 = (bytes) =>
  btoa(Array.from(chunks(bytes, 8192), (chunk) => String.fromCharCode.apply(null, chunk)).join(""));

/**
 * The app's side of the talk with one page. `read(bytes)` gives the text, or null for bytes that
 * are no picture. It rejects when the page crashes or falls silent, and the session is then spent.
 */
export function openSession(host, timers) {
  let isLoaded = false;
  let failure = null;
  let job = null;
  let file = null;
  let watchdog;

  function finish(settle, outcome) {
    timers.clearTimeout(watchdog);
    job?.[settle](outcome);
    job = file = null;
  }

  function fail(cause) {
    // A picture takes the blame only when the engine was running and had all that it asked for.
    failure ??= new SandiqError(job?.isEngineReading ? "photo_unreadable" : "reader_unavailable", {
      cause
    });
    finish("reject", failure);
  }

  function expectAnswer() {
    timers.clearTimeout(watchdog);
    watchdog = timers.setTimeout(() => fail(new Error("The page fell silent")), LONGEST_SILENCE);
  }

  async function sendPiece({ name, offset }) {
    job.isEngineReading = false;
    job.hasPicture ||= name === "picture";
    if (offset === 0) file = name === "picture" ? job.picture : await host.loadFile(name);
    if (failure) return;
    const data = toBase64(file.subarray(offset, offset + PIECE_BYTES));
    job.isEngineReading = job.hasPicture;
    page.post(JSON.stringify({ type: "piece", size: file.length, data }));
  }

  const askToRead = () => page.post(JSON.stringify({ type: "read" }));

  async function receive(text) {
    const message = JSON.parse(text);
    if (message.type === "crashed") throw new Error(message.reason);
    if (!job) return;
    expectAnswer();
    if (message.type === "want") await sendPiece(message);
    if (message.type === "text") finish("resolve", message.text);
    if (message.type === "undecodable") finish("resolve", null);
    if (message.type === "loaded") {
      isLoaded = true;
      page.post(host.loadWorkerScript());
      askToRead();
    }
  }

  const page = host.openPage((text) => receive(text).catch(fail), fail);

  return {
    read: (picture) =>
      new Promise((resolve, reject) => {
        if (failure) throw failure;
        job = { picture, resolve, reject };
        expectAnswer();
        if (isLoaded) askToRead();
      }),
    close() {
      fail(new Error("The page was closed"));
      page.close();
    }
  };
}

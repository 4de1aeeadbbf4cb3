import pLimit from "p-limit";
import pTimeout from "p-timeout";
import { MINUTE } from "../../constants/time.js";
import SandiqError from "../../utils/SandiqError.js";
import { openSession } from "./openSession.js";

const IDLE_TIME = MINUTE;
const PICTURE_TIME = MINUTE;
// WebAssembly never gives memory back, so a long run gets a fresh page now and then.
const READS_PER_SESSION = 200;

/**
 * Reads pictures one at a time in a page that is open only while there is reading to do.
 * `host` is `{ openPage(onMessage, onGone), loadWorkerScript(), loadFile(name), loadPicture(id) }`,
 * and `openPage` returns `{ post(text), close() }`.
 */
export function createReader(host, timers = globalThis) {
  const inTurn = pLimit(1);
  let session = null;
  let readsLeft = 0;
  let idleTimer;

  function close() {
    timers.clearTimeout(idleTimer);
    session?.close();
    session = null;
  }

  const loadPicture = (id) =>
    pTimeout(host.loadPicture(id), { milliseconds: PICTURE_TIME, customTimers: timers }).catch(
      (cause) => {
        throw new SandiqError("photo_unreadable", { cause });
      }
    );

  async function attempt(picture) {
    if (!session) [session, readsLeft] = [openSession(host, timers), READS_PER_SESSION];
    try {
      return await session.read(picture);
    } catch (error) {
      close();
      throw error;
    }
  }

  async function read(id) {
    timers.clearTimeout(idleTimer);
    try {
      const picture = await loadPicture(id);
      // The system can stop or suspend a page at any time, which is no fault of the picture.
      const text = await attempt(picture).catch(() => attempt(picture));
      if (text === null) throw new SandiqError("photo_unreadable");
      return text;
    } finally {
      if (--readsLeft <= 0) close();
      if (session) idleTimer = timers.setTimeout(close, IDLE_TIME);
    }
  }

  return { read: (id) => inTurn(read, id), close: () => inTurn(close) };
}

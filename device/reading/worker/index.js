import { SECOND } from "../../../constants/time.js";
import { decodePicture } from "./decodePicture.js";
import { readPicture } from "./readPicture.js";
import { startTesseract } from "./tesseract.js";

let tesseract;
let takePiece;
let lastSentAt = 0;

function send(message) {
  lastSentAt = performance.now();
  self.postMessage(JSON.stringify(message));
}

function fromBase64(text) {
  const binary = atob(text);
  const bytes = new Uint8Array(binary.length);
  for (let at = 0; at < binary.length; at++) bytes[at] = binary.charCodeAt(at);
  return bytes;
}

async function loadFile(name) {
  let bytes;
  let offset = 0;
  do {
    send({ type: "want", name, offset });
    const { size, data } = await new Promise((resolve) => (takePiece = resolve));
    const piece = fromBase64(data);
    (bytes ??= new Uint8Array(size)).set(piece, offset);
    offset += piece.length;
  } while (offset < bytes.length);
  return bytes;
}

function showLife() {
  if (performance.now() - lastSentAt > SECOND) send({ type: "working" });
}

async function read() {
  tesseract ??= await startTesseract(loadFile);
  const picture = await decodePicture(await loadFile("picture")).catch(() => null);
  if (!picture) return { type: "undecodable" };
  try {
    return { type: "text", text: await readPicture(tesseract, picture, showLife) };
  } finally {
    picture.close();
  }
}

self.onmessage = ({ data }) => {
  const message = JSON.parse(data);
  if (message.type === "piece") takePiece(message);
  else read().then(send, (error) => send({ type: "crashed", reason: String(error) }));
};

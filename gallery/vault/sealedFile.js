import SandiqError from "../../utils/SandiqError.js";
import { utf8 } from "../../utils/bytes.js";

// docs/vault.md describes the format.
const MAGIC = 0x534e4451;
const FORMAT = 1;
const FORMAT_AT = 4;
const DETAILS_LENGTH_AT = 5;
const DETAILS_AT = 9;

// A part opens only under the name that it was sealed for, so no file can pass for another.
const labelOf = (name, part) => utf8(`${FORMAT}/${name}/${part}`);

export async function sealFile(crypto, key, name, { details, content }) {
  const detailsText = utf8(JSON.stringify(details));
  const sealedDetails = await crypto.seal(key, detailsText, labelOf(name, "details"));
  const sealedContent = await crypto.seal(key, content, labelOf(name, "content"));
  const file = new Uint8Array(DETAILS_AT + sealedDetails.length + sealedContent.length);
  const header = new DataView(file.buffer);
  header.setUint32(0, MAGIC);
  header.setUint8(FORMAT_AT, FORMAT);
  header.setUint32(DETAILS_LENGTH_AT, sealedDetails.length);
  file.set(sealedDetails, DETAILS_AT);
  file.set(sealedContent, DETAILS_AT + sealedDetails.length);
  return file;
}

/** `{ details, content }`. With `forDisplay` the content is base64, and zeros may follow it. */
export async function unsealFile(crypto, key, name, file, { forDisplay } = {}) {
  const header = new DataView(file.buffer, file.byteOffset);
  if (file.length < DETAILS_AT || header.getUint32(0) !== MAGIC) throw new SandiqError("damaged");
  if (header.getUint8(FORMAT_AT) > FORMAT) throw new SandiqError("newer_format");

  const contentAt = DETAILS_AT + header.getUint32(DETAILS_LENGTH_AT);
  const unsealContent = forDisplay ? crypto.unsealAsBase64 : crypto.unseal;
  const [details, content] = await Promise.all([
    crypto.unseal(key, file.slice(DETAILS_AT, contentAt), labelOf(name, "details")),
    unsealContent(key, file.slice(contentAt), labelOf(name, "content"))
  ]);
  return { details: JSON.parse(new TextDecoder().decode(details)), content };
}

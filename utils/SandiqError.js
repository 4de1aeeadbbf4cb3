/** A failure whose cause has a stable code. Screens show the `errors` text of that code. */
export default class SandiqError extends Error {
  constructor(code, { cause, ...details } = {}) {
    super(code, { cause });
    this.name = "SandiqError";
    this.code = code;
    this.details = details;
  }
}

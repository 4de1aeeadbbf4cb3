import pino from "pino";

// An error's message can quote an address, a number or a text, so only its kind and place are kept.
function withoutMessages(error) {
  if (!(error instanceof Error)) return undefined;
  const { name, code, message, stack = "", responseCode, cause } = error;
  const frames = stack.replace(message, "").match(/(?<=^ {4}at ).+/gm);
  return { name, code, responseCode, frames, cause: withoutMessages(cause) };
}

/** Log a failure as `logger.error({ failure }, "…")`. */
export default function createLogger({ level = "info", destination } = {}) {
  return pino({ level, serializers: { failure: withoutMessages } }, destination);
}

import { randomBytes } from "node:crypto";
import { ApiError } from "../errors.js";

export const PLACEHOLDER = /\{(\w+)\}/g;

export const placeholderValues = ({ to, text }) => ({
  to,
  digits: to.replace("+", ""),
  text,
  id: randomBytes(10).toString("hex")
});

export const isJsonTemplate = (body) => /^\s*[[{]/.test(body);

const JSON_BODY = { type: "application/json", escape: (text) => JSON.stringify(text).slice(1, -1) };
const FORM_BODY = { type: "application/x-www-form-urlencoded", escape: encodeURIComponent };

const formatOf = (template) => (isJsonTemplate(template) ? JSON_BODY : FORM_BODY);

/** Fills an address or a body, escaping each value as JSON or a query string needs. */
export const fill = (template, values) =>
  template.replace(PLACEHOLDER, (_, name) => formatOf(template).escape(values[name] ?? ""));

/** The SMS interface, `send({ to, text })`, over whichever HTTP gateway the templates describe. */
export default function createHttpSms({ url, method, headers, body, successText, timeout = 5000 }) {
  const allHeaders = new Headers(headers);
  if (body && !allHeaders.has("Content-Type")) allHeaders.set("Content-Type", formatOf(body).type);

  async function call(values) {
    const response = await fetch(fill(url, values), {
      method,
      headers: allHeaders,
      body: body && fill(body, values),
      redirect: "manual",
      signal: AbortSignal.timeout(timeout)
    });
    const reply = await response.text();
    if (!response.ok || !reply.includes(successText ?? "")) {
      throw Object.assign(new Error("The SMS gateway refused"), { responseCode: response.status });
    }
  }

  return {
    async send(message) {
      try {
        await call(placeholderValues(message));
      } catch (cause) {
        // A gateway that was only slow still sends the message, and bills for it.
        throw new ApiError("delivery_failed", {
          cause,
          mayHaveGone: cause.name === "TimeoutError"
        });
      }
    }
  };
}

import { createTransport } from "nodemailer";
import { ApiError } from "../errors.js";

const NO_SUCH_MAILBOX = [550, 551, 553];

// An enhanced status of 5.7.x is about our right to send, which is no fault of the address.
const isAddressRefused = ({ command, responseCode, response }) =>
  command === "RCPT TO" && NO_SUCH_MAILBOX.includes(responseCode) && !/ 5\.7\./.test(response);

/** The mail interface, `send({ to, subject, text, html })`, over SMTP. */
export default function createSmtpMail({ url, from, timeout = 5000 }) {
  const transport = createTransport({
    url,
    dnsTimeout: timeout,
    connectionTimeout: timeout,
    greetingTimeout: timeout,
    socketTimeout: timeout
  });

  return {
    async send({ to, ...content }) {
      const headers = { "Auto-Submitted": "auto-generated" };
      try {
        await transport.sendMail({ from, to: { address: to }, headers, ...content });
      } catch (cause) {
        throw new ApiError(isAddressRefused(cause) ? "mail_refused" : "delivery_failed", { cause });
      }
    }
  };
}

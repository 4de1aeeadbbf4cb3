import { TEXTS } from "../locales/index.js";
import html from "../page/html.js";

/** The last line ties the code to our host, so that phones offer it on our page and no other. */
export const codeSms = (code, language, hostname) =>
  `${TEXTS[language].message.headline(code)}\n\n@${hostname} #${code}`;

export function codeMail(code, language) {
  const { headline, lead, advice } = TEXTS[language].message;
  const letter = html`
    <div
      lang="${language}"
      style="max-width: 420px; padding: 30px; border-radius: 20px; background: #fcf9f4; color: #4a372e; font: 16px/1.5 Inter, Arial, sans-serif"
    >
      <p style="margin: 0">${lead}</p>
      <p style="margin: 12px 0; font-size: 36px; font-weight: 700; letter-spacing: 6px">${code}</p>
      <p style="margin: 0; color: #755b4f; font-size: 14px">${advice}</p>
    </div>
  `;
  return {
    subject: headline(code),
    text: `${headline(code)}\n\n${advice}\n`,
    html: String(letter)
  };
}

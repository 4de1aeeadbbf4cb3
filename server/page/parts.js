import { TEXTS } from "../locales/index.js";
import html from "./html.js";

function inWords(seconds, language) {
  const minutes = Math.ceil(seconds / 60);
  const wait = minutes > 90 ? [Math.ceil(minutes / 60), "hour"] : [minutes, "minute"];
  return new Intl.RelativeTimeFormat(language).format(...wait);
}

export function explain({ code, status, details }, language) {
  const { errors } = TEXTS[language];
  const wording = errors[code] ?? (status >= 500 ? errors.unavailable : errors.invalid_request);
  if (typeof wording === "string") return wording;
  return wording({ ...details, when: details.retryAfter && inWords(details.retryAfter, language) });
}

export const choice = ({ href, label, isCurrent, language }) =>
  html`<a href="${href}" lang="${language}" aria-current="${String(isCurrent)}">${label}</a>`;

/** A form of one field, which Enter submits. An error takes the hint's place. */
export function form({ action, name, label, keyboard, value, hint, error, submit, language }) {
  const note = error
    ? html`<p id="note" role="alert" data-error="${error.code}">${explain(error, language)}</p>`
    : html`<p id="note">${hint}</p>`;
  return html`
    <form method="post" action="${action}" novalidate>
      <label for="${name}">${label}</label>
      <input
        id="${name}"
        name="${name}"
        value="${value}"
        ${keyboard}
        enterkeyhint="go"
        autocapitalize="none"
        autocorrect="off"
        spellcheck="false"
        aria-describedby="note"
        aria-invalid="${String(error?.status === 400)}"
        required
        autofocus
      />
      ${note}
      <button type="submit" class="button">${submit}</button>
    </form>
  `;
}

/** `linkIn(language)` is this page's address in another language. */
export function layout({ language, title, linkIn }, content) {
  const languages = Object.entries(TEXTS).map(([other, { name }]) =>
    choice({ href: linkIn(other), label: name, isCurrent: other === language, language: other })
  );
  return String(
    html`<!doctype html>
      <html lang="${language}">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <meta name="theme-color" content="#e3a7ad" />
          <meta name="format-detection" content="telephone=no, email=no" />
          <meta name="robots" content="noindex" />
          <title>${title} · Sandiq</title>
          <link rel="icon" href="assets/mascot.svg" />
          <link rel="stylesheet" href="assets/inter/index.css" />
          <link rel="stylesheet" href="assets/caveat/latin-700.css" />
          <link rel="stylesheet" href="assets/page.css" />
          <script type="module" src="assets/submitOnce.js"></script>
        </head>
        <body>
          <header><img src="assets/mascot.svg" alt="" width="48" height="48" />Sandiq</header>
          <main>
            <h1>${title}</h1>
            ${content}
          </main>
          <footer><nav aria-label="${TEXTS[language].languages}">${languages}</nav></footer>
        </body>
      </html>`
  );
}

import { TEXTS } from "../locales/index.js";
import { formatContact, providerOf } from "../signIn/contacts.js";
import html from "./html.js";
import { choice, explain, form, layout } from "./parts.js";

// In each page, `link(extra)` is the address of this sign-in attempt with more parameters.

const KEYBOARDS = {
  phone: html`type="tel" autocomplete="tel"`,
  mail: html`type="text" inputmode="email" autocomplete="email"`,
  code: html`type="text" inputmode="numeric" autocomplete="one-time-code"`
};

export function contactPage({ language, link, providers, via, typed, error }) {
  const texts = TEXTS[language].contact;
  const tabs = providers.map((provider) =>
    choice({
      href: link({ via: provider }),
      label: texts[provider].tab,
      isCurrent: provider === via,
      language
    })
  );
  return layout(
    { language, title: texts.title, linkIn: (other) => link({ via, ui_locales: other }) },
    html`
      <p class="lead">${texts.lead}</p>
      ${tabs.length > 1 && html`<nav class="tabs" aria-label="${texts.ways}">${tabs}</nav>`}
      ${form({
        action: link({ via }),
        name: "contact",
        label: texts[via].label,
        keyboard: html`${KEYBOARDS[via]} placeholder="${texts[via].example}"`,
        value: typed,
        hint: via === "phone" && texts.phoneHint,
        submit: texts.submit,
        error,
        language
      })}
      <p class="promise">${texts.promise}</p>
    `
  );
}

export function codePage({ language, link, providers, contact, isRationed, notice, typed, error }) {
  const texts = TEXTS[language].code;
  const via = contact && providerOf(contact);
  const lead = html`
    <p class="lead">${texts.lead[via]} <strong>${contact && formatContact(contact)}</strong></p>
  `;
  const mailInstead =
    providers.includes("mail") &&
    html`<a class="link" href="${link({ via: "mail" })}">${texts.useMail}</a>`;
  const status = isRationed ? html`${texts.rationed} ${mailInstead}` : texts[notice];
  const otherWays = html`
    <form class="other-ways" method="post" action="${link()}">
      <button class="link" name="resend" value="yes">${texts.resend}</button>
      <a class="link" href="${link({ via })}">${texts.change[via]}</a>
    </form>
  `;
  return layout(
    { language, title: texts.title, linkIn: (other) => link({ ui_locales: other }) },
    html`
      ${contact && lead} ${status && html`<p role="status">${status}</p>`}
      ${form({
        action: link(),
        name: "code",
        label: texts.label,
        keyboard: KEYBOARDS.code,
        value: typed,
        hint: texts.hint,
        submit: texts.submit,
        error,
        language
      })}
      ${contact && otherWays}
    `
  );
}

export function problemPage({ language, link, error }) {
  const texts = TEXTS[language].problem;
  return layout(
    { language, title: texts.title, linkIn: (other) => link({ ui_locales: other }) },
    html`
      <p class="lead" data-error="${error.code}">${explain(error, language)}</p>
      ${error.status >= 500 && html`<a class="button" href="${link()}">${texts.retry}</a>`}
    `
  );
}

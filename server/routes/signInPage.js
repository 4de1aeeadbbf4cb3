import express from "express";
import { z } from "zod";
import { ApiError } from "../errors.js";
import { refuse } from "../http/replies.js";
import { clientOf, validate } from "../http/requests.js";
import { chooseLanguage } from "../locales/index.js";
import { codePage, contactPage, problemPage } from "../page/pages.js";
import { sha256 } from "../secrets.js";
import { formatContact, providerOf, readContact } from "../signIn/contacts.js";
import oauthParameters from "./oauth.js";

const PATH = "/auth/authorize";

const forms = z.union([
  z.object({ code: z.string() }),
  z.object({ contact: z.string() }),
  z.object({ resend: z.string() })
]);

function viewOf(request, parameters) {
  const asked = String(request.query.ui_locales).split(" ");
  const language = chooseLanguage([...asked, ...request.acceptsLanguages()]);
  const link = (extra) =>
    `?${new URLSearchParams({ ...parameters, ui_locales: language, ...extra })}`;
  return { language, link };
}

/** The page keeps no cookie: its address names the attempt, in whichever browser it is opened. */
export default function signInPageRoutes({ signIn, redirectUris }) {
  const { providers } = signIn;
  const offered = (provider) => providers.find((candidate) => candidate === provider);
  const readParameters = oauthParameters(redirectUris, {
    response_type: z.literal("code"),
    state: z.string().regex(/^[ -~]{1,256}$/),
    code_challenge: z.string().regex(/^[\w-]{43}$/),
    code_challenge_method: z.literal("S256")
  });

  function readAttempt(request, response, next) {
    const parameters = readParameters(request.query);
    const { state, code_challenge: challenge, redirect_uri: redirectUri } = parameters;
    const hash = sha256(JSON.stringify([state, challenge, redirectUri]));
    response.locals.attempt = { hash, state, challenge, redirectUri };
    response.locals.view = {
      ...viewOf(request, parameters),
      providers,
      via: offered(request.query.via) ?? providers[0]
    };
    next();
  }

  async function show(request, response) {
    const { attempt, view } = response.locals;
    const progress = await signIn.progress(attempt);
    const chosen = offered(request.query.via);
    if (progress.hasCode && !chosen) {
      const notice = ["resent", "recent"].find((name) => name === request.query.notice);
      return response.send(codePage({ ...view, ...progress, notice }));
    }
    const used = progress.contact && offered(providerOf(progress.contact));
    const via = chosen ?? used ?? view.via;
    const typed = via === used && formatContact(progress.contact);
    response.send(contactPage({ ...view, via, typed }));
  }

  async function enterCode({ attempt }, typed, client) {
    const code = await signIn.enterCode(attempt, { typed, client });
    return `${attempt.redirectUri}?${new URLSearchParams({ code, state: attempt.state })}`;
  }

  async function requestCode({ attempt, view }, contact, client, whenSent) {
    if (!contact) throw new ApiError("code_expired");
    const isSent = await signIn.requestCode(attempt, { contact, client, language: view.language });
    return view.link(isSent ? whenSent : { notice: "recent" });
  }

  /** The form to try again on, with what was typed. */
  async function pageAfter(error, { attempt, view }, form, contact) {
    const isKnown = error.code !== "unavailable";
    const progress = isKnown ? await signIn.progress(attempt) : {};
    // Past a limit on new codes, the one already sent can still be entered.
    const needsCode =
      "contact" in form
        ? progress.hasCode && progress.contact === contact
        : progress.contact || !isKnown;
    return needsCode
      ? codePage({ ...view, ...progress, typed: error.status >= 500 && form.code, error })
      : contactPage({ ...view, typed: form.contact, error });
  }

  async function submit(request, response) {
    // Another site could otherwise ask for codes from each of its visitors' addresses.
    if (request.get("Sec-Fetch-Site") === "cross-site") throw new ApiError("cross_site");
    const { locals } = response;
    const form = validate(forms, request.body);
    const client = clientOf(request);
    let contact;
    try {
      if ("code" in form) return response.redirect(303, await enterCode(locals, form.code, client));
      contact =
        "contact" in form
          ? readContact(form.contact, locals.view.via)
          : (await signIn.progress(locals.attempt)).contact;
      const whenSent = "resend" in form && { notice: "resent" };
      response.redirect(303, await requestCode(locals, contact, client, whenSent));
    } catch (failure) {
      response.send(await pageAfter(refuse(response, failure), locals, form, contact));
    }
  }

  function showProblem(failure, request, response, _next) {
    const view = response.locals.view ?? viewOf(request);
    response.send(problemPage({ ...view, error: refuse(response, failure) }));
  }

  return express
    .Router()
    .get(PATH, readAttempt, show, showProblem)
    .post(PATH, readAttempt, express.urlencoded({ limit: "8kb" }), submit, showProblem);
}

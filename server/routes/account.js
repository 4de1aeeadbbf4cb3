import express from "express";
import { z } from "zod";
import { endSession, requestDeletion } from "../database/accounts.js";
import { ApiError } from "../errors.js";
import { requireAccount, tokenHashOf } from "../http/requests.js";
import { displayNameOf } from "../signIn/contacts.js";
import oauthParameters from "./oauth.js";

const formOrJson = [express.urlencoded({ limit: "8kb" }), express.json({ limit: "8kb" })];

export default function accountRoutes({ db, signIn, redirectUris }) {
  const readExchange = oauthParameters(redirectUris, {
    grant_type: z.literal("authorization_code"),
    code: z.string(),
    code_verifier: z.string().regex(/^[\w.~-]{43,128}$/)
  });

  return express
    .Router()
    .post("/auth/session", formOrJson, async (request, response) => {
      const body = readExchange(request.body);
      const token = await signIn.exchange({
        grant: body.code,
        verifier: body.code_verifier,
        redirectUri: body.redirect_uri
      });
      response.json({ access_token: token, token_type: "Bearer" });
    })
    .delete("/auth/session", async (request, response) => {
      await endSession(db, tokenHashOf(request));
      response.status(204).end();
    })
    .get("/account", requireAccount(db), (request, response) => {
      const { account } = response.locals;
      response.json({ ...account, displayName: displayNameOf(account.contact) });
    })
    .delete("/account", async (request, response) => {
      if (!(await requestDeletion(db, tokenHashOf(request)))) throw new ApiError("unauthorized");
      response.status(204).end();
    });
}

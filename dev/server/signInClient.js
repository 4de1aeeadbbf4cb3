import { createHash, randomBytes } from "node:crypto";
import { readContact } from "../../server/signIn/contacts.js";

/** One sign-in over plain HTTP, step by step, as the app and its browser would make it. */
export function beginSignIn(serverUrl, { headers, ...overrides } = {}) {
  const verifier = randomBytes(48).toString("base64url");
  const parameters = {
    response_type: "code",
    client_id: "sandiq",
    redirect_uri: "sandiq://signed-in",
    state: randomBytes(8).toString("hex"),
    code_challenge: createHash("sha256").update(verifier).digest("base64url"),
    code_challenge_method: "S256",
    ...overrides
  };
  const path = `/auth/authorize?${new URLSearchParams(parameters)}`;

  async function visit(options, origin = serverUrl) {
    const response = await fetch(origin + path, { redirect: "manual", headers, ...options });
    const page = await response.text();
    const location = response.headers.get("Location");
    return {
      status: response.status,
      headers: response.headers,
      page,
      field: page.match(/<input[^>]*\sname="(\w+)"/)?.[1],
      error: page.match(/data-error="(\w+)"/)?.[1],
      grant: location && new URL(location, origin).searchParams.get("code")
    };
  }

  const exchangeFields = (grant) => ({
    grant_type: "authorization_code",
    client_id: parameters.client_id,
    redirect_uri: parameters.redirect_uri,
    code: grant,
    code_verifier: verifier
  });

  return {
    url: serverUrl + path,
    state: parameters.state,
    exchangeFields,
    open: () => visit(),
    submit: (form, origin) => visit({ method: "POST", body: new URLSearchParams(form) }, origin),
    async exchange(grant, changes) {
      const body = new URLSearchParams({ ...exchangeFields(grant), ...changes });
      return (await fetch(`${serverUrl}/auth/session`, { method: "POST", body })).json();
    }
  };
}

/** Signs a contact in with the code from the server's inbox, and returns the session's token. */
export async function signIn({ url, inbox }, contact, options) {
  const attempt = beginSignIn(url, options);
  const asked = await attempt.submit({ contact });
  if (asked.error) throw new Error(`No code was sent: ${asked.error}`);
  const { code } = inbox.messages.findLast(({ to }) => to === readContact(contact));
  const entered = await attempt.submit({ code });
  if (entered.error) throw new Error(`The code was refused: ${entered.error}`);
  return (await attempt.exchange(entered.grant)).access_token;
}

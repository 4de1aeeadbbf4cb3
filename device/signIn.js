import { AuthRequest, exchangeCodeAsync, makeRedirectUri } from "expo-auth-session";
import * as Linking from "expo-linking";
import { SIGNED_IN_PATH } from "../constants/links.js";
import SandiqError from "../utils/SandiqError.js";

export default function createSignIn(serverUrl) {
  const redirectUri = makeRedirectUri({
    native: `sandiq://${SIGNED_IN_PATH}`,
    path: SIGNED_IN_PATH
  });
  const client = { clientId: "sandiq", redirectUri };
  const endpoints = {
    authorizationEndpoint: `${serverUrl}/auth/authorize`,
    tokenEndpoint: `${serverUrl}/auth/session`
  };

  return {
    async begin(language) {
      const request = new AuthRequest({ ...client, extraParams: { ui_locales: language } });
      const url = await request.makeAuthUrlAsync(endpoints);
      return { url, state: request.state, verifier: request.codeVerifier };
    },

    async prompt({ url, state }) {
      const request = new AuthRequest({ ...client, state });
      // The page needs no cookies from Safari, and so iOS need not ask to share them.
      const result = await request.promptAsync(endpoints, { url, preferEphemeralSession: true });
      if (result.type === "error") throw new SandiqError("refused", { cause: result.error });
      return result.type === "success" ? { code: result.params.code, state } : null;
    },

    subscribe(listener) {
      function receive(url) {
        if (!url?.startsWith(redirectUri)) return;
        const { code, state } = Linking.parse(url).queryParams ?? {};
        if (code) listener({ code, state });
      }
      Linking.getInitialURL().then(receive);
      const subscription = Linking.addEventListener("url", ({ url }) => receive(url));
      return () => subscription.remove();
    },

    async exchange({ verifier }, code) {
      try {
        const request = { ...client, code, extraParams: { code_verifier: verifier } };
        return (await exchangeCodeAsync(request, endpoints)).accessToken;
      } catch (cause) {
        throw new SandiqError(cause.code === "invalid_grant" ? "refused" : "unreachable", {
          cause
        });
      }
    }
  };
}

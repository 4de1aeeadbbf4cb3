import { z } from "zod";
import { validate } from "../http/requests.js";

const CODES_BY_FIELD = {
  client_id: "invalid_client",
  redirect_uri: "invalid_redirect_uri",
  grant_type: "unsupported_grant_type"
};

/** A reader of OAuth parameters that must name our app and one of its own redirect addresses. */
export default function oauthParameters(redirectUris, fields) {
  const schema = z.object({
    client_id: z.literal("sandiq"),
    redirect_uri: z.enum(redirectUris),
    ...fields
  });
  return (input) => validate(schema, input, (issue) => CODES_BY_FIELD[issue.path[0]]);
}

import ipaddr from "ipaddr.js";
import { resumeSession } from "../database/accounts.js";
import { ApiError } from "../errors.js";
import { sha256 } from "../secrets.js";

/** Returns what the schema makes of the input. `codeOf(issue)` may give a fault its own code. */
export function validate(schema, input, codeOf = () => undefined) {
  const { data, error } = schema.safeParse(input);
  if (!error) return data;
  const issue = error.issues.find(codeOf) ?? error.issues[0];
  const message = `${issue.path.join(".") || "body"}: ${issue.message}`.slice(0, 200);
  throw new ApiError(codeOf(issue) ?? "invalid_request", { message });
}

export function tokenHashOf(request) {
  const token = request.get("Authorization")?.match(/^Bearer +(\S+)$/i)?.[1];
  if (!token) throw new ApiError("unauthorized");
  return sha256(token);
}

export const requireAccount = (db) => async (request, response, next) => {
  response.locals.account = await resumeSession(db, tokenHashOf(request));
  if (!response.locals.account) throw new ApiError("unauthorized");
  next();
};

/** Whom a limit counts: an IPv4 address, or the /64 that one IPv6 subscriber holds. */
export function clientOf(request) {
  if (!ipaddr.isValid(request.ip)) return "unknown";
  const address = ipaddr.process(request.ip);
  return address.kind() === "ipv4" ? address.toString() : address.parts.slice(0, 4).join(":");
}

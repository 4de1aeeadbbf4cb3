import { ApiError } from "../errors.js";

const CODES_BY_STATUS = { 413: "body_too_large", 415: "unsupported_media_type" };

// Express's own 4xx errors can quote the body, so their messages are not passed on.
function asApiError(error) {
  if (error instanceof ApiError) return error;
  if (error.type === "entity.parse.failed") return new ApiError("invalid_json");
  if (error.status < 500) return new ApiError(CODES_BY_STATUS[error.status] ?? "invalid_request");
  return new ApiError("internal_error", { cause: error });
}

/** Gives the reply a failure's status and headers, and returns the ApiError for its body. */
export function refuse(response, failure) {
  const error = asApiError(failure);
  response.locals.error = error;
  response.status(error.status);
  if (error.details.retryAfter) response.set("Retry-After", error.details.retryAfter);
  if (error.status === 401) response.set("WWW-Authenticate", "Bearer");
  return error;
}

export function replyWithError(failure, request, response, _next) {
  const { code, message } = refuse(response, failure);
  response.json({ error: code, message });
}

/** Logs a route's pattern and its outcome, and nothing that the client wrote or is known by. */
export const logReplies = (logger) => (request, response, next) => {
  const start = performance.now();
  response.on("finish", () => {
    const { error } = response.locals;
    const line = {
      method: request.method,
      route: request.route?.path,
      status: response.statusCode,
      error: error?.code,
      ms: Math.round(performance.now() - start)
    };
    if (line.status < 500) logger.info(line, "Replied");
    else logger.error({ ...line, failure: error?.cause }, "Failed");
  });
  next();
};

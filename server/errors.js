/** Every error that a client can get: its stable code, status and message. */
export const ERRORS = {
  invalid_request: [400, "The request is not well formed."],
  invalid_json: [400, "The body is not valid JSON."],
  too_many_items: [400, "There are too many items."],
  text_too_long: [400, "A text is too long."],
  unknown_field: [400, "An item has a field other than id and text."],
  invalid_client: [400, "The client_id is not known."],
  invalid_redirect_uri: [400, "The redirect_uri is not the app's own."],
  unsupported_grant_type: [400, "The grant_type must be authorization_code."],
  invalid_grant: [400, "The authorization code is used, expired or not this verifier's."],
  phone_invalid: [400, "This is not a mobile number."],
  mail_invalid: [400, "This is not a mail address."],
  phone_not_offered: [400, "This server sends no SMS."],
  mail_not_offered: [400, "This server sends no mail."],
  country_not_offered: [400, "This server sends no SMS to that country."],
  mail_refused: [400, "The mail server does not accept this address."],
  code_malformed: [400, "A code has six digits."],
  code_wrong: [400, "The code is wrong."],
  code_expired: [400, "The code is used, expired or out of guesses."],
  unauthorized: [401, "A valid bearer token is needed."],
  cross_site: [403, "The form was sent from another site."],
  not_found: [404, "There is no such route."],
  body_too_large: [413, "The body is too large."],
  unsupported_media_type: [415, "The body must be uncompressed application/json in UTF-8."],
  rate_limited: [429, "A limit was reached. Try again after Retry-After seconds."],
  busy: [429, "Too many batches are waiting. Try again after Retry-After seconds."],
  sms_paused: [429, "Today's SMS budget is spent."],
  internal_error: [500, "The server failed."],
  unavailable: [503, "The database cannot be reached."],
  delivery_failed: [503, "The code could not be sent."]
};

export class ApiError extends Error {
  /** `details` can hold `retryAfter` in seconds, and figures for the sign-in page's wording. */
  constructor(code, { message, cause, ...details } = {}) {
    const [status, usualMessage] = ERRORS[code];
    super(message ?? usualMessage, { cause });
    this.name = "ApiError";
    this.code = code;
    this.status = status;
    this.details = details;
  }
}

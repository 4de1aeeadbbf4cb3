import { setImmediate as nextTurn } from "node:timers/promises";
import express from "express";
import pLimit from "p-limit";
import { z } from "zod";
import { ApiError } from "../errors.js";
import { requireAccount, validate } from "../http/requests.js";

const MAX_ITEMS = 20;
const MAX_TEXT_LENGTH = 4000;
const MAX_ID_LENGTH = 128;
// Room for a full batch in which every character is an escaped surrogate pair.
const MAX_BODY = "1mb";
const SECONDS_TO_CATCH_UP = 30;

const item = z.strictObject({
  id: z.string().min(1).max(MAX_ID_LENGTH),
  text: z.string().max(MAX_TEXT_LENGTH)
});
// Counted first, so that a list of half a million faults is not gone through.
const batch = z
  .custom((list) => !Array.isArray(list) || list.length <= MAX_ITEMS, {
    error: `Too big: expected at most ${MAX_ITEMS} items`
  })
  .pipe(z.array(item));

function codeOf({ code, path }) {
  if (code === "custom") return "too_many_items";
  if (code === "unrecognized_keys") return "unknown_field";
  if (code === "too_big" && path[1] === "text") return "text_too_long";
}

export default function sortRoutes({ db, limiter, sorter, maxWaitingBatches = 400 }) {
  const json = express.json({ limit: MAX_BODY, inflate: false, strict: false });
  // One batch in each turn of the event loop, so that sign-in never waits behind the whole queue.
  const queue = pLimit(1);
  const sortInTurn = (items) => queue(() => nextTurn().then(() => sorter.sort(items)));

  return express.Router().post("/sort", requireAccount(db), json, async (request, response) => {
    if (request.is("json") === false) throw new ApiError("unsupported_media_type");
    const items = validate(batch, request.body, codeOf);
    const { account } = response.locals;
    const refund = await limiter.take({ textsPerAccount: [account.id] }, items.length || 1);
    if (queue.pendingCount >= maxWaitingBatches) {
      await refund();
      throw new ApiError("busy", { retryAfter: SECONDS_TO_CATCH_UP });
    }
    response.json(await sortInTurn(items));
  });
}

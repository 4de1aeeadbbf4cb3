import cors from "cors";
import express from "express";
import helmet from "helmet";
import { ApiError } from "./errors.js";
import { logReplies, replyWithError } from "./http/replies.js";
import { createLimiter } from "./limits.js";
import accountRoutes from "./routes/account.js";
import pageAssetRoutes from "./routes/pageAssets.js";
import signInPageRoutes from "./routes/signInPage.js";
import sortRoutes from "./routes/sort.js";
import createChannels from "./signIn/channels.js";
import createSignIn from "./signIn/createSignIn.js";

const APP_SCHEME = "sandiq:";

function securityHeaders(appOrigins) {
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        baseUri: ["'none'"],
        objectSrc: ["'none'"],
        frameAncestors: ["'none'"],
        // Browsers hold a form's redirect to this list too.
        formAction: ["'self'", APP_SCHEME, ...appOrigins]
      }
    },
    // In a browser the page is a popup, which reports to the window that opened it.
    crossOriginOpenerPolicy: appOrigins.length === 0,
    xFrameOptions: { action: "deny" }
  });
}

/**
 * `mail` and `sms` are senders, `{ send(message) }`, and either may be absent. `appOrigins` are
 * web origins that run the app: each may call the API, and be redirected to at /signed-in.
 */
export default function createApp(parts) {
  const { db, sortingDb, limits, logger, trustProxy = false, appOrigins = [] } = parts;
  const redirectUris = [`${APP_SCHEME}/`, ...appOrigins].map((origin) => `${origin}/signed-in`);
  const limiter = createLimiter(db, limits);
  const signIn = createSignIn({ db, limiter, channels: createChannels({ ...parts, limiter }) });

  const app = express().set("trust proxy", trustProxy).disable("etag").disable("x-powered-by");
  app.use(logReplies(logger), securityHeaders(appOrigins));
  if (appOrigins.length) {
    app.use(cors({ origin: appOrigins, exposedHeaders: "Retry-After", maxAge: 600 }));
  }
  app.use("/auth/assets", pageAssetRoutes());
  app.use((request, response, next) => {
    response.set("Cache-Control", "no-store");
    next();
  });
  app.use(sortRoutes({ ...parts, db: sortingDb, limiter: createLimiter(sortingDb, limits) }));
  app.use(signInPageRoutes({ signIn, redirectUris }));
  app.use(accountRoutes({ db, signIn, redirectUris }));
  app.get("/health", async (request, response) => {
    await db.query("SELECT 1");
    response.json({ status: "ok" });
  });
  app.use((request, response, next) => next(new ApiError("not_found")));
  return app.use(replyWithError);
}

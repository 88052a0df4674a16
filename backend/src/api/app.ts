import { OpenAPIHono } from "@hono/zod-openapi";
import { Hono, type MiddlewareHandler } from "hono";
import { bodyLimit } from "hono/body-limit";
import { HTTPException } from "hono/http-exception";
import { routePath } from "hono/route";
import type { Logger } from "pino";

import type { Context } from "../services/context";
import { type PdfProcessLimits, PdfReader } from "../services/pdf-reader";
import { ServiceError, invalidRequest } from "../services/service-error";
import type { Identify } from "../services/sessions";
import { errorHandler, errorReply } from "./errors";
import { type ApiEnv, type GuardOptions, createGuards } from "./guards";
import { MAX_BODY_BYTES } from "./limits";
import { type Api, BASE_PATH } from "./route-parts";
import { addAccountRoutes } from "./routes/account";
import { addBreakRoutes } from "./routes/breaks";
import { addCalendarFeedRoutes } from "./routes/calendar-feeds";
import { addTypeRoutes } from "./routes/garbage-types";
import { addHealthRoute } from "./routes/health";
import { addHolidayRoute } from "./routes/holidays";
import { addHouseholdRoutes } from "./routes/households";
import { addInviteRoutes } from "./routes/invites";
import { addKeyCookieRoutes } from "./routes/key-cookie";
import { addLeafletRoute } from "./routes/leaflets";
import { type ReminderDelivery, addReminderRoutes } from "./routes/reminders";
import { addVoiceRoutes } from "./routes/voice";
import { createWebApp } from "./web-app";

type AppOptions = GuardOptions & {
  log: Logger;
  identify: Identify;
  reminders: ReminderDelivery;
  pdfLimits?: Partial<PdfProcessLimits>;
  webRoot: string | undefined;
  maxHouseholds: number | undefined;
};

/** Sets the headers of every API reply. Logs the route's pattern, never the path's values. */
function stampAndLog(ctx: Context, log: Logger): MiddlewareHandler<ApiEnv> {
  return async (c, next) => {
    const started = performance.now();
    c.env.outgoing.setHeader("Cache-Control", "no-store");
    c.env.outgoing.setHeader("X-Content-Type-Options", "nosniff");
    // In milliseconds, which the Date header lacks. Devices correct their edit stamps by it.
    c.env.outgoing.setHeader("Server-Time", ctx.now());
    await next();
    const { method } = c.req;
    const { status } = c.res;
    const level = method === "GET" && status < 400 ? "debug" : "info";
    if (!log.isLevelEnabled(level)) return;
    log[level](
      { method, route: routePath(c), status, ms: Math.round(performance.now() - started) },
      "request",
    );
  };
}

const countAndLimit = bodyLimit({ maxSize: MAX_BODY_BYTES });

/**
 * Checks Content-Length if there is one, and counts bytes only otherwise. Hono's counter opens the
 * body as a web stream, which stalls the client's next request if it is left unread.
 */
const limitBody: MiddlewareHandler = (c, next) => {
  const declared = c.req.header("content-length");
  if (declared === undefined) return countAndLimit(c, next);
  if (Number(declared) > MAX_BODY_BYTES) throw new HTTPException(413);
  return next();
};

function createApi(ctx: Context, options: AppOptions): Api {
  const api: Api = new OpenAPIHono({
    defaultHook: (result) => {
      if (!result.success) throw invalidRequest(result.error);
    },
  });
  api.use(stampAndLog(ctx, options.log));
  const guards = createGuards(ctx, options);
  // A PDF has its own, larger size limit, so its route is added before the JSON limit.
  addLeafletRoute(api, new PdfReader(ctx, options.pdfLimits), guards);
  api.on(["POST", "PUT", "PATCH"], "*", limitBody);

  addHealthRoute(api, ctx, guards);
  addHolidayRoute(api, guards);
  addAccountRoutes(api, ctx, guards, options, options.reminders.streams);
  addKeyCookieRoutes(api, ctx, guards, options.identify);
  addHouseholdRoutes(api, ctx, guards, options.maxHouseholds);
  addInviteRoutes(api, ctx, guards);
  addTypeRoutes(api, ctx, guards);
  addBreakRoutes(api, ctx, guards);
  addReminderRoutes(api, ctx, guards, options.reminders);
  addCalendarFeedRoutes(api, ctx, guards);
  addVoiceRoutes(api, ctx, guards);

  for (const scheme of ["session", "skillSecret"]) {
    api.openAPIRegistry.registerComponent("securitySchemes", scheme, {
      type: "http",
      scheme: "bearer",
    });
  }
  // Built on the first request for it, which most servers never get.
  let document: object | undefined;
  api.get("/openapi.json", guards.anyone.middleware, (c) => {
    document ??= api.getOpenAPI31Document({
      openapi: "3.1.0",
      info: { title: "Garbage Collection Schedule", version: "1" },
      servers: [{ url: BASE_PATH }],
    });
    return c.json(document);
  });
  return api;
}

export function createApp(ctx: Context, options: AppOptions): Hono<ApiEnv> {
  const app = new Hono<ApiEnv>()
    .onError(errorHandler(options.log))
    .notFound((c) => errorReply(c, new ServiceError("not_found")))
    .route(BASE_PATH, createApi(ctx, options))
    .all("/api/*", (c) => c.notFound());
  return options.webRoot ? app.route("/", createWebApp(options.webRoot)) : app;
}

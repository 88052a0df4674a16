// The middleware that decides who may call a route, and how often.
import { timingSafeEqual } from "node:crypto";

import type { HttpBindings } from "@hono/node-server";
import type { Context as HonoContext, MiddlewareHandler } from "hono";

import { type Caller, endedWithAccount, findCaller } from "../services/callers";
import type { Context } from "../services/context";
import { RateLimiter } from "../services/rate-limiter";
import { fingerprint } from "../services/secrets";
import { ServiceError } from "../services/service-error";
import type { Rates } from "./limits";

export type ApiEnv = { Bindings: HttpBindings; Variables: { caller: Caller } };

/** Spread into a route's definition: its middleware, and its OpenAPI security entry. */
type Guard = { middleware: MiddlewareHandler<ApiEnv>; security: Record<string, string[]>[] };

export type Guards = {
  anyone: Guard;
  signingIn: Guard;
  signedIn: Guard;
  skill: Guard;
  limiters: Record<keyof Rates, RateLimiter>;
};

export type GuardOptions = { rates: Rates; trustedProxies: number; voiceSkillSecret: string };

function bearerOf(c: HonoContext): string {
  return /^bearer +(\S+)$/i.exec(c.req.header("authorization") ?? "")?.[1] ?? "";
}

/**
 * The client's address. Each trusted proxy appends its peer to X-Forwarded-For. Earlier entries
 * were written by the client, and cannot be trusted.
 */
function addressOf(c: HonoContext<ApiEnv>, trustedProxies: number): string {
  const forwarded = c.req.header("x-forwarded-for")?.split(",") ?? [];
  const hops = [...forwarded, c.env.incoming.socket.remoteAddress ?? ""];
  return hops[Math.max(0, hops.length - 1 - trustedProxies)]?.trim() ?? "";
}

export function createGuards(ctx: Context, options: GuardOptions): Guards {
  const limiters = Object.fromEntries(
    Object.entries(options.rates).map(([name, rate]) => [name, new RateLimiter(rate)]),
  ) as Guards["limiters"];
  const skillFingerprint = Buffer.from(fingerprint(options.voiceSkillSecret));

  const byAddress = (limiter: RateLimiter): Guard => ({
    security: [],
    middleware: async (c, next) => {
      await limiter.consume(addressOf(c, options.trustedProxies));
      await next();
    },
  });

  async function turnAway(c: HonoContext<ApiEnv>): Promise<never> {
    await limiters.anonymous.consume(addressOf(c, options.trustedProxies));
    const isDeleted = await endedWithAccount(ctx, bearerOf(c));
    throw new ServiceError(isDeleted ? "account_deleted" : "unauthenticated");
  }

  return {
    limiters,
    anyone: byAddress(limiters.anonymous),
    signingIn: byAddress(limiters.signIns),
    signedIn: {
      security: [{ session: [] }],
      middleware: async (c, next) => {
        const caller = (await findCaller(ctx, bearerOf(c))) ?? (await turnAway(c));
        await limiters.signedIn.consume(caller.userId);
        c.set("caller", caller);
        await next();
      },
    },
    skill: {
      security: [{ skillSecret: [] }],
      middleware: async (c, next) => {
        const offered = Buffer.from(fingerprint(bearerOf(c)));
        if (!timingSafeEqual(offered, skillFingerprint)) await turnAway(c);
        await next();
      },
    },
  };
}

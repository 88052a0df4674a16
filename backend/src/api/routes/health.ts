import { API_LEVEL } from "@garbage/protocol";
import { createRoute, z } from "@hono/zod-openapi";

import type { Context } from "../../services/context";
import { HealthCheck } from "../../services/health";
import type { Guards } from "../guards";
import { type Api, replies } from "../route-parts";

/** Call this before adding the other routes, since its middleware records their failures. */
export function addHealthRoute(api: Api, ctx: Context, { anyone }: Guards): void {
  const health = new HealthCheck(ctx);
  api.use(async (c, next) => {
    await next();
    health.noteFailure(c.error);
  });

  api.openapi(
    createRoute({
      ...anyone,
      method: "get",
      path: "/health",
      summary: "Succeeds while the database can be written, and tells the API level",
      responses: replies(z.object({ status: z.literal("ok"), apiLevel: z.int() })),
    }),
    async (c) => {
      await health.check();
      return c.json({ status: "ok", apiLevel: API_LEVEL } as const, 200);
    },
  );
}

import { createRoute, z } from "@hono/zod-openapi";

import type { Context } from "../../services/context";
import { checkHealth } from "../../services/health";
import { holidaysOfYear } from "../../services/holidays";
import type { Guards } from "../guards";
import { type Api, replies } from "../route-parts";

const holidaySchema = z
  .object({ date: z.iso.date(), name: z.string(), nameEn: z.string() })
  .meta({ id: "Holiday" });

export function addPublicRoutes(api: Api, ctx: Context, { anyone }: Guards): void {
  api.openapi(
    createRoute({
      ...anyone,
      method: "get",
      path: "/health",
      summary: "Succeeds once the database answers",
      responses: replies(z.object({ status: z.literal("ok") })),
    }),
    async (c) => c.json(await checkHealth(ctx), 200),
  );

  api.openapi(
    createRoute({
      ...anyone,
      method: "get",
      path: "/holidays",
      summary: "A year's Japanese public holidays, ascending",
      request: {
        query: z.object({
          year: z.coerce.number().int().min(1, "out_of_range").max(9999, "out_of_range"),
        }),
      },
      responses: replies(z.array(holidaySchema)),
    }),
    (c) => c.json(holidaysOfYear(c.req.valid("query").year), 200),
  );
}

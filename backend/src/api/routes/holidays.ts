import { createRoute, z } from "@hono/zod-openapi";

import { holidaySchema, holidaysOfYear } from "../../services/holidays";
import type { Guards } from "../guards";
import { type Api, replies } from "../route-parts";

export function addHolidayRoute(api: Api, { anyone }: Guards): void {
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

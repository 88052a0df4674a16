import { createRoute, z } from "@hono/zod-openapi";

import { breakFieldsSchema, breakSettingSchema, writeBreaks } from "../../services/breaks";
import type { Context } from "../../services/context";
import { changedSchema, editQuery, editReply } from "../edit-parts";
import type { Guards } from "../guards";
import { type Api, body, replies } from "../route-parts";
import { idParams, instantSchema } from "../schemas";

export function addBreakRoutes(api: Api, ctx: Context, { signedIn }: Guards): void {
  api.openapi(
    createRoute({
      ...signedIn,
      method: "put",
      path: "/households/{id}/breaks",
      summary: "Save the days on which nothing is collected. The newer updatedAt wins",
      request: {
        params: idParams,
        query: editQuery,
        body: body(
          breakFieldsSchema
            .partial({ collectsAtNewYear: true })
            .extend({ updatedAt: instantSchema, changed: changedSchema(breakFieldsSchema) }),
        ),
      },
      responses: replies(
        breakSettingSchema.extend({ applied: z.boolean(), previous: breakFieldsSchema.optional() }),
      ),
    }),
    async (c) => {
      const { updatedAt, changed, ...fields } = c.req.valid("json");
      const edit = { fields, updatedAt, changed };
      const result = await writeBreaks(ctx, c.get("caller").userId, c.req.valid("param").id, edit);
      return c.json(editReply(result, c.req.valid("query")), 200);
    },
  );
}

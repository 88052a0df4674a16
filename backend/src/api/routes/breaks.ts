import { isBreakKey } from "@garbage/protocol";
import { createRoute } from "@hono/zod-openapi";

import {
  MONTH_SELECTOR,
  breakFieldsSchema,
  breakSettingSchema,
  writeBreaks,
} from "../../services/breaks";
import type { Context } from "../../services/context";
import { changeShape, editQuery, editReply, outcomeShape } from "../edit-parts";
import type { Guards } from "../guards";
import { type Api, body, replies } from "../route-parts";
import { idParams, instantSchema } from "../schemas";

const isKey = (key: string): boolean =>
  isBreakKey(key) || MONTH_SELECTOR.test(key) || key === "collectsAtNewYear";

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
            .extend({ updatedAt: instantSchema, ...changeShape(isKey) }),
        ),
      },
      responses: replies(
        breakSettingSchema.extend({ ...outcomeShape, previous: breakFieldsSchema.optional() }),
      ),
    }),
    async (c) => {
      const { updatedAt, changed, changedAt, baseUpdatedAt, ...fields } = c.req.valid("json");
      const edit = { fields, updatedAt, changed, changedAt, baseUpdatedAt };
      const result = await writeBreaks(ctx, c.get("caller").userId, c.req.valid("param").id, edit);
      return c.json(editReply(result, c.req.valid("query")), 200);
    },
  );
}

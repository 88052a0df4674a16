import { DAY_FIELDS } from "@garbage/protocol";
import { garbageTypeFieldsSchema, isIsoDate } from "@garbage/recurrence";
import { createRoute, z } from "@hono/zod-openapi";

import type { Context } from "../../services/context";
import { listTypes, writeType } from "../../services/garbage-types";
import { changeShape, editQuery, editReply, outcomeShape } from "../edit-parts";
import type { Guards } from "../guards";
import { type Api, body, replies } from "../route-parts";
import { idParams, idSchema, instantSchema } from "../schemas";

const stampedTypeSchema = garbageTypeFieldsSchema.extend({
  householdId: idSchema,
  updatedAt: instantSchema,
});

const storedTypeSchema = stampedTypeSchema
  .extend({ id: idSchema, updatedBy: idSchema.nullable() })
  .meta({ id: "GarbageType" });

const writeResultSchema = z
  .object({
    ...outcomeShape,
    type: z.union([storedTypeSchema, z.null()]),
    previous: garbageTypeFieldsSchema.nullish(),
  })
  .meta({ id: "WriteResult" });

const isKey = (key: string): boolean =>
  isIsoDate(key) || (Object.hasOwn(garbageTypeFieldsSchema.shape, key) && !(key in DAY_FIELDS));

export function addTypeRoutes(api: Api, ctx: Context, { signedIn }: Guards): void {
  api.openapi(
    createRoute({
      ...signedIn,
      method: "get",
      path: "/households/{id}/types",
      summary: "The household's garbage types, in creation order",
      request: { params: idParams },
      responses: replies(z.array(storedTypeSchema)),
    }),
    async (c) => c.json(await listTypes(ctx, c.get("caller").userId, c.req.valid("param").id), 200),
  );

  api.openapi(
    createRoute({
      ...signedIn,
      method: "put",
      path: "/types/{id}",
      summary: "Create or edit a garbage type. The newer updatedAt wins",
      request: {
        params: idParams,
        query: editQuery,
        body: body(stampedTypeSchema.extend(changeShape(isKey))),
      },
      responses: replies(writeResultSchema),
    }),
    async (c) => {
      const { householdId, updatedAt, changed, changedAt, baseUpdatedAt, ...fields } =
        c.req.valid("json");
      const edit = {
        ...c.req.valid("param"),
        householdId,
        updatedAt,
        changed,
        changedAt,
        baseUpdatedAt,
        fields,
      };
      const result = await writeType(ctx, c.get("caller").userId, edit);
      return c.json(editReply(result, c.req.valid("query")), 200);
    },
  );

  api.openapi(
    createRoute({
      ...signedIn,
      method: "delete",
      path: "/types/{id}",
      summary: "Delete a garbage type. The newer updatedAt wins",
      request: { params: idParams, query: editQuery.extend({ updatedAt: instantSchema }) },
      responses: replies(writeResultSchema),
    }),
    async (c) => {
      const query = c.req.valid("query");
      const edit = { ...c.req.valid("param"), updatedAt: query.updatedAt, fields: null };
      return c.json(editReply(await writeType(ctx, c.get("caller").userId, edit), query), 200);
    },
  );
}

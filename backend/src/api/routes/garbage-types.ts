import { createRoute, z } from "@hono/zod-openapi";
import type { TypedResponse } from "hono";

import type { Context } from "../../services/context";
import { type GarbageType, listTypesAsJson, writeType } from "../../services/garbage-types";
import type { Guards } from "../guards";
import { type Api, body, replies } from "../route-parts";
import { idParams, instantSchema, storedTypeSchema, typeEditSchema } from "../schemas";

const writeResultSchema = z
  .object({ applied: z.boolean(), type: z.union([storedTypeSchema, z.null()]) })
  .meta({ id: "WriteResult" });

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
    async (c) => {
      const json = await listTypesAsJson(ctx, c.get("caller").userId, c.req.valid("param").id);
      const reply: Response = c.body(json, 200, { "Content-Type": "application/json" });
      return reply as Response & TypedResponse<GarbageType[], 200, "json">;
    },
  );

  api.openapi(
    createRoute({
      ...signedIn,
      method: "put",
      path: "/types/{id}",
      summary: "Create or replace a garbage type. The newer updatedAt wins",
      request: { params: idParams, body: body(typeEditSchema) },
      responses: replies(writeResultSchema),
    }),
    async (c) => {
      const { householdId, updatedAt, ...fields } = c.req.valid("json");
      const edit = { ...c.req.valid("param"), householdId, updatedAt };
      return c.json(await writeType(ctx, c.get("caller").userId, edit, fields), 200);
    },
  );

  api.openapi(
    createRoute({
      ...signedIn,
      method: "delete",
      path: "/types/{id}",
      summary: "Delete a garbage type. The newer updatedAt wins",
      request: { params: idParams, query: z.object({ updatedAt: instantSchema }) },
      responses: replies(writeResultSchema),
    }),
    async (c) => {
      const edit = { ...c.req.valid("param"), ...c.req.valid("query") };
      return c.json(await writeType(ctx, c.get("caller").userId, edit, null), 200);
    },
  );
}

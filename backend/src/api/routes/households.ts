import { householdNameSchema } from "@garbage/protocol";
import { createRoute, z } from "@hono/zod-openapi";

import type { Context } from "../../services/context";
import {
  createHousehold,
  deleteHousehold,
  householdSchema,
  removeMember,
  renameHousehold,
  transferOwnership,
} from "../../services/households";
import type { Guards } from "../guards";
import { type Api, EMPTY_REPLY, body, replies } from "../route-parts";
import { idParams, idSchema } from "../schemas";

/** An IANA zone name in any case, stored in its canonical spelling. */
const timezoneSchema = z.string().transform((name, { issues }) => {
  try {
    const timeZone = name.normalize("NFKC").trim();
    return new Intl.DateTimeFormat("en", { timeZone }).resolvedOptions().timeZone;
  } catch {
    issues.push({ code: "custom", message: "invalid", input: name });
    return z.NEVER;
  }
});

export function addHouseholdRoutes(
  api: Api,
  ctx: Context,
  { signedIn }: Guards,
  maxHouseholds: number | undefined,
): void {
  api.openapi(
    createRoute({
      ...signedIn,
      method: "post",
      path: "/households",
      summary: "Create a household and become its owner. The zone defaults to Asia/Tokyo",
      request: {
        body: body(z.object({ name: householdNameSchema, timezone: timezoneSchema.optional() })),
      },
      responses: replies(householdSchema),
    }),
    async (c) => {
      const { userId } = c.get("caller");
      return c.json(await createHousehold(ctx, userId, c.req.valid("json"), maxHouseholds), 200);
    },
  );

  api.openapi(
    createRoute({
      ...signedIn,
      method: "patch",
      path: "/households/{id}",
      summary: "Rename (owner)",
      request: { params: idParams, body: body(z.object({ name: householdNameSchema })) },
      responses: replies(householdSchema),
    }),
    async (c) => {
      const { id } = c.req.valid("param");
      const { name } = c.req.valid("json");
      return c.json(await renameHousehold(ctx, c.get("caller").userId, id, name), 200);
    },
  );

  api.openapi(
    createRoute({
      ...signedIn,
      method: "delete",
      path: "/households/{id}",
      summary: "Delete with its types, invites, memberships and speaker links (owner)",
      request: { params: idParams },
      responses: EMPTY_REPLY,
    }),
    async (c) => {
      await deleteHousehold(ctx, c.get("caller").userId, c.req.valid("param").id);
      return c.body(null, 204);
    },
  );

  api.openapi(
    createRoute({
      ...signedIn,
      method: "post",
      path: "/households/{id}/transfer",
      summary: "Make a member the owner (owner)",
      request: { params: idParams, body: body(z.object({ userId: idSchema })) },
      responses: replies(householdSchema),
    }),
    async (c) => {
      const { id } = c.req.valid("param");
      const { userId } = c.req.valid("json");
      return c.json(await transferOwnership(ctx, c.get("caller").userId, id, userId), 200);
    },
  );

  api.openapi(
    createRoute({
      ...signedIn,
      method: "delete",
      path: "/households/{id}/members/{userId}",
      summary: "Remove a member (owner), or leave by naming yourself",
      request: { params: idParams.extend({ userId: idSchema }) },
      responses: EMPTY_REPLY,
    }),
    async (c) => {
      const { id, userId } = c.req.valid("param");
      await removeMember(ctx, c.get("caller").userId, id, userId);
      return c.body(null, 204);
    },
  );
}

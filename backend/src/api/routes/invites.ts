import { createRoute, z } from "@hono/zod-openapi";

import type { Context } from "../../services/context";
import { householdSchema } from "../../services/households";
import { createInvite, joinHousehold, listInvites, withdrawInvite } from "../../services/invites";
import type { Guards } from "../guards";
import { type Api, EMPTY_REPLY, body, replies } from "../route-parts";
import { idParams, instantSchema } from "../schemas";

const inviteSchema = z
  .object({ code: z.string(), expiresAt: instantSchema })
  .meta({ id: "Invite" });

/** A code travels in a body, never in an address, which a proxy would log. */
const codeBody = body(z.object({ code: z.string() }));

export function addInviteRoutes(api: Api, ctx: Context, { signedIn, limiters }: Guards): void {
  api.openapi(
    createRoute({
      ...signedIn,
      method: "post",
      path: "/households/join",
      summary: "Join by invite code, or by a link or message that holds one",
      request: { body: codeBody },
      responses: replies(householdSchema),
    }),
    async (c) => {
      const { userId } = c.get("caller");
      const join = () => joinHousehold(ctx, userId, c.req.valid("json").code);
      return c.json(await limiters.inviteGuesses.guess(userId, join), 200);
    },
  );

  api.openapi(
    createRoute({
      ...signedIn,
      method: "post",
      path: "/households/{id}/invites",
      summary: "Create an invite code that works once, for 7 days (owner)",
      request: { params: idParams },
      responses: replies(inviteSchema),
    }),
    async (c) =>
      c.json(await createInvite(ctx, c.get("caller").userId, c.req.valid("param").id), 200),
  );

  api.openapi(
    createRoute({
      ...signedIn,
      method: "get",
      path: "/households/{id}/invites",
      summary: "The invite codes that are still open (owner)",
      request: { params: idParams },
      responses: replies(z.array(inviteSchema)),
    }),
    async (c) =>
      c.json(await listInvites(ctx, c.get("caller").userId, c.req.valid("param").id), 200),
  );

  api.openapi(
    createRoute({
      ...signedIn,
      method: "post",
      path: "/households/{id}/invites/withdraw",
      summary: "Withdraw an open invite code (owner)",
      request: { params: idParams, body: codeBody },
      responses: EMPTY_REPLY,
    }),
    async (c) => {
      const { id } = c.req.valid("param");
      const { code } = c.req.valid("json");
      await withdrawInvite(ctx, c.get("caller").userId, id, code);
      return c.body(null, 204);
    },
  );
}

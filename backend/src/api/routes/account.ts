import { displayNameSchema } from "@garbage/protocol";
import { createRoute, z } from "@hono/zod-openapi";
import { etag } from "hono/etag";

import { deleteAccount, getAccount, renameUser } from "../../services/accounts";
import type { Context } from "../../services/context";
import { departureSchema } from "../../services/departures";
import { householdSchema } from "../../services/households";
import { type Identify, signIn, signOut } from "../../services/sessions";
import type { Guards } from "../guards";
import type { ReminderStreams } from "../reminder-streams";
import { type Api, EMPTY_REPLY, body, replies } from "../route-parts";
import { idSchema, storedReminderSchema, userSchema } from "../schemas";

const accountSchema = z
  .object({
    user: userSchema,
    household: z.union([householdSchema, z.null()]),
    reminder: storedReminderSchema,
    departure: departureSchema.optional(),
  })
  .meta({ id: "Account" });

export function addAccountRoutes(
  api: Api,
  ctx: Context,
  { signingIn, signedIn }: Guards,
  { identify, maxHouseholds }: { identify: Identify; maxHouseholds: number | undefined },
  streams: ReminderStreams,
): void {
  api.openapi(
    createRoute({
      ...signingIn,
      method: "post",
      path: "/auth/session",
      summary: "Sign in with an account key. With a displayName, an unknown key becomes an account",
      request: {
        body: body(z.object({ credential: z.string(), displayName: displayNameSchema.optional() })),
      },
      responses: replies(
        z.object({ token: z.string(), user: userSchema, householdId: idSchema.nullable() }),
      ),
    }),
    async (c) => {
      const { credential, displayName } = c.req.valid("json");
      return c.json(await signIn(ctx, identify(credential), displayName, maxHouseholds), 200);
    },
  );

  api.openapi(
    createRoute({
      ...signedIn,
      method: "delete",
      path: "/auth/session",
      summary: "Sign out: revoke this token",
      responses: EMPTY_REPLY,
    }),
    async (c) => {
      await signOut(ctx, c.get("caller"));
      streams.closeSession(c.get("caller"));
      return c.body(null, 204);
    },
  );

  api.openapi(
    createRoute({
      ...signedIn,
      method: "get",
      path: "/me",
      summary: "The user, their household with its members, and their reminder setting",
      middleware: [signedIn.middleware, etag()] as const,
      responses: {
        ...replies(accountSchema),
        304: { description: "For If-None-Match: neither this nor any type has changed" },
      },
    }),
    async (c) => {
      const { account, version } = await getAccount(ctx, c.get("caller").userId);
      return c.json(account, 200, { ETag: `"${version}"` });
    },
  );

  api.openapi(
    createRoute({
      ...signedIn,
      method: "patch",
      path: "/me",
      summary: "Change the user's name",
      request: { body: body(z.object({ displayName: displayNameSchema })) },
      responses: replies(accountSchema),
    }),
    async (c) =>
      c.json(await renameUser(ctx, c.get("caller").userId, c.req.valid("json").displayName), 200),
  );

  api.openapi(
    createRoute({
      ...signedIn,
      method: "delete",
      path: "/me",
      summary: "Delete the account, and the household of an owner who has no members",
      request: {
        query: z.object({
          household: idSchema.optional().meta({
            description:
              'The household that the user agreed to delete, or "none". Any other is kept, with a 409',
          }),
        }),
      },
      responses: EMPTY_REPLY,
    }),
    async (c) => {
      await deleteAccount(ctx, c.get("caller"), c.req.valid("query").household);
      streams.closeUser(c.get("caller").userId);
      return c.body(null, 204);
    },
  );
}

// No other site can call these from a user's browser. A JSON body needs a preflight, which this
// server never allows, and a browser that says where a request came from must say "same-origin".
import { accountKeySchema } from "@garbage/protocol";
import { createRoute, z } from "@hono/zod-openapi";

import type { Context } from "../../services/context";
import { findKeyHolder } from "../../services/key-holders";
import { ServiceError } from "../../services/service-error";
import type { Identify } from "../../services/sessions";
import type { Guards } from "../guards";
import { readKeyCookies, writeKeyCookies } from "../key-cookies";
import { type Api, EMPTY_REPLY, body, replies } from "../route-parts";
import { idSchema } from "../schemas";

const headers = z.object({ "sec-fetch-site": z.literal("same-origin", "invalid").optional() });

const isHttps = z.boolean().meta({
  description: "Whether the page came over HTTPS, which a server behind a proxy cannot see",
});

const rememberedAccountSchema = z
  .object({ key: z.string(), userId: idSchema, displayName: z.string(), isOwner: z.boolean() })
  .meta({ id: "RememberedAccount" });

export function addKeyCookieRoutes(
  api: Api,
  ctx: Context,
  { anyone, signedIn }: Guards,
  identify: Identify,
): void {
  api.openapi(
    createRoute({
      ...signedIn,
      method: "put",
      path: "/auth/key-cookie",
      summary: "Keep the user's own account key in this browser's cookies for 400 days",
      request: { headers, body: body(z.object({ key: accountKeySchema, isHttps })) },
      responses: EMPTY_REPLY,
    }),
    async (c) => {
      const sent = c.req.valid("json");
      const holder = await findKeyHolder(ctx, identify(sent.key));
      if (holder?.userId !== c.get("caller").userId) {
        throw new ServiceError("invalid", {
          message: "key must be the account key of the signed-in user",
          fields: [{ path: "key", code: "invalid" }],
        });
      }
      writeKeyCookies(c, sent.key, sent.isHttps);
      return c.body(null, 204);
    },
  );

  api.openapi(
    createRoute({
      ...anyone,
      method: "post",
      path: "/auth/key-cookie/read",
      summary: "The account whose key this browser's cookies hold, if any",
      request: { headers, body: body(z.object({ isHttps })) },
      responses: replies(z.object({ account: z.union([rememberedAccountSchema, z.null()]) })),
    }),
    async (c) => {
      const key = accountKeySchema.safeParse(readKeyCookies(c, c.req.valid("json").isHttps)).data;
      const holder = key && (await findKeyHolder(ctx, identify(key)));
      return c.json({ account: holder ? { ...holder, key } : null }, 200);
    },
  );
}

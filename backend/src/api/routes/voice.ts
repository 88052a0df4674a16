import { createRoute, z } from "@hono/zod-openapi";

import type { Context } from "../../services/context";
import {
  createLinkCode,
  listSpeakerLinks,
  redeemLinkCode,
  revokeSpeakerLink,
} from "../../services/speaker-links";
import { answerQuery, phrasesFor } from "../../services/speech";
import type { Guards } from "../guards";
import { type Api, EMPTY_REPLY, body, replies } from "../route-parts";
import { idParams, idSchema, instantSchema, opaqueSchema } from "../schemas";

const pendingLinkSchema = z.object({
  id: idSchema,
  status: z.literal("pending"),
  linkCode: z.string(),
  codeExpiresAt: instantSchema,
});

const speakerLinkSchema = z
  .discriminatedUnion("status", [
    pendingLinkSchema,
    z.object({
      id: idSchema,
      status: z.literal("linked"),
      linkedAt: instantSchema,
      assistantUserId: z.string(),
    }),
  ])
  .meta({ id: "SpeakerLink" });

const utteranceSchema = z.object({ assistantUserId: opaqueSchema, locale: z.string().optional() });
const speechSchema = z.object({ speech: z.string() });

export function addVoiceRoutes(
  api: Api,
  ctx: Context,
  { signedIn, skill, limiters }: Guards,
): void {
  api.openapi(
    createRoute({
      ...signedIn,
      method: "get",
      path: "/voice-links",
      summary: "The household's linked speakers and its open link code (owner)",
      responses: replies(z.array(speakerLinkSchema)),
    }),
    async (c) => c.json(await listSpeakerLinks(ctx, c.get("caller").userId), 200),
  );

  api.openapi(
    createRoute({
      ...signedIn,
      method: "post",
      path: "/voice-links",
      summary: "Create a link code that works once, for 10 minutes (owner)",
      responses: replies(pendingLinkSchema),
    }),
    async (c) => c.json(await createLinkCode(ctx, c.get("caller").userId), 200),
  );

  api.openapi(
    createRoute({
      ...signedIn,
      method: "delete",
      path: "/voice-links/{id}",
      summary: "Unlink a speaker, or withdraw an open code (owner)",
      request: { params: idParams },
      responses: EMPTY_REPLY,
    }),
    async (c) => {
      await revokeSpeakerLink(ctx, c.get("caller").userId, c.req.valid("param").id);
      return c.body(null, 204);
    },
  );

  api.openapi(
    createRoute({
      ...skill,
      method: "post",
      path: "/voice/link",
      summary: "Redeem a link code for an assistant user",
      request: { body: body(utteranceSchema.extend({ linkCode: z.union([z.string(), z.int()]) })) },
      responses: replies(speechSchema),
    }),
    async (c) => {
      const { assistantUserId, linkCode, locale } = c.req.valid("json");
      await limiters.linkGuesses.guess(assistantUserId, () =>
        limiters.allLinkGuesses.guess("all", () =>
          redeemLinkCode(ctx, assistantUserId, String(linkCode)),
        ),
      );
      return c.json({ speech: phrasesFor(locale).linked }, 200);
    },
  );

  api.openapi(
    createRoute({
      ...skill,
      method: "post",
      path: "/voice/query",
      summary: 'What goes out on `day`, "today" or "tomorrow", as plain text to speak',
      request: { body: body(utteranceSchema.extend({ day: z.string() })) },
      responses: replies(speechSchema),
    }),
    async (c) => {
      const query = c.req.valid("json");
      await limiters.signedIn.consume(`assistant ${query.assistantUserId}`);
      return c.json({ speech: await answerQuery(ctx, query) }, 200);
    },
  );
}

import { ReadableStream as NodeStream } from "node:stream/web";

import { eveningTimeSchema } from "@garbage/protocol";
import { timeSchema } from "@garbage/recurrence";
import { createRoute, z } from "@hono/zod-openapi";
import { etag } from "hono/etag";

import {
  type CalendarFile,
  calendarOfFeed,
  calendarOfUser,
  createFeed,
  endFeed,
  findFeedSecret,
  userOfFeed,
} from "../../services/calendar-feeds";
import type { Context } from "../../services/context";
import type { Guards } from "../guards";
import { type Api, BASE_PATH, EMPTY_REPLY, replies } from "../route-parts";

const FEED_PATH = "/feeds/{secret}/garbage.ics";
const AS_CALENDAR = { "Content-Type": "text/calendar; charset=utf-8" };

const CALENDAR_REPLY = {
  200: { content: { "text/calendar": { schema: z.string() } }, description: "An iCalendar file" },
  default: EMPTY_REPLY.default,
};

const alarmsQuery = z.object({
  morning: timeSchema
    .optional()
    .meta({ description: "HH:mm. Adds an alarm at this time on each collection day" }),
  evening: eveningTimeSchema.optional().meta({
    description: "HH:mm, from 12:00 on. Adds an alarm on the day before each collection day",
  }),
});

const streamOf = ({ chunks }: CalendarFile): ReadableStream =>
  NodeStream.from(chunks) as ReadableStream;

const pathOf = (secret: string): string => BASE_PATH + FEED_PATH.replace("{secret}", secret);

export function addCalendarFeedRoutes(
  api: Api,
  ctx: Context,
  { anyone, signedIn, limiters }: Guards,
): void {
  api.openapi(
    createRoute({
      ...signedIn,
      method: "get",
      path: "/me/calendar-feed",
      summary: "The secret path of the user's feed, or null if they have none",
      responses: replies(z.object({ path: z.string().nullable() })),
    }),
    async (c) => {
      const secret = await findFeedSecret(ctx, c.get("caller").userId);
      return c.json({ path: secret ? pathOf(secret) : null }, 200);
    },
  );

  api.openapi(
    createRoute({
      ...signedIn,
      method: "post",
      path: "/me/calendar-feed",
      summary: "Make a feed, and end the user's last. `path` is from the server's root",
      responses: replies(z.object({ path: z.string() })),
    }),
    async (c) => c.json({ path: pathOf(await createFeed(ctx, c.get("caller").userId)) }, 200),
  );

  api.openapi(
    createRoute({
      ...signedIn,
      method: "delete",
      path: "/me/calendar-feed",
      summary: "End the user's feed",
      responses: EMPTY_REPLY,
    }),
    async (c) => {
      await endFeed(ctx, c.get("caller").userId);
      return c.body(null, 204);
    },
  );

  api.openapi(
    createRoute({
      ...signedIn,
      method: "get",
      path: "/me/calendar.ics",
      summary: "The calendar that a feed gives, with no feed needed",
      request: { query: alarmsQuery },
      responses: CALENDAR_REPLY,
    }),
    async (c) => {
      const { userId } = c.get("caller");
      await limiters.calendars.consume(`file ${userId}`);
      const calendar = await calendarOfUser(ctx, userId, c.req.valid("query"));
      return c.body(streamOf(calendar), 200, AS_CALENDAR);
    },
  );

  api.openapi(
    createRoute({
      security: anyone.security,
      middleware: [anyone.middleware, etag()] as const,
      method: "get",
      path: FEED_PATH,
      summary: "The household's calendar, for whoever has the path",
      request: { params: z.object({ secret: z.string() }), query: alarmsQuery },
      responses: { ...CALENDAR_REPLY, 304: { description: "Unchanged since If-None-Match" } },
    }),
    async (c) => {
      const { secret } = c.req.valid("param");
      await limiters.calendars.consume(`feed ${await userOfFeed(ctx, secret)}`);
      const calendar = await calendarOfFeed(ctx, secret, c.req.valid("query"));
      // For a 304, the etag middleware cancels the stream unread.
      return c.body(streamOf(calendar), 200, {
        ...AS_CALENDAR,
        ETag: `"${calendar.version}"`,
        // A calendar app may cache this and revalidate it. A shared proxy may not.
        "Cache-Control": "private, no-cache",
        "X-Robots-Tag": "noindex",
      });
    },
  );
}

import { reminderSettingSchema } from "@garbage/protocol";
import { createRoute, z } from "@hono/zod-openapi";
import { streamSSE } from "hono/streaming";

import { requireSession } from "../../services/callers";
import type { Context } from "../../services/context";
import type { ReminderDispatcher } from "../../services/reminder-dispatch";
import { saveReminder } from "../../services/reminder-settings";
import { changeShape, editQuery, editReply, outcomeShape } from "../edit-parts";
import type { Guards } from "../guards";
import type { ReminderStreams } from "../reminder-streams";
import { type Api, body, replies } from "../route-parts";
import { instantSchema, opaqueSchema, storedReminderSchema } from "../schemas";

export type ReminderDelivery = { streams: ReminderStreams; dispatcher: ReminderDispatcher };

export function addReminderRoutes(
  api: Api,
  ctx: Context,
  { signedIn }: Guards,
  { streams, dispatcher }: ReminderDelivery,
): void {
  api.openapi(
    createRoute({
      ...signedIn,
      method: "put",
      path: "/me/reminder",
      summary: "Save the reminder setting, and add this device's token to the user's others",
      request: {
        query: editQuery,
        body: body(
          reminderSettingSchema.partial({ eveningEnabled: true, eveningTime: true }).extend({
            updatedAt: instantSchema.optional(),
            ...changeShape((key) => Object.hasOwn(reminderSettingSchema.shape, key)),
            deviceToken: opaqueSchema.nullish(),
          }),
        ),
      },
      responses: replies(
        storedReminderSchema.extend({
          ...outcomeShape,
          previous: reminderSettingSchema.optional(),
        }),
      ),
    }),
    async (c) => {
      const { deviceToken, updatedAt, changed, changedAt, baseUpdatedAt, ...fields } =
        c.req.valid("json");
      const result = await saveReminder(
        ctx,
        c.get("caller"),
        { fields, updatedAt, changed, changedAt, baseUpdatedAt },
        deviceToken,
      );
      return c.json(editReply(result, c.req.valid("query")), 200);
    },
  );

  api.openapi(
    createRoute({
      ...signedIn,
      method: "get",
      path: "/me/reminder/stream",
      summary: "This device's reminders, as server-sent events",
      request: { query: z.object({ deviceToken: opaqueSchema }) },
      responses: {
        200: {
          description:
            "`reminder` and `evening-reminder` events, whose data is `{ kind, date, garbageTypeIds, body, due, checkYearEnd?, unknown? }` as JSON",
          content: { "text/event-stream": { schema: z.string() } },
        },
      },
    }),
    (c) => {
      const caller = c.get("caller");
      c.header("X-Accel-Buffering", "no");
      return streamSSE(c, async (stream) => {
        await Promise.all([
          streams.hold(caller, c.req.valid("query").deviceToken, stream),
          // Check the session again: a sign-out since the token check could not close this stream.
          requireSession(ctx, caller).then(
            () => dispatcher.serve(caller.userId),
            () => stream.abort(),
          ),
        ]);
      });
    },
  );
}

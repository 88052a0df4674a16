import { timeSchema } from "@garbage/recurrence";
import * as z from "zod";

export const NOON = "12:00";

/**
 * From noon on. A user who picks 00:00 means the coming midnight, but it would go off a day
 * earlier.
 */
export const eveningTimeSchema = timeSchema.refine((time) => time >= NOON, "out_of_range");

/** Release 0.2.0 stored any hour for the evening. One before noon counts as the default. */
export function withTrueEvening<T extends { eveningTime?: string }>(setting: T): T {
  const { eveningTime = NOON } = setting;
  return eveningTime >= NOON ? setting : { ...setting, eveningTime: DEFAULT_REMINDER.eveningTime };
}

const FIVE_MINUTE_STEP = /[05]$/;

export const reminderSettingSchema = z.object({
  enabled: z.boolean(),
  time: timeSchema.regex(FIVE_MINUTE_STEP, "invalid"),
  /** Holds for both reminders. */
  remindWhenEmpty: z.boolean(),
  eveningEnabled: z.boolean(),
  eveningTime: eveningTimeSchema
    .regex(FIVE_MINUTE_STEP, "invalid")
    .meta({ description: `From ${NOON} on` }),
});

export type ReminderSetting = z.output<typeof reminderSettingSchema>;

export const DEFAULT_REMINDER: ReminderSetting = {
  enabled: false,
  time: "07:00",
  remindWhenEmpty: false,
  eveningEnabled: false,
  eveningTime: "20:00",
};

/** A device token with this prefix marks a phone that schedules its own reminders. */
export const LOCAL_TOKEN_PREFIX = "local:";

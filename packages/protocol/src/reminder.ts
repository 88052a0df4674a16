import * as z from "zod";

/** "HH:mm" on the household's clock, in 5-minute steps. */
const timeSchema = z
  .string()
  .overwrite((text) =>
    text
      .normalize("NFKC")
      .trim()
      .replace(/^\d:/, (hour) => `0${hour}`),
  )
  .regex(/^([01]\d|2[0-3]):[0-5][05]$/, "invalid");

export const reminderSettingSchema = z.object({
  enabled: z.boolean(),
  time: timeSchema,
  /** Holds for both reminders. */
  remindWhenEmpty: z.boolean(),
  eveningEnabled: z.boolean(),
  eveningTime: timeSchema,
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

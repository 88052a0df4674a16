export { NAME_LIMITS, accountKeySchema, displayNameSchema, householdNameSchema } from "./account";
export { tidyCode } from "./code";
export {
  DEFAULT_REMINDER,
  LOCAL_TOKEN_PREFIX,
  type ReminderSetting,
  reminderSettingSchema,
} from "./reminder";

export { NAME_LIMITS, accountKeySchema, displayNameSchema, householdNameSchema } from "./account";
export { API_LEVEL } from "./api-level";
export { NO_BREAKS, withBreakIds } from "./breaks";
export { tidyCode } from "./code";
export {
  DAY_FIELDS,
  type DayField,
  type FieldKey,
  NEW_YEAR_KEY,
  changedKeys,
  isBreakKey,
  keyOfBreak,
  keysToWrite,
  mergeEdit,
  mergeFields,
} from "./fields";
export {
  INVITE_ALPHABET,
  INVITE_CODE_LENGTH,
  type Invitation,
  inviteLink,
  readInvitation,
} from "./invite";
export { KEY_COOKIES } from "./key-cookie";
export {
  DEFAULT_REMINDER,
  LOCAL_TOKEN_PREFIX,
  NOON,
  type ReminderSetting,
  eveningTimeSchema,
  reminderSettingSchema,
  withTrueEvening,
} from "./reminder";
export {
  type Announced,
  NONE_ANNOUNCED,
  REMINDER_EVENTS,
  REMINDER_KINDS,
  type ReminderKind,
  type ReminderSlot,
  type SentReminder,
  announcedDate,
  kindsOn,
  reminderTime,
  slotsAfter,
  slotsOn,
} from "./reminder-timing";
export { clockText, kindText, nameWithKind, putOutByText } from "./type-wording";

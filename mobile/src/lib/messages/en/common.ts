import { type Cancellation, type FieldErrorCode, LIMITS } from "@garbage/recurrence";

export const common = {
  cancel: "Cancel",
  close: "Close",
  back: "Back",
  save: "Save",
  delete: "Delete",
  discard: "Discard",
  ok: "OK",
  retry: "Try again",
  loading: "Loading",
  copyByHand: "This browser did not allow copying. Select the text on the screen and copy it.",
  listSeparator: ", ",
  labelled: (label: string, value: string): string => `${label}: ${value}`,
};

/** Why a type that a rule names is not due. */
export const cancelled = {
  holiday: "Skipped for the holiday",
  break: "No collection during the break",
  skipped: "Not collected",
} satisfies Record<Cancellation["reason"], string>;

export const checkYearEnd = "Check the year-end break";

export const tabs = {
  today: "Today",
  calendar: "Calendar",
  schedules: "Schedules",
  settings: "Settings",
};

export const textError = (code: FieldErrorCode, maxLength: number): string =>
  ({
    required: "Enter a name",
    too_long: `Shorten this to ${maxLength} characters`,
    line_break: "Keep this on one line",
  })[code as string] ?? "Remove the characters that cannot be shown";

export const failure = {
  general: "That did not work. Check your connection and try again.",
  storage:
    "Nothing was saved, because this device’s storage is full. Free some space and try again.",
  refused: "The server did not accept that. Try again.",
  byCode: {
    unauthenticated: "You have been signed out. Sign in again.",
    account_deleted: "This account has been deleted.",
    not_member: "You are no longer a member of this household.",
    not_owner: "Only the owner can do that.",
    already_in_household: "You are already in a household.",
    household_limit: "This server takes no more households. Ask your family for an invite code.",
    owner_cannot_leave: "First make another member the owner, or delete the household.",
    not_confirmed: "Nothing was deleted. You now own the household, so it would be deleted too.",
    invite_used: "Someone has already joined with this code.",
    code_not_valid: "Code not valid",
    type_limit: `A household can have ${LIMITS.typesPerHousehold} garbage types. Delete one to add another.`,
    update_required: "Update the app to change it.",
    rate_limited: "Too many tries. Wait a few minutes and try again.",
  },
};

export const recovery = {
  title: "Something went wrong",
  help: "Your schedule and any unsent changes are still saved on this device.",
  stillFailing: "It keeps happening",
  reloadTitle: "Reload from the server?",
  reloadHelp:
    "This device's copy of the schedule is cleared and fetched again, which needs a connection. You stay signed in and keep your account key. Unsent changes are kept unless you discard them, which also drops any changes to review.",
  reload: "Reload",
  reloadAndDiscard: "Discard unsent changes and reload",
  notFound: "This page does not exist",
  toToday: "Go to Today",
};

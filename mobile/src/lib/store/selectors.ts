// What screens and reminders read: the server's last word, with this device's unsent edits on top.
import { DEFAULT_REMINDER, type ReminderSetting } from "@garbage/protocol";
import type { IsoDate } from "@garbage/recurrence";
import { shallow } from "zustand/vanilla/shallow";

import type { Edit, GarbageType, Holiday } from "../storage/records";
import type { DeviceState } from "./device";

/** Replaces the type in place, adds it at the end, or removes it when `type` is null. */
export function withType(
  types: GarbageType[],
  id: string,
  type: GarbageType | null,
): GarbageType[] {
  if (!type) return types.filter((other) => other.id !== id);
  if (!types.some((other) => other.id === id)) return [...types, type];
  return types.map((other) => (other.id === id ? type : other));
}

export const isQueued = (edit: Edit): boolean => edit.status === "queued";

/** Queued, or refused and kept as a draft. A lost edit did reach the server. */
export const isUnsent = (edit: Edit): boolean => edit.status !== "lost";

export function withEdits(types: GarbageType[], outbox: Edit[]): GarbageType[] {
  return outbox
    .filter(isQueued)
    .reduce(
      (shown, { typeId: id, fields, updatedAt }) =>
        withType(shown, id, fields && { ...fields, id, updatedAt }),
      types,
    );
}

/** Null until the household's types have been fetched once: unknown is not the same as none. */
export function typesOf({ snapshot, outbox }: DeviceState): GarbageType[] | null {
  return snapshot && withEdits(snapshot.types, outbox);
}

/** The edit of this type that the server refused, which its author has yet to fix or discard. */
export function refusedEditOf({ outbox }: DeviceState, id: string): Edit | undefined {
  return outbox.find(({ typeId, status }) => typeId === id && status === "refused");
}

export function reminderOf({ reminderEdit, account }: DeviceState): ReminderSetting {
  const { enabled, time, remindWhenEmpty } = reminderEdit ?? account?.reminder ?? DEFAULT_REMINDER;
  return { enabled, time, remindWhenEmpty };
}

export function timeZoneOf({ account }: DeviceState): string {
  return account?.household?.timezone ?? "Asia/Tokyo";
}

export function isOwner({ account }: DeviceState): boolean {
  return account !== null && account.household?.ownerId === account.user.id;
}

export function hasQueuedEdits({ outbox, reminderEdit }: DeviceState): boolean {
  return reminderEdit !== null || outbox.some(isQueued);
}

/** Edits that exist only on this device, drafts included. */
export function unsentCount(state: DeviceState): number {
  // A reminder edit may only be carrying this device's token, which is no change of the user's.
  const settingIsSent = shallow(reminderOf(state), reminderOf({ ...state, reminderEdit: null }));
  return state.outbox.filter(isUnsent).length + (settingIsSent ? 0 : 1);
}

export type HolidayBook = {
  dates: ReadonlySet<IsoDate>;
  byDate: ReadonlyMap<IsoDate, Holiday>;
  years: ReadonlySet<number>;
};

export function holidayBookOf(holidaysByYear: DeviceState["holidaysByYear"]): HolidayBook {
  const byDate = new Map(
    Object.values(holidaysByYear)
      .flat()
      .map((holiday) => [holiday.date, holiday]),
  );
  return {
    byDate,
    dates: new Set(byDate.keys()),
    years: new Set(Object.keys(holidaysByYear).map(Number)),
  };
}

// What screens and reminders read: the last data from the server, with unsent edits applied.
import {
  DEFAULT_REMINDER,
  NO_BREAKS,
  type ReminderSetting,
  withTrueEvening,
} from "@garbage/protocol";
import { type GarbageTypeFields, type HouseholdBreaks, withBreaks } from "@garbage/recurrence";
import { replaceEqualDeep } from "@tanstack/react-query";
import { createSelector, weakMapMemoize } from "reselect";

import {
  type Change,
  type Edit,
  type FieldsOf,
  type Household,
  type RecordKind,
  type StoredType,
  breakFieldsRecord,
  fieldsOfStored,
  reminderFieldsRecord,
} from "../storage/records";
import { hasNewerDateField, isUnderstood } from "../storage/schedule-records";
import { applyChange, isKind } from "../sync/changes";
import type { DeviceState } from "./device";
import type { GarbageType } from "./garbage-type";
import { withMarks } from "./marks";

export const isQueued = (edit: Edit): boolean => edit.status === "queued";

/** Queued, or refused and kept as a draft. The others did reach the server. */
export const isUnsent = (edit: Edit): boolean => isQueued(edit) || edit.status === "refused";

function withQueued<K extends RecordKind>(
  stored: FieldsOf[K] | null,
  edits: Edit[],
  kind: K,
): FieldsOf[K] | null {
  return edits.reduce(
    (shown, edit) => (isQueued(edit) && isKind(edit, kind) ? applyChange<K>(shown, edit) : shown),
    stored,
  );
}

const outboxOf = (state: DeviceState): Edit[] => state.outbox;

export const reminderOf: (state: DeviceState) => ReminderSetting = createSelector(
  [(state: DeviceState) => state.account?.reminder, outboxOf],
  (stored, outbox) =>
    withQueued(
      withTrueEvening(reminderFieldsRecord.parse(stored ?? DEFAULT_REMINDER)),
      outbox,
      "reminder",
    ) ?? DEFAULT_REMINDER,
);

const queuedOf = (outbox: Edit[], kind: RecordKind): Edit[] =>
  outbox.filter((edit) => isQueued(edit) && edit.kind === kind);

// Each record is worked out again only when its stored version or its own edits change. Otherwise
// sending a batch of 30 edits would redo every type, and redraw the calendar, after each reply.
const shownBreaks = weakMapMemoize(
  (stored: Household["breakSetting"] | undefined, ...edits: Edit[]) =>
    withQueued(breakFieldsRecord.parse(stored ?? NO_BREAKS), edits, "breaks") ?? NO_BREAKS,
);
const shownType = weakMapMemoize((stored: StoredType | undefined, ...edits: Edit[]) =>
  withQueued(stored ? fieldsOfStored(stored) : null, edits, "type"),
);

export const breaksOf = ({ account, outbox }: DeviceState): HouseholdBreaks =>
  shownBreaks(account?.household?.breakSetting, ...queuedOf(outbox, "breaks"));

/** Every type by its id, in creation order, whether this release understands it or not. */
const typeFieldsOf = createSelector(
  [(state: DeviceState) => state.snapshot?.types, outboxOf],
  (types, outbox): Map<string, GarbageTypeFields | null> | undefined => {
    if (!types) return undefined;
    const stored = new Map(types.map((type) => [type.id, type]));
    const edits = queuedOf(outbox, "type");
    const ids = new Set([...stored.keys(), ...edits.map(({ id }) => id)]);
    return new Map(
      [...ids].map((id) => [
        id,
        shownType(stored.get(id), ...edits.filter((edit) => edit.id === id)),
      ]),
    );
  },
);

/** Whether this release knows all that decides the type's dates. */
export const isReadable = weakMapMemoize(
  (fields: object, household: Household | null | undefined): boolean => {
    const records = [fields, ...(household?.breakSetting.breaks ?? [])];
    return (
      isUnderstood(fields) &&
      !records.some((record) => hasNewerDateField(record, household?.dateFields))
    );
  },
);

const householdOf = (state: DeviceState): Household | null | undefined => state.account?.household;

const sortedTypesOf = createSelector([typeFieldsOf, householdOf], (byId, household) => {
  const types = [...(byId ?? [])].flatMap(([id, fields]) =>
    fields ? [{ id, fields, isKnown: isReadable(fields, household) }] : [],
  );
  return {
    known:
      byId && types.filter(({ isKnown }) => isKnown).map(({ id, fields }) => ({ ...fields, id })),
    unknown: types
      .filter(({ isKnown }) => !isKnown)
      .map(({ id, fields }) => ({ id, name: fields.name })),
  };
});

/** The last result. Unchanged types keep their identity, so they are not drawn again. */
let lastTypes: GarbageType[] | null = null;

/** In creation order. Null until they have been fetched once: unknown is not the same as none. */
export const typesOf: (state: DeviceState) => GarbageType[] | null = createSelector(
  [sortedTypesOf, breaksOf],
  ({ known }, breaks) => {
    lastTypes = replaceEqualDeep(lastTypes, known ? withMarks(withBreaks(known, breaks)) : null);
    return lastTypes;
  },
);

const NONE: never[] = [];

/** Types with fields from a newer server that this release cannot read. They get no dates. */
export function unreadableTypesOf(state: DeviceState): { id: string; name: string }[] {
  const { unknown } = sortedTypesOf(state);
  return unknown.length > 0 ? unknown : NONE;
}

/** While a type is unreadable, no day can be shown as empty. */
export const hasUnreadableTypes = (state: DeviceState): boolean =>
  unreadableTypesOf(state).length > 0;

const SHOWN: { [K in RecordKind]: (state: DeviceState, id: string) => FieldsOf[K] | null } = {
  type: (state, id) => typeFieldsOf(state)?.get(id) ?? null,
  reminder: reminderOf,
  breaks: breaksOf,
};

/** A record's fields as the device shows them now. Use this as the `base` of a change. */
export function shownOf<K extends RecordKind>(
  state: DeviceState,
  { kind, id }: Pick<Change<K>, "kind" | "id">,
): FieldsOf[K] | null {
  return SHOWN[kind](state, id);
}

/** The edits that their author has to be told about. */
export const noticesOf: (state: DeviceState) => Edit[] = createSelector([outboxOf], (outbox) =>
  outbox.filter((edit) => !isQueued(edit)),
);

/** The edit of this type that the server refused, which its author has yet to fix or discard. */
export function refusedEditOf({ outbox }: DeviceState, id: string): Edit<"type"> | undefined {
  return outbox
    .filter((edit) => isKind(edit, "type"))
    .findLast((edit) => edit.id === id && edit.status === "refused");
}

export function timeZoneOf({ account }: DeviceState): string {
  return account?.household?.timezone ?? "Asia/Tokyo";
}

export function isOwner({ account }: DeviceState): boolean {
  return account !== null && account.household?.ownerId === account.user.id;
}

/** How many records the edits touch. Five edits of one reminder count as one change to the user. */
export function countRecords(edits: Edit[]): number {
  return new Set(edits.map(({ kind, id }) => `${kind} ${id}`)).size;
}

/** Changes that exist only on this device, drafts included. */
export function unsentCount({ outbox }: DeviceState): number {
  return countRecords(outbox.filter(isUnsent));
}

import type { GarbageTypeFields, HouseholdBreaks } from "@garbage/recurrence";

import type { Mark } from "./marks";

/**
 * A type as screens see it. It carries the household's breaks, so that no screen can forget them.
 */
export type GarbageType = GarbageTypeFields & HouseholdBreaks & { id: string; mark: Mark };

/** The editable fields of a shown type. */
export function fieldsOfType(type: GarbageType): GarbageTypeFields {
  const { id: _id, mark: _mark, breaks: _breaks, collectsAtNewYear: _collects, ...fields } = type;
  return fields;
}

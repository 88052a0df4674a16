import type { GarbageTypeFields, HouseholdBreaks } from "@garbage/recurrence";

import type { Mark } from "./marks";

/** A type as screens see it: with its household's breaks, so that no date can miss them. */
export type GarbageType = GarbageTypeFields & HouseholdBreaks & { id: string; mark: Mark };

/** The part of a shown type that is its own, and so can be edited. */
export function fieldsOfType(type: GarbageType): GarbageTypeFields {
  const { id: _id, mark: _mark, breaks: _breaks, collectsAtNewYear: _collects, ...fields } = type;
  return fields;
}

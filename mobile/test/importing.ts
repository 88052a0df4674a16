// A household in memory that imports go into, by way of the changes that Save would store.
import { TYPE_COLORS, occurrencesBetween } from "@garbage/recurrence";

import { changesOf } from "../src/features/import/merge/changes";
import { NO_CHOICES } from "../src/features/import/merge/plan";
import { planImport } from "../src/features/import/merge/plan-import";
import { applyChange } from "../src/lib/sync/changes";

export const householdOf = (types = [], breaks = []) => ({
  types: types.map((type, at) => ({
    id: `own-${at}`,
    fields: { color: TYPE_COLORS[7], skipHolidays: false, ...type },
  })),
  unreadable: [],
  breaks: { breaks, collectsAtNewYear: false },
});

export const districtOf = (types, more = {}) => ({
  name: "",
  types: types.map((type) => ({ skipHolidays: false, ...type })),
  breaks: [],
  problems: [],
  isWholeYear: true,
  listed: [],
  silentOnHolidays: [],
  isLittleUnderstood: false,
  ...more,
});

export const ticked = (...keys) => ({ ticks: new Map(keys.map((key) => [key, true])) });

export function importInto(household, district, context, choices = {}) {
  const plan = planImport(household, district, { ...NO_CHOICES, ...choices }, context);
  const changes = changesOf(plan, "home", `new-${household.types.length}`);
  const types = new Map(household.types.map(({ id, fields }) => [id, fields]));
  let { breaks } = household;
  for (const change of changes) {
    if (change.kind === "breaks") breaks = applyChange(breaks, change);
    else types.set(change.id, applyChange(types.get(change.id) ?? null, change));
  }
  const left = [...types].flatMap(([id, fields]) => (fields ? { id, fields } : []));
  return { plan, changes, after: { ...household, types: left, breaks } };
}

/** Each collection as "date name", in order. */
export const collections = (types, breaks, from, to, holidays) =>
  types
    .flatMap((type) =>
      occurrencesBetween({ ...type, breaks }, from, to, holidays).map(
        (date) => `${date} ${type.name}`,
      ),
    )
    .sort();

export const collectionsOf = ({ types, breaks }, from, to, holidays) =>
  collections(
    types.map(({ fields }) => fields),
    breaks.breaks,
    from,
    to,
    holidays,
  );

// Works out what importing a district would do to a household. Start here to read this folder.
import type { District } from "@garbage/leaflet";
import {
  type GarbageTypeFields,
  type IsoDate,
  garbageTypeSchema,
  nextOccurrences,
  plusDays,
} from "@garbage/recurrence";

import { foldName } from "@/lib/store/fold-name";
import { colorsForNewTypes } from "@/lib/store/type-colors";
import { usualPutOutBy } from "@/lib/store/usual-time";

import { type Setting, isSameFrom } from "./compare";
import { matchByName } from "./match";
import { mergeBreaks } from "./merge-breaks";
import type { AbsentItem, Choices, Household, Incoming, OwnType, Plan, TypeItem } from "./plan";
import { begunEarlier, datesInOwnBreaks, endOf, isDated, startOf, tellsDaysOff } from "./reach";
import { NO_DATES, takeOver, withDaysOf } from "./take-over";
import { typeItemOf } from "./type-item";

type Context = Pick<Setting, "today" | "holidays">;

/** A list stops at its last collection, so two editions of one year can end this far apart. */
const SAME_END_DAYS = 7;

const typeKey = (at: number): string => `type ${at}`;

export const hasUnreadCalendar = ({ problems }: District): boolean =>
  problems.some(({ code }) => code === "calendar_not_read");

/** The leaflet's types as the user has left them, then those that they entered themselves. */
function incomingOf(district: District, { entered, absorbed, start }: Choices): Incoming[] {
  const { types, span, listed, silentOnHolidays } = district;
  const all = new Map<string, Incoming>();
  for (const [at, type] of types.entries()) {
    const key = typeKey(at);
    all.set(key, {
      key,
      type: span && start ? begunEarlier(type, span, start) : type,
      isListed: listed.includes(at),
      isSilentOnHolidays: silentOnHolidays.includes(at),
    });
  }
  for (const [key, entry] of entered) {
    const isListed = all.get(key)?.isListed ?? false;
    all.set(key, { key, type: entry.fields, isListed, isSilentOnHolidays: false, entered: entry });
  }
  return [...all.values()].filter(({ key }) => !absorbed.has(key));
}

/**
 * The household's type for each incoming key. One that was opened in the editor keeps its partner.
 */
function partnersOf(
  household: Household,
  incoming: Incoming[],
  agree: (own: GarbageTypeFields, incoming: Incoming) => boolean,
): Map<string, OwnType | undefined> {
  const taken = new Set(incoming.map(({ entered }) => entered?.own?.id));
  const free = household.types.filter(({ id }) => !taken.has(id));
  const loose = incoming.filter(({ entered }) => !entered?.own);
  const matches = matchByName(
    free.map((own) => ({ own, name: own.fields.name })),
    loose.map((item) => ({ item, name: item.type.name })),
    ({ own }, { item }) => agree(own.fields, item),
  );
  return new Map(
    incoming.map((item) => [item.key, item.entered?.own ?? matches[loose.indexOf(item)]?.own]),
  );
}

/**
 * The type ended before the leaflet's start, which keeps its days until then. Null if it can be
 * deleted.
 */
function endedBefore(
  { fields }: OwnType,
  start: IsoDate | undefined,
  setting: Setting,
): GarbageTypeFields | null {
  const { today, holidays } = setting;
  const firstFrom = (date: IsoDate): IsoDate | undefined =>
    nextOccurrences(fields, date, 1, holidays)[0];
  if (!start || !firstFrom(start) || firstFrom(today) === firstFrom(start)) return null;
  const nothing = withDaysOf({ ...NO_DATES, skipHolidays: fields.skipHolidays }, fields);
  return garbageTypeSchema.safeParse(takeOver(fields, nothing, start, setting)).data ?? null;
}

function planMerge(
  household: Household,
  district: District,
  choices: Choices,
  context: Context,
): Plan {
  const { span, isLittleUnderstood } = district;
  const { today } = context;
  const reach =
    span && isDated(district) ? { ...span, from: choices.start ?? span.from } : undefined;
  const startsOn = reach && reach.from > today ? reach.from : undefined;
  const ownTypes = household.types.map(({ fields }) => fields);

  const incoming = incomingOf(district, choices);
  const partners = partnersOf(household, incoming, (own, item) =>
    isSameFrom(startOf(district, item, choices.start) ?? today, own, item.type, {
      ...context,
      breaks: [...household.breaks.breaks, ...district.breaks],
    }),
  );
  const laterLeafletUntil = [...partners.values()]
    .map((own) => own?.fields.knownUntil)
    .filter((date) => span && date && date > plusDays(span.to, SAME_END_DAYS))
    .sort()[0];
  const isSuperseded = laterLeafletUntil !== undefined;

  const stated = [...district.breaks, ...choices.breaks];
  const { items: breakItems, result: breaks } = mergeBreaks(
    {
      own: household.breaks,
      ownTypes,
      stated,
      span: reach,
      isSuperseded,
      ticks: choices.ticks,
      doubtful: isLittleUnderstood ? district.breaks : [],
    },
    context,
  );
  const setting = { ...context, breaks: breaks.breaks };

  const overruled = new Set<IsoDate>();
  function overrulingBreaks(item: Incoming, start: IsoDate | undefined): Incoming {
    if (!span || item.entered || !tellsDaysOff(district, item, span)) return item;
    const { type } = item;
    const days = { ...span, from: start && start > span.from ? start : span.from };
    const dates = datesInOwnBreaks(type, days, { ...context, breaks: stated }, setting);
    if (dates.length === 0) return item;
    for (const date of dates) overruled.add(date);
    return {
      ...item,
      type: { ...type, addedDates: [...(type.addedDates ?? []), ...dates].sort() },
    };
  }

  // By the leaflet's own names, so that editing one type recolours no other.
  const newNames = district.types.flatMap(({ name }, at) =>
    partners.get(typeKey(at)) ? [] : name,
  );
  const colors = colorsForNewTypes(newNames, ownTypes);
  const unreadable = new Set(household.unreadable.map(({ name }) => foldName(name)));
  function obstacleTo({ key, type, entered }: Incoming): TypeItem["status"] | undefined {
    const name = foldName(type.name);
    if (unreadable.has(name)) return "unreadable";
    const isTaken = incoming.some(
      (other) => other.key !== key && foldName(other.type.name) === name,
    );
    return entered && isTaken ? "nameTaken" : undefined;
  }

  const types = incoming.map((item): TypeItem => {
    const { key, type, entered } = item;
    const own = partners.get(key);
    const color = own?.fields.color ?? entered?.fields.color ?? (colors.get(type.name) as string);
    // A household's first schedule has no earlier days to keep, unless the leaflet is yet to start.
    const first = startOf(district, item, choices.start);
    const start = ownTypes.length > 0 || (first && first > today) ? first : undefined;
    const defaults = { color, putOutBy: usualPutOutBy(ownTypes) };
    const place = { own, defaults, start, end: endOf(district, item), laterLeafletUntil };
    const merged = typeItemOf(overrulingBreaks(item, start), place, setting);

    const status = (own ? undefined : obstacleTo(item)) ?? merged.status;
    const isDraft = !entered && hasUnreadCalendar(district);
    const canChoose = !isDraft && (status === "new" || status === "changed");
    const isWanted = choices.ticks.get(key) ?? (entered !== undefined || !isLittleUnderstood);
    return { ...merged, status, isDraft, isChosen: canChoose && isWanted };
  });

  const absent = household.types
    .filter(({ id }) => !types.some(({ own }) => own?.id === id))
    .map((own): AbsentItem => {
      const key = `absent ${own.id}`;
      const fields = endedBefore(own, startsOn, setting);
      return { key, own, fields, isChosen: choices.ticks.get(key) ?? false };
    });

  return {
    types,
    absent,
    breakItems,
    ownBreaks: household.breaks,
    breaks,
    overruled: [...overruled].filter((date) => date >= today).sort(),
    startsOn,
    isSuperseded,
    replacesAll: choices.replacesAll,
    typeCount:
      household.types.length +
      household.unreadable.length +
      types.filter(({ status, isChosen }) => status === "new" && isChosen).length -
      absent.filter(({ fields, isChosen }) => !fields && isChosen).length,
  };
}

/**
 * Plans a first import, and deletes everything else. If no new type is chosen, nothing is deleted.
 */
function planReplacement(
  household: Household,
  district: District,
  choices: Choices,
  context: Context,
): Plan {
  const empty = { ...household, types: [], breaks: { breaks: [], collectsAtNewYear: false } };
  const plan = planMerge(empty, district, choices, context);
  const isChosen = plan.types.some((type) => type.isChosen);
  return {
    ...plan,
    absent: household.types.map((own) => ({ key: own.id, own, fields: null, isChosen })),
    ownBreaks: household.breaks,
    breaks: isChosen ? plan.breaks : household.breaks,
  };
}

/** What importing a district would do to a household. It deletes only what `choices` ask for. */
export function planImport(
  household: Household,
  district: District,
  choices: Choices,
  context: Context,
): Plan {
  return (choices.replacesAll ? planReplacement : planMerge)(household, district, choices, context);
}

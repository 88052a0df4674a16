import type { District } from "@garbage/leaflet";
import { type GarbageTypeFields, type IsoDate, nextOccurrences } from "@garbage/recurrence";

import { foldName } from "@/lib/store/fold-name";
import { leastUsedColor } from "@/lib/store/least-used-color";

import { type Setting, isSameFrom } from "./compare";
import { matchByName } from "./match";
import { mergeBreaks } from "./merge-breaks";
import type { AbsentItem, Choices, Household, Incoming, OwnType, Plan, TypeItem } from "./plan";
import { datesInOwnBreaks, isDated, startOf, tellsDaysOff } from "./reach";
import { takeOver, withDaysOf } from "./take-over";
import { typeItemOf } from "./type-item";

const typeKey = (at: number): string => `type ${at}`;

/** The leaflet's types as the user has left them, then those that they finished from a problem. */
function incomingOf({ types, listed }: District, { entered }: Choices): Incoming[] {
  const all = new Map<string, Incoming>(
    types.map((type, at) => [
      typeKey(at),
      { ...type, key: typeKey(at), isListed: listed.includes(at) },
    ]),
  );
  for (const [key, entry] of entered) {
    const isListed = all.get(key)?.isListed ?? false;
    all.set(key, { ...entry.fields, key, isListed, entered: entry });
  }
  return [...all.values()];
}

/** Taking a type away must leave the days before the leaflet as they are, so it may only end. */
function endedBefore(
  { fields }: OwnType,
  start: IsoDate | undefined,
  setting: Setting,
): GarbageTypeFields | null {
  const { today, holidays } = setting;
  const firstFrom = (date: IsoDate): IsoDate | undefined =>
    nextOccurrences(fields, date, 1, holidays)[0];
  if (!start || !firstFrom(start) || firstFrom(today) === firstFrom(start)) return null;
  const nothing = withDaysOf({ rules: [], skipHolidays: fields.skipHolidays }, fields);
  return takeOver(fields, nothing, start, setting) ?? null;
}

/** What importing a district would do to a household. It deletes only what `choices` ask for. */
export function planImport(
  household: Household,
  district: District,
  choices: Choices,
  context: Pick<Setting, "today" | "holidays">,
): Plan {
  const { span } = district;
  const { today } = context;
  const startsOn = span && isDated(district) && span.from > today ? span.from : undefined;
  const ownTypes = household.types.map(({ fields }) => fields);
  const { items: breakItems, result: breaks } = mergeBreaks(
    {
      own: household.breaks,
      ownTypes,
      stated: district.breaks,
      span: isDated(district) ? span : undefined,
      toggled: choices.toggled,
    },
    context,
  );
  const setting = { ...context, breaks: breaks.breaks };

  const overruled = new Set<IsoDate>();
  const incoming = incomingOf(district, choices).map((type) => {
    if (!span || type.entered || !tellsDaysOff(district, type, span)) return type;
    const dates = datesInOwnBreaks(type, span, { ...context, breaks: district.breaks }, setting);
    for (const date of dates) overruled.add(date);
    return dates.length > 0
      ? { ...type, addedDates: [...(type.addedDates ?? []), ...dates] }
      : type;
  });

  // A type that was opened in the editor keeps its partner, whatever it is now called.
  const taken = new Set(incoming.map(({ entered }) => entered?.own?.id));
  const loose = incoming.filter(({ entered }) => !entered?.own);
  const matches = matchByName(
    household.types.filter(({ id }) => !taken.has(id)).map((own) => ({ own, ...own.fields })),
    loose,
    (own, type) => isSameFrom(startOf(district, type) ?? today, own, type, setting),
  );

  const colored: { color: string }[] = [...ownTypes];
  const unreadable = new Set(household.unreadable.map(({ name }) => foldName(name)));
  const types = incoming.map((type): TypeItem => {
    const own = type.entered?.own ?? matches[loose.indexOf(type)]?.own;
    const color = own?.fields.color ?? leastUsedColor(colored);
    if (!own) colored.push({ color });
    // A household's first schedule has no earlier days to keep, unless the leaflet is yet to start.
    const start =
      ownTypes.length > 0 || (span && span.from > today) ? startOf(district, type) : undefined;
    const item = typeItemOf(type, own, color, start, setting);
    const status = !own && unreadable.has(foldName(type.name)) ? "unreadable" : item.status;
    const canChoose = status === "new" || status === "changed";
    return { ...item, status, isChosen: canChoose && !choices.toggled.has(type.key) };
  });

  const absent = household.types
    .filter(({ id }) => !types.some(({ own }) => own?.id === id))
    .map((own): AbsentItem => {
      const key = `absent ${own.id}`;
      const fields = endedBefore(own, startsOn, setting);
      return { key, own, fields, isChosen: choices.toggled.has(key) };
    });

  return {
    types,
    absent,
    breakItems,
    ownBreaks: household.breaks,
    breaks,
    overruled: [...overruled].filter((date) => date >= today).sort(),
    startsOn,
    typeCount:
      household.types.length +
      household.unreadable.length +
      types.filter(({ status, isChosen }) => status === "new" && isChosen).length -
      absent.filter(({ fields, isChosen }) => !fields && isChosen).length,
  };
}

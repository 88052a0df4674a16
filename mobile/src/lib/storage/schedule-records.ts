// The schedule fields that this release understands. A type with others gets no dates, not wrong
// ones.
import {
  type Break,
  DATE_FIELDS,
  type GarbageTypeFields,
  type Rule,
  type RuleBase,
  isIsoDate,
} from "@garbage/recurrence";
import * as z from "zod";

/** A field that is added to the engine must be added here, or this fails to compile. */
type Shape<T> = { [Field in keyof T]-?: z.ZodType<T[Field]> };

const date = z.string().refine(isIsoDate);
const upTo = (max: number): z.ZodInt => z.int().min(1).max(max);
const weekday = z.int().min(0).max(6);

const limits = {
  months: z.array(upTo(12)).optional(),
  from: date.optional(),
  until: date.optional(),
  takesOver: z.literal(true).optional(),
} satisfies Shape<RuleBase>;

const RULES = {
  weekly: { ...limits, kind: z.literal("weekly"), weekdays: z.array(weekday) },
  monthlyDate: { ...limits, kind: z.literal("monthlyDate"), monthDays: z.array(upTo(31)) },
  nthWeekday: {
    ...limits,
    kind: z.literal("nthWeekday"),
    nthPairs: z.array(z.strictObject({ n: z.literal([1, 2, 3, 4, 5, -1]), weekday })),
  },
  biweekly: {
    ...limits,
    kind: z.literal("biweekly"),
    weekdays: z.tuple([weekday]),
    anchorDate: date,
    everyWeeks: z.literal([2, 3, 4]).optional(),
  },
} satisfies { [Kind in Rule["kind"]]: Shape<Extract<Rule, { kind: Kind }>> };

/** Every field of a rule decides dates, so rules are strict. A type may have unknown fields. */
const typeFieldsRecord = z.object({
  name: z.string(),
  color: z.string(),
  note: z.string().optional(),
  putOutBy: z.string().optional(),
  skipHolidays: z.boolean(),
  rules: z.array(
    z.union(Object.values(RULES).map((shape) => z.strictObject(shape) as z.ZodType<Rule>)),
  ),
  addedDates: z.array(date).optional(),
  skippedDates: z.array(date).optional(),
  movedDates: z.record(date, date).optional(),
  slips: z.record(date, z.object({ to: date, anchorDate: date })).optional(),
  knownUntil: date.optional(),
} satisfies Shape<GarbageTypeFields>);

export function isUnderstood(fields: unknown): fields is GarbageTypeFields {
  return typeFieldsRecord.safeParse(fields).success;
}

/** Whether the record has a field that this release lacks, and that its server says decides dates. */
export function hasNewerDateField(record: object, serverDateFields: string[] = []): boolean {
  return serverDateFields.some((name) => name in record && !DATE_FIELDS.includes(name));
}

/** A leap year gives every "MM-DD" a real date. */
const breakEnd = z.string().refine((end) => isIsoDate(end) || isIsoDate(`2000-${end}`));

export const breakRecord = z.looseObject({
  id: z.string().optional(),
  from: breakEnd,
  to: breakEnd,
} satisfies Shape<Break>);

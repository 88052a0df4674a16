// Describes a change in words, for the notices and dialogs about conflicting edits.
import { type DayField, clockText, keyOfBreak } from "@garbage/protocol";
import {
  type Break,
  type IsoDate,
  type Rule,
  TYPE_COLORS,
  firstDateOf,
  isIsoDate,
  summarize,
} from "@garbage/recurrence";

import type { Change, FieldsOf, RecordKind } from "../storage/records";
import { isUnderstood } from "../storage/schedule-records";
import { keysOf } from "../sync/changes";
import type { Messages } from "./en";
import { breakText } from "./wording";

type Line = [label: string, value: string | boolean | undefined];

const MOST_DATES = 6;

/** Adds a cycle's first date, or two cycles on alternate weeks would have the same summary. */
const withFirstDate = (rule: Rule): Rule =>
  rule.kind === "biweekly" ? { ...rule, from: firstDateOf(rule, rule.anchorDate) } : rule;

/**
 * The lines of the fields that changed. The type demands a line for every field, so none is missed.
 */
function changedLines<F>(change: Change, lines: Record<Exclude<keyof F, DayField>, Line>): Line[] {
  const keys = keysOf(change);
  return Object.entries<Line>(lines).flatMap(([key, line]) => (keys.includes(key) ? [line] : []));
}

function dayLines(change: Change<"type">, type: FieldsOf["type"], t: Messages): Line[] {
  const dates = keysOf(change).filter(isIsoDate).sort();
  const { labels } = t.conflicts;
  const day = t.date.monthDayYear;
  const listed = (list: IsoDate[] | undefined) => (date: IsoDate) =>
    list?.includes(date) && day(date);
  const arrow = (from: IsoDate, to: IsoDate | undefined): string | undefined =>
    to && `${day(from)} → ${t.date.monthDay(to)}`;
  type Group = [label: string, say: (date: IsoDate) => string | false | undefined];
  const groups: Group[] = Object.values({
    addedDates: [labels.added, listed(type.addedDates)],
    skippedDates: [labels.skipped, listed(type.skippedDates)],
    movedDates: [labels.moved, (date) => arrow(date, type.movedDates?.[date])],
    slips: [labels.slipped, (date) => arrow(date, type.slips?.[date]?.to)],
  } satisfies Record<DayField, Group>);
  const usual: Group = [labels.usual, (date) => !groups.some(([, say]) => say(date)) && day(date)];

  return [...groups, usual].flatMap(([label, say]): Line[] => {
    const all = dates.map(say).filter(Boolean);
    const said = all.slice(0, MOST_DATES);
    if (all.length > MOST_DATES) said.push(t.conflicts.andMore(all.length - MOST_DATES));
    return said.length > 0 ? [[label, said.join(t.common.listSeparator)]] : [];
  });
}

type Wording<K extends RecordKind> = {
  subject: (change: Change<K>, t: Messages) => string;
  lines: (change: Change<K>, fields: FieldsOf[K], t: Messages) => Line[];
};

const WORDING: { [K in RecordKind]: Wording<K> } = {
  type: {
    subject: ({ base, fields }, t) => t.conflicts.subjects.type((base ?? fields)?.name ?? ""),
    lines(change, type, t) {
      const {
        editor,
        conflicts: { labels },
      } = t;
      const lines = changedLines<typeof type>(change, {
        name: [editor.name, type.name],
        color: [
          editor.color,
          editor.colors[TYPE_COLORS.findIndex((color) => color === type.color)],
        ],
        rules: [labels.rules, summarize(type.rules.map(withFirstDate), t.language)],
        skipHolidays: [editor.skipHolidays, type.skipHolidays],
        note: [labels.note, type.note],
        putOutBy: [t.today.putOutBy.label, type.putOutBy && clockText(type.putOutBy)],
        knownUntil: [labels.knownUntil, type.knownUntil && t.date.monthDayYear(type.knownUntil)],
      });
      return [...lines, ...dayLines(change, type, t)];
    },
  },
  breaks: {
    subject: (_, t) => t.conflicts.subjects.breaks,
    lines(change, { breaks, collectsAtNewYear }, t) {
      const { labels } = t.conflicts;
      const keys = keysOf(change);
      const listLine = (label: string, periods: Break[]): Line[] =>
        periods.length > 0
          ? [[label, periods.map((period) => breakText(period, t)).join(t.common.listSeparator)]]
          : [];
      const isGone = ({ id }: Break): boolean => !breaks.some((period) => period.id === id);
      const isAnswerChanged = collectsAtNewYear !== change.base?.collectsAtNewYear;
      return [
        ...listLine(
          labels.breaks,
          breaks.filter((period) => keys.includes(keyOfBreak(period))),
        ),
        ...(isAnswerChanged
          ? [[labels.collectsAtNewYear, collectsAtNewYear] satisfies Line]
          : listLine(labels.deletedBreaks, change.base?.breaks.filter(isGone) ?? [])),
      ];
    },
  },
  reminder: {
    subject: (_, t) => t.conflicts.subjects.reminder,
    lines: (change, setting, { settings }) =>
      changedLines<typeof setting>(change, {
        enabled: [settings.dailyReminder, setting.enabled],
        time: [settings.time, setting.time],
        eveningEnabled: [settings.eveningReminder, setting.eveningEnabled],
        eveningTime: [settings.eveningTime, setting.eveningTime],
        remindWhenEmpty: [settings.remindWhenEmpty, setting.remindWhenEmpty],
      }),
  },
};

/** One line for each field that the change touches, with its new value. A delete has none. */
export function describeChange<K extends RecordKind>(change: Change<K>, t: Messages): string[] {
  if (!change.fields) return [];
  if (change.kind === "type" && !isUnderstood(change.fields as unknown)) return [t.sync.updateApp];
  const { on, off, none } = t.conflicts;
  return WORDING[change.kind]
    .lines(change, change.fields, t)
    .map(([label, value]) =>
      t.common.labelled(label, typeof value === "boolean" ? (value ? on : off) : value || none),
    );
}

/** The name of the record that the change is about. */
export function subjectOf<K extends RecordKind>(change: Change<K>, t: Messages): string {
  return WORDING[change.kind].subject(change, t);
}

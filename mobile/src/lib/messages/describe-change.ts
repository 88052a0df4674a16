// A change in words, for notices and questions about edits that met another.
import { BREAK_KEYS } from "@garbage/protocol";
import { type Rule, TYPE_COLORS, firstDateOf, isIsoDate, summarize } from "@garbage/recurrence";

import type { Change, FieldsOf, RecordKind } from "../storage/records";
import { isUnderstood } from "../storage/schedule-records";
import { isKind, keysOf } from "../sync/changes";
import type { Messages } from "./en";
import { breakText } from "./wording";

type Line = [label: string, value: string | boolean | undefined];
type Lines<F> = Record<
  Exclude<keyof F, "addedDates" | "skippedDates" | "movedDates" | "slips" | "knownUntil">,
  Line
>;

const MOST_DATES = 6;

/** Two versions of a cycle may differ in nothing but their weeks, which a summary leaves out. */
const withFirstDate = (rule: Rule): Rule =>
  rule.kind === "biweekly" ? { ...rule, from: firstDateOf(rule, rule.anchorDate) } : rule;

const LINES: { [K in RecordKind]: (fields: FieldsOf[K], t: Messages) => Lines<FieldsOf[K]> } = {
  type: (type, { editor, conflicts: { labels }, language }) => ({
    name: [editor.name, type.name],
    color: [editor.color, editor.colors[TYPE_COLORS.findIndex((color) => color === type.color)]],
    rules: [labels.rules, summarize(type.rules.map(withFirstDate), language)],
    skipHolidays: [editor.skipHolidays, type.skipHolidays],
    note: [labels.note, type.note],
  }),
  breaks: ({ breaks, collectsAtNewYear }, t) => ({
    breaks: [
      t.conflicts.labels.breaks,
      breaks.map((one) => breakText(one, t)).join(t.common.listSeparator),
    ],
    collectsAtNewYear: [t.conflicts.labels.collectsAtNewYear, collectsAtNewYear],
  }),
  reminder: (setting, { settings }) => ({
    enabled: [settings.dailyReminder, setting.enabled],
    time: [settings.time, setting.time],
    eveningEnabled: [settings.eveningReminder, setting.eveningEnabled],
    eveningTime: [settings.eveningTime, setting.eveningTime],
    remindWhenEmpty: [settings.remindWhenEmpty, setting.remindWhenEmpty],
  }),
};

function dateLines(change: Change<"type">, t: Messages): Line[] {
  const dates = keysOf(change).filter(isIsoDate).sort();
  const [added, skipped] = [
    new Set(change.fields?.addedDates),
    new Set(change.fields?.skippedDates),
  ];
  const groups = {
    added: dates.filter((date) => added.has(date)),
    skipped: dates.filter((date) => skipped.has(date)),
    usual: dates.filter((date) => !added.has(date) && !skipped.has(date)),
  };
  return (["added", "skipped", "usual"] as const).flatMap((name): Line[] => {
    const more = groups[name].length - MOST_DATES;
    const said = groups[name].slice(0, MOST_DATES).map(t.date.monthDayYear);
    if (more > 0) said.push(t.conflicts.andMore(more));
    return said.length > 0 ? [[t.conflicts.labels[name], said.join(t.common.listSeparator)]] : [];
  });
}

/** What the change leads to: a line for each thing that it changes. A delete has none. */
export function describeChange<K extends RecordKind>(change: Change<K>, t: Messages): string[] {
  if (!change.fields) return [];
  if (change.kind === "type" && !isUnderstood(change.fields as unknown)) return [t.sync.updateApp];
  const keys = keysOf(change).map((key) => (BREAK_KEYS.includes(key) ? "breaks" : key));
  const fieldLines = Object.entries<Line>(LINES[change.kind](change.fields, t))
    .filter(([key]) => keys.includes(key))
    .map(([, line]) => line);
  const { on, off, none } = t.conflicts;
  return [...fieldLines, ...(isKind(change, "type") ? dateLines(change, t) : [])].map(
    ([label, value]) =>
      t.common.labelled(label, typeof value === "boolean" ? (value ? on : off) : value || none),
  );
}

/** The record that the change is about. */
export function subjectOf(change: Change, { conflicts: { subjects } }: Messages): string {
  if (isKind(change, "type")) return subjects.type((change.base ?? change.fields)?.name ?? "");
  return change.kind === "breaks" ? subjects.breaks : subjects.reminder;
}

import type { Span } from "@garbage/patterns";
import {
  type FieldErrorCode,
  type GarbageTypeFields,
  type HouseholdBreaks,
  type Move,
  type Schedule,
  fieldErrorsOf,
  garbageTypeSchema,
} from "@garbage/recurrence";
import { useMemo, useState } from "react";
import { Keyboard } from "react-native";

import { showToast } from "@/components/ui/overlays/toast";
import { useAction } from "@/components/use-action";
import { useToday } from "@/lib/dates/clock";
import { useHolidayBook } from "@/lib/dates/holidays";
import { useMessages } from "@/lib/messages";
import type { GarbageType } from "@/lib/store/garbage-type";
import { breaksOf } from "@/lib/store/selectors";
import { device, useDevice } from "@/lib/store/store";

import { type Draft, earlierDaysOf, inputOf, scheduleOf, touchedKeys } from "./draft/draft";
import { openQuestions } from "./draft/stranded";

/** What the editor is open on. `save` and `remove` resolve to whether the form may close. */
export type Subject = {
  draft: Draft;
  /** Absent for a type that does not exist yet. */
  typeId?: string;
  /** Given for a type that will not be stored, in place of the household's. */
  breaks?: HouseholdBreaks;
  /** The household's other types, as the form found them. */
  others: GarbageType[];
  /** Whether `save` takes care of the draft's `newBreaks`. */
  savesBreaks: boolean;
  save: (valid: GarbageTypeFields, draft: Draft) => Promise<boolean>;
  /** Once this type is saved, the one to go on with in the same year. */
  next?: (year: Span) => Subject | undefined;
  remove?: () => Promise<boolean>;
  leave: () => void;
};

/** The error to show at a field, by its path in the schema. A list also gets its items' errors. */
export type ErrorAt = (path: string) => FieldErrorCode | undefined;

export type Editor = {
  subject: Subject;
  /** Counts the types that `saveAndGoOn` has gone through. */
  round: number;
  draft: Draft;
  /** The days that Save would keep. */
  schedule: Schedule;
  /** The stranded moves that the user must keep or drop before saving. */
  questions: { moves: Move[]; isUrgent: boolean };
  /** Points out the open questions, if there are any. True if there are none. */
  requireAnswers: () => boolean;
  change: (changes: Partial<Draft>) => void;
  errorAt: ErrorAt;
  save: () => void;
  saveAndGoOn: (draft: Draft, year: Span) => void;
  remove: () => void;
  progress: { isChanged: boolean; isSaving: boolean; isDone: boolean };
};

type Handlers = {
  onInvalid: (paths: string[], draft: Draft) => void;
  onUnanswered: () => void;
  onNext: () => void;
};

/** Errors shown while typing. Any other may only mean "not finished yet", and waits for Save. */
const SHOWN_AT_ONCE: FieldErrorCode[] = [
  "too_long",
  "too_many",
  "line_break",
  "unprintable",
  "unknown_color",
  "anchor_weekday",
  "anchor_after_end",
  "end_before_start",
  "never_in_months",
  "never_in_period",
  "added_and_skipped",
];

/** Rewrites a schema path to use the card's key and pattern, since its index can change. */
function fieldAt(path: string, { rules }: Draft): string {
  return path.replace(/^rules\.(\d+)/, (_, index: string) => {
    const card = rules[Number(index)];
    return `${card?.key}.${card?.kind}`;
  });
}

export function useEditor(
  firstSubject: Subject,
  { onInvalid, onUnanswered, onNext }: Handlers,
): Editor {
  const t = useMessages();
  const today = useToday();
  const holidays = useHolidayBook();
  const householdBreaks = useDevice(breaksOf);
  const [{ subject, round }, setCurrent] = useState({ subject: firstSubject, round: 0 });
  const [draft, setDraft] = useState(subject.draft);
  const [wrongAtSave, setWrongAtSave] = useState<string[]>([]);
  const [isUrgent, setUrgent] = useState(false);
  const [isDone, setDone] = useState(false);
  const breaks = subject.breaks ?? householdBreaks;
  const schedule = useMemo(() => scheduleOf(draft, breaks), [draft, breaks]);
  const errors = fieldErrorsOf(garbageTypeSchema.safeParse(inputOf(draft)).error);
  const unanswered = openQuestions(
    earlierDaysOf(draft),
    schedule,
    draft.answers,
    today,
    holidays.dates,
  );
  if (isUrgent && unanswered.length === 0) setUrgent(false);
  // Do not ask while a rule is unfinished, since its moves may be stranded only for a moment.
  const isAsking = isUrgent || schedule.rules.length === draft.rules.length;

  const [submit, isSaving] = useAction(
    async (valid: GarbageTypeFields, final: Draft, year?: Span) => {
      if (!(await subject.save(valid, final))) return;
      const next = year && subject.next?.(year);
      if (!next) {
        if (year) showToast(t.failure.byCode.type_limit);
        return setDone(true);
      }
      // Offline, the save has shown its own toast.
      if (!device.state.offline) showToast(t.schedules.saved(valid.name));
      setCurrent({ subject: next, round: round + 1 });
      setDraft(next.draft);
      onNext();
    },
  );
  const [remove] = useAction(async () => setDone((await subject.remove?.()) ?? false));
  const isChanged = touchedKeys(subject.draft, draft).length + draft.newBreaks.length > 0;

  function requireAnswers(): boolean {
    setUrgent(unanswered.length > 0);
    if (unanswered.length > 0) onUnanswered();
    return unanswered.length === 0;
  }

  function save(final: Draft, year?: Span): void {
    Keyboard.dismiss();
    const result = garbageTypeSchema.safeParse(inputOf(final));
    const paths = fieldErrorsOf(result.error).map(({ path }) => path);
    setWrongAtSave(paths.map((path) => fieldAt(path, final)));
    if (!result.success) onInvalid(paths, final);
    else if (requireAnswers()) submit(result.data, final, year);
  }

  const shown = errors.filter(
    ({ path, code }) => SHOWN_AT_ONCE.includes(code) || wrongAtSave.includes(fieldAt(path, draft)),
  );
  const errorAt: ErrorAt = (wanted) =>
    shown.find(({ path }) => path === wanted || path.startsWith(`${wanted}.`))?.code;

  /** Ignores input during a save, which would otherwise be shown and then silently lost. */
  function change(changes: Partial<Draft>): void {
    if (!isSaving) setDraft((current) => ({ ...current, ...changes }));
  }

  return {
    subject,
    round,
    draft,
    schedule,
    questions: { moves: isAsking ? unanswered : [], isUrgent },
    requireAnswers,
    change,
    errorAt,
    save: () => save(draft),
    saveAndGoOn: save,
    remove,
    progress: { isChanged, isSaving, isDone },
  };
}

import type { District, Span } from "@garbage/leaflet";
import { changedKeys } from "@garbage/protocol";
import { useMemo, useState } from "react";
import { createSelector } from "reselect";

import { confirmDiscard } from "@/components/confirm-discard";
import { saveChanges } from "@/components/save-changes";
import { showFailure, useAction } from "@/components/use-action";
import { useToday } from "@/lib/dates/clock";
import { useHolidayBook } from "@/lib/dates/holidays";
import { useMessages } from "@/lib/messages";
import { randomId } from "@/lib/platform/random-id";
import { fieldsOfType } from "@/lib/store/garbage-type";
import { offerUndo } from "@/lib/store/last-action";
import { breaksOf, typesOf, unreadableTypesOf } from "@/lib/store/selectors";
import { device, useDevice } from "@/lib/store/store";
import { colorForNewType } from "@/lib/store/type-colors";
import { editUnsavedType } from "@/lib/store/unsaved-type";
import { usualPutOutBy } from "@/lib/store/usual-time";
import { refreshBriefly } from "@/lib/sync/refresh";

import { changesOf, isSameOutcome } from "../merge/changes";
import { type Opening, withEntry } from "../merge/entries";
import { breakKey } from "../merge/merge-breaks";
import type { Choices, Household, Plan, TypeItem } from "../merge/plan";
import { planImport } from "../merge/plan-import";
import { yearOpeningOf } from "../pages/year-opening";
import type { Reading } from "../source/reading";
import { type DraftLine, draftOpeningOf } from "./draft-opening";

export type ReviewProps = {
  reading: Reading;
  district: District;
  choices: Choices;
  onChoose: (update: (choices: Choices) => Choices) => void;
  onStage: (stage: "open" | "saving" | "done") => void;
};

type EditorView = "form" | "year";

/** The choices that change the plan of every type. */
type Basis = Partial<Pick<Choices, "start" | "replacesAll">>;

export type Review = {
  plan: Plan;
  tick: (key: string, isOn: boolean) => void;
  rebase: (basis: Basis) => void;
  edit: (item: TypeItem, view: EditorView) => void;
  finish: (line: DraftLine) => void;
  addType: () => void;
  save: () => void;
  isSaving: boolean;
};

const householdOf = createSelector(
  [typesOf, unreadableTypesOf, breaksOf],
  (types, unreadable, breaks): Household => ({
    types: (types ?? []).map((type) => ({ id: type.id, fields: fieldsOfType(type) })),
    unreadable,
    breaks,
  }),
);

export function useReview({ reading, district, choices, onChoose, onStage }: ReviewProps): Review {
  const t = useMessages();
  const say = t.leaflet.review;
  const today = useToday();
  const holidays = useHolidayBook().dates;
  const household = useDevice(householdOf);
  const live = useMemo(
    () => planImport(household, district, choices, { today, holidays }),
    [household, district, choices, today, holidays],
  );
  // The plan is frozen at Save. Otherwise every row would turn to "Unchanged" as the types arrive.
  const [saved, setSaved] = useState<Plan>();
  const plan = saved ?? live;

  function tick(key: string, isOn: boolean): void {
    if (!saved) onChoose((all) => ({ ...all, ticks: new Map(all.ticks).set(key, isOn) }));
  }

  /**
   * Changes the basis. Edits made in the editor include the old one, so it asks before dropping
   * them.
   */
  async function rebase(basis: Basis): Promise<void> {
    if (saved) return;
    const entries = [...choices.entered.values()];
    const losesEdits = "start" in basis ? entries.length > 0 : entries.some(({ own }) => own);
    if (!losesEdits) return onChoose((all) => ({ ...all, ...basis }));
    if (await confirmDiscard(t))
      onChoose((all) => ({ ...all, ...basis, entered: new Map(), absorbed: new Set() }));
  }

  function addBreaks(periods: Span[]): void {
    onChoose((all) => ({ ...all, breaks: [...all.breaks, ...periods] }));
    for (const period of periods) tick(breakKey(period), true);
  }

  async function enter(opening: Opening, view: EditorView): Promise<void> {
    if (saved) return;
    const year = view === "year" ? yearOpeningOf(reading.pages, district.span) : undefined;
    const fields = await editUnsavedType(opening.type, plan.breaks, { year, onBreaks: addBreaks });
    if (!fields) return;
    const row = plan.types.find(({ key }) => key === opening.key);
    const isUntouched = row && !opening.absorbs && changedKeys(row.fields, fields).length === 0;
    if (!isUntouched || row.isDraft) onChoose((all) => withEntry(all, plan, opening, fields));
    else if (!row.isChosen) tick(row.key, true);
  }

  function addType(): void {
    const others = [...(plan.replacesAll ? [] : household.types), ...plan.types].map(
      ({ fields }) => fields,
    );
    const key = `added ${choices.entered.size + choices.absorbed.size}`;
    void enter(
      { key, type: { putOutBy: usualPutOutBy(others), color: colorForNewType("", others) } },
      "year",
    );
  }

  async function store(): Promise<boolean> {
    await refreshBriefly();
    const { account } = device.state;
    if (!account?.household) return false;
    // Another member may have imported the same leaflet a moment ago.
    const fresh = planImport(householdOf(device.state), district, choices, { today, holidays });
    if (!isSameOutcome(plan, fresh)) {
      showFailure(say.changedMeanwhile);
      return false;
    }
    const changes = changesOf(fresh, account.household.id, await randomId());
    if (!(await saveChanges(changes, t))) return false;
    if (changes.length > 0) offerUndo(t.leaflet.imported, changes, t.leaflet.undone);
    return true;
  }

  function settle(isStored: boolean): void {
    onStage(isStored ? "done" : "open");
    if (!isStored) setSaved(undefined);
  }

  const [save, isSaving] = useAction(async () => {
    if (saved) return;
    setSaved(plan);
    onStage("saving");
    await store().then(settle, (error: unknown) => {
      settle(false);
      throw error;
    });
  });

  return {
    plan,
    tick,
    rebase: (basis) => void rebase(basis),
    edit: ({ key, fields, own }, view) => void enter({ key, type: fields, own }, view),
    finish: (line) => void enter(draftOpeningOf(line, plan), "form"),
    addType,
    save,
    isSaving,
  };
}

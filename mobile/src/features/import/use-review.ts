import type { District, TypeDraft } from "@garbage/leaflet";
import { useMemo, useState } from "react";
import { createSelector } from "reselect";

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
import { type UnfinishedType, editUnsavedType } from "@/lib/store/unsaved-type";
import { refreshBriefly } from "@/lib/sync/refresh";

import { unfinishedTypeOf } from "./draft-type";
import { changesOf, isSameOutcome } from "./merge/changes";
import type { Choices, Household, OwnType, Plan, TypeItem } from "./merge/plan";
import { planImport } from "./merge/plan-import";

export type ReviewProps = {
  district: District;
  choices: Choices;
  onChoose: (update: (choices: Choices) => Choices) => void;
  onStage: (stage: "open" | "saving" | "done") => void;
};

export type Review = {
  plan: Plan;
  toggle: (key: string) => void;
  edit: (item: TypeItem) => void;
  finish: (key: string, draft: TypeDraft) => void;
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

export function useReview({ district, choices, onChoose, onStage }: ReviewProps): Review {
  const [t, today, holidays] = [useMessages(), useToday(), useHolidayBook().dates];
  const household = useDevice(householdOf);
  const live = useMemo(
    () => planImport(household, district, choices, { today, holidays }),
    [household, district, choices, today, holidays],
  );
  // From Save on, the household has the new types, and every row would turn to "Unchanged".
  const [saved, setSaved] = useState<Plan>();
  const plan = saved ?? live;

  function toggle(key: string): void {
    if (saved) return;
    onChoose(({ toggled, entered }) => {
      const next = new Set(toggled);
      if (!next.delete(key)) next.add(key);
      return { toggled: next, entered };
    });
  }

  async function enter(key: string, type: UnfinishedType, own?: OwnType): Promise<void> {
    const fields = saved ? undefined : await editUnsavedType(type, plan.breaks);
    if (!fields) return;
    const looks = {
      ...(fields.color !== type.color && { color: fields.color }),
      ...(fields.note !== type.note && { note: fields.note }),
    };
    onChoose(({ toggled, entered }) => ({
      toggled: new Set([...toggled].filter((other) => other !== key)),
      entered: new Map(entered).set(key, { fields, own, looks }),
    }));
  }

  async function store(): Promise<boolean> {
    await refreshBriefly();
    const { account } = device.state;
    if (!account?.household) return false;
    // Another member may have imported the same leaflet a moment ago.
    const fresh = planImport(householdOf(device.state), district, choices, { today, holidays });
    if (!isSameOutcome(plan, fresh)) {
      showFailure(t.leaflet.review.changedMeanwhile);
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
    toggle,
    edit: ({ key, fields, own }) => void enter(key, fields, own),
    finish: (key, draft) => void enter(key, unfinishedTypeOf(draft, plan)),
    save,
    isSaving,
  };
}

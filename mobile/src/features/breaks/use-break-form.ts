import type { Break, IsoDate } from "@garbage/recurrence";
import { router, useNavigation } from "expo-router";
import { useState } from "react";

import { saveBreaks } from "@/components/save-breaks";
import { showDialog } from "@/components/ui/overlays/dialog";
import { useAction } from "@/components/use-action";
import { USUAL_YEAR_END, coversNewYear, sameBreak, withEdit } from "@/lib/dates/break-list";
import { useMessages } from "@/lib/messages";
import { breakText } from "@/lib/messages/wording";
import { breaksOf } from "@/lib/store/selectors";
import { device } from "@/lib/store/store";
import { refreshBriefly } from "@/lib/sync/refresh";

import { type BreakDraft, type BreakProblem, breakOf, draftOf, problemOf } from "./break-draft";

type BreakForm = {
  /** The break that is being edited. */
  old: Break | undefined;
  draft: BreakDraft;
  change: (draft: BreakDraft) => void;
  problem: BreakProblem | undefined;
  save: () => void;
  isSaving: boolean;
  remove: () => void;
};

export function closeForm(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/breaks");
}

/** `named` comes from the route. A break that the household does not have opens as a new one. */
export function useBreakForm(named: Break, today: IsoDate): BreakForm {
  const [t, navigation] = [useMessages(), useNavigation()];
  const [seen] = useState(() => breaksOf(device.state));
  const old = seen.breaks.find((period) => sameBreak(period, named));
  const isYearEndOpen = !seen.collectsAtNewYear && !coversNewYear(seen.breaks, today);
  const [draft, setDraft] = useState(() =>
    draftOf(old ?? (isYearEndOpen ? USUAL_YEAR_END : undefined), today),
  );
  const [wasTried, setTried] = useState(false);
  const problem = problemOf(draft);

  async function commit(next: Break | undefined): Promise<void> {
    await refreshBriefly();
    const current = breaksOf(device.state);
    // Another member's change to a different break simply stands. One to this break, or their answer
    // for the same New Year, is a conflict, which saving from the older list brings up.
    const clashes = old
      ? !current.breaks.some((period) => sameBreak(period, old))
      : isYearEndOpen &&
        coversNewYear(current.breaks, today) &&
        coversNewYear(next ? [next] : [], today);
    const base = clashes ? seen : current;
    const isSaved = await saveBreaks(base, withEdit(base, { old, next }, today), t);
    if (isSaved && navigation.isFocused()) closeForm();
  }

  const [save, isSaving] = useAction(async () => {
    setTried(true);
    if (problem) return;
    await (old && sameBreak(old, breakOf(draft)) ? closeForm() : commit(breakOf(draft)));
  });

  const [remove] = useAction(async () => {
    if (!old) return;
    const title = t.breaks.deleteTitle(breakText(old, t));
    const { delete: action, cancel } = t.common;
    if (await showDialog({ title, body: t.breaks.deleteBody, action, cancel }))
      await commit(undefined);
  });

  return {
    old,
    draft,
    change: (next) => void (isSaving || setDraft(next)),
    problem: wasTried || problem?.code !== "required" ? problem : undefined,
    save,
    isSaving,
    remove,
  };
}

import { changedKeys } from "@garbage/protocol";
import type { Break, IsoDate } from "@garbage/recurrence";
import { router } from "expo-router";
import { useState } from "react";

import { saveBreaks } from "@/components/save-breaks";
import { showDialog } from "@/components/ui/overlays/dialog";
import { useAction } from "@/components/use-action";
import { useLeaveGuard } from "@/components/use-leave-guard";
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
  const t = useMessages();
  const [seen] = useState(() => breaksOf(device.state));
  const old = seen.breaks.find((period) => sameBreak(period, named));
  const isYearEndOpen = !seen.collectsAtNewYear && !coversNewYear(seen.breaks, today);
  const [opened] = useState(() =>
    draftOf(old ?? (isYearEndOpen ? USUAL_YEAR_END : undefined), today),
  );
  const [draft, setDraft] = useState(opened);
  const [isDone, setDone] = useState(false);
  const [wasTried, setTried] = useState(false);
  const problem = problemOf(draft);

  async function commit(next: Break | undefined): Promise<void> {
    await refreshBriefly();
    setDone(await saveBreaks(seen, withEdit(seen, { old, next }), t));
  }

  const [save, isSaving] = useAction(async () => {
    setTried(true);
    if (problem) return;
    await (old && sameBreak(old, breakOf(draft)) ? setDone(true) : commit(breakOf(draft)));
  });

  const [remove] = useAction(async () => {
    if (!old) return;
    const title = t.breaks.deleteTitle(breakText(old, t));
    const { delete: action, cancel } = t.common;
    if (await showDialog({ title, body: t.breaks.deleteBody, action, cancel }))
      await commit(undefined);
  });

  const isChanged = changedKeys(opened, draft).length > 0;
  useLeaveGuard({ isChanged, isSaving, isDone }, closeForm, closeForm);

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

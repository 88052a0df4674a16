import { create } from "zustand";

import type { Change } from "../storage/records";
import { device } from "./store";

/** Changes that were saved together, and the sentence that says what they did. */
export type Undoable = { text: string; changes: Change[]; undoLabel?: string; undoneText?: string };

type LastAction = Undoable & { userId: string | undefined; householdId: string | undefined };

/** The import, deletion or pickup that can still be undone, until it is answered or the app is closed. */
export const useLastAction = create<{ last?: LastAction }>(() => ({}));

export function offerUndo(text: string, changes: Change[], undoneText?: string): void {
  const { account } = device.state;
  useLastAction.setState({
    last: {
      text,
      changes,
      undoneText,
      userId: account?.user.id,
      householdId: account?.household?.id,
    },
  });
}

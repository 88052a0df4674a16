import { useRef, useState } from "react";

import { useMessages } from "@/lib/messages";
import { failureText } from "@/lib/messages/wording";

import { showToast } from "./toast";

/** Runs an action one tap at a time, says whether it is running, and shows its failure as a toast. */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): [run: (...args: Args) => void, busy: boolean] {
  const t = useMessages();
  const [busy, setBusy] = useState(false);
  // State alone would let a second tap through before the next render.
  const running = useRef(false);

  function run(...args: Args): void {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    void action(...args)
      .catch((error: unknown) => showToast(failureText(error, t)))
      .finally(() => {
        running.current = false;
        setBusy(false);
      });
  }
  return [run, busy];
}

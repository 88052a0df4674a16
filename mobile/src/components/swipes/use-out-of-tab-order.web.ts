import { type Ref, useEffect, useRef } from "react";

/**
 * Keeps the Tab key out of a view that is out of sight. `inert` would do that too, but it restyles
 * everything inside, which adds a fifth to a month change.
 */
export function useOutOfTabOrder(isOut: boolean): Ref<HTMLElement> {
  const view = useRef<HTMLElement>(null);
  // After every render, since any of them may bring new controls.
  useEffect(() => {
    for (const control of view.current?.querySelectorAll(`[tabindex="${isOut ? 0 : -1}"]`) ?? []) {
      control.setAttribute("tabindex", isOut ? "-1" : "0");
    }
  });
  return view;
}

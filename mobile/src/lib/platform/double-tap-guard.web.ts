const CONTROL = "button, input, select, textarea, [tabindex]";
/** Pixels. A quick tap on the next cell of a grid also counts as a second click, but lands farther away. */
const SAME_SPOT = 12;

type Click = { path: string; control: EventTarget | null; x: number; y: number };

function clickOf({ target, clientX: x, clientY: y }: MouseEvent): Click {
  const control = (target instanceof Element && target.closest(CONTROL)) || target;
  return { path: window.location.pathname, control, x, y };
}

function isStray(first: Click, second: Click): boolean {
  const isSameSpot = Math.hypot(first.x - second.x, first.y - second.y) <= SAME_SPOT;
  return first.path !== second.path || (isSameSpot && first.control !== second.control);
}

/**
 * Ignores the second half of a double tap if the first has changed what lies under the finger, such
 * as by closing a dialog or removing a row. Returns a function that stops it.
 */
export function guardDoubleTaps(): () => void {
  let first: Click | undefined;
  function guard(event: MouseEvent): void {
    const click = clickOf(event);
    if (event.detail > 1 && first && isStray(first, click)) {
      event.stopPropagation();
      event.preventDefault();
    } else first = click;
  }
  window.addEventListener("click", guard, { capture: true });
  return () => window.removeEventListener("click", guard, { capture: true });
}

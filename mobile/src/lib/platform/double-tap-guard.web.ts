/**
 * Screens change at once in a browser, with no transition to absorb the second half of a double
 * tap. Returns the way to stop.
 */
export function guardDoubleTaps(): () => void {
  let pathAtFirstClick = "";
  function guard(event: MouseEvent): void {
    if (event.detail <= 1) pathAtFirstClick = window.location.pathname;
    else if (pathAtFirstClick !== window.location.pathname) {
      event.stopPropagation();
      event.preventDefault();
    }
  }
  window.addEventListener("click", guard, { capture: true });
  return () => window.removeEventListener("click", guard, { capture: true });
}

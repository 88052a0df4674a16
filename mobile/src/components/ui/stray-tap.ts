// Guards against double taps: the first tap can remove its control and leave another under the
// finger.

/** About what both systems count as a double tap. */
const DOUBLE_TAP_MS = 350;
/** Points. A quick tap on the next cell of a grid lands farther away than this. */
const SAME_SPOT = 12;

type Spot = { pageX: number; pageY: number };

/** The last tap. One in a system dialog has no known control or spot. */
let last: { time: number; control?: string; spot?: Spot } | undefined;

export function noteSystemTap(): void {
  last = { time: Date.now() };
}

/** Whether this tap is the second half of a double tap that began on something else. */
export function isStrayTap(control: string, spot: Spot | undefined): boolean {
  // A keyboard or a screen reader presses without pointing.
  if (spot?.pageX === undefined) return false;
  const { pageX, pageY } = spot;
  const previous = last;
  const time = Date.now();
  last = { time, control, spot: { pageX, pageY } };
  if (!previous || previous.control === control || Math.abs(time - previous.time) > DOUBLE_TAP_MS)
    return false;
  return (
    !previous.spot ||
    Math.hypot(pageX - previous.spot.pageX, pageY - previous.spot.pageY) <= SAME_SPOT
  );
}

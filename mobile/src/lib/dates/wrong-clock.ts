// The server's clock is heard only with a reply. In between, the device's own readings have to tell
// whether its clock has been corrected.

type Heard = { clockOffset: number; snapshot: { syncedAt: number } | null };

/** Less than this moves no reminder by enough to matter. */
const TOLERATED_MS = 10 * 60_000;
/** Screens read the clock once a minute, so a sync can be later than their "now". */
const SLACK_MS = 2 * 60_000;

/** Whether a clock that was ahead now reads earlier than it did at the last sync. */
export function wasSetBack({ clockOffset, snapshot }: Heard, now: number): boolean {
  return clockOffset <= -TOLERATED_MS && snapshot !== null && now < snapshot.syncedAt - SLACK_MS;
}

/**
 * How far the device's clock is behind (negative: ahead), or 0 unless it is known to be wrong.
 * Correcting it moves it by the whole error, so a clock that has moved by half may be right by now.
 */
export function clockErrorOf({ clockOffset, snapshot }: Heard, now: number): number {
  if (!snapshot || Math.abs(clockOffset) < TOLERATED_MS) return 0;
  const moved = now - snapshot.syncedAt;
  return moved >= -SLACK_MS && moved < Math.abs(clockOffset) / 2 ? clockOffset : 0;
}

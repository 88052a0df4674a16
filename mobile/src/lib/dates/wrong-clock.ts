// Decides whether the device's clock is wrong. The offset from the server's clock is measured only
// with each reply, so between replies this has to guess whether the user has corrected the clock.

type Heard = { clockOffset: number; snapshot: { syncedAt: number } | null };

/** A smaller error moves no reminder by enough to matter. */
const TOLERATED_MS = 10 * 60_000;
/** Screens read the clock once a minute, so a sync can be later than their "now". */
const SLACK_MS = 2 * 60_000;

/** Whether a clock that was ahead now reads earlier than it did at the last sync. */
export function wasSetBack({ clockOffset, snapshot }: Heard, now: number): boolean {
  return clockOffset <= -TOLERATED_MS && snapshot !== null && now < snapshot.syncedAt - SLACK_MS;
}

/**
 * How far the device's clock is behind (negative: ahead), or 0 unless it is known to be wrong. A
 * correction would move the clock by the whole error. So once it has moved by half of that since
 * the last sync, it may have been corrected, and this returns 0.
 */
export function clockErrorOf({ clockOffset, snapshot }: Heard, now: number): number {
  if (!snapshot || Math.abs(clockOffset) < TOLERATED_MS) return 0;
  const moved = now - snapshot.syncedAt;
  return moved >= -SLACK_MS && moved < Math.abs(clockOffset) / 2 ? clockOffset : 0;
}

import type { Device } from "../store/device";
import { pull } from "./pull";
import { push } from "./push";

/**
 * The pull comes first, so that no queued edit lands on a type that this release can no longer
 * read. Neither half's failure stops the other.
 */
export async function sync(device: Device): Promise<void> {
  const { session } = device.state;
  let stale = true;
  try {
    await pull(device).finally(() => push(device));
    stale = false;
  } finally {
    if (device.state.session === session && device.state.stale !== stale) device.set({ stale });
  }
}

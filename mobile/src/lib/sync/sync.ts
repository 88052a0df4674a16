import type { Device } from "../store/device";
import { pull } from "./pull";
import { push } from "./push";

/**
 * Pulls, then pushes, so that no queued edit lands on a type that this release can no longer read.
 * After a failed pull it still pushes, unless the server is out of reach: an edit that has not been
 * tried can still be joined with the next.
 */
export async function sync(device: Device): Promise<void> {
  const { session } = device.state;
  let stale = true;
  try {
    await pull(device).catch(async (error: unknown) => {
      if (!device.state.offline) await push(device);
      throw error;
    });
    await push(device);
    stale = false;
  } finally {
    if (device.state.session === session && device.state.stale !== stale) device.set({ stale });
  }
}

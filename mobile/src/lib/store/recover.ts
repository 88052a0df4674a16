// Clears stored data for the recovery screen. The account key and the session are kept.
import { STORAGE_KEYS, outboxFolder, userFolder } from "../storage/keys";
import type { Device } from "./device";

/** What the server can supply again. Release 0.1.0 kept unsent edits in the user's folder too. */
const FETCHED =
  /^v1\/(holidays\/|(clock-offset|day-cache)$|users\/[^/]+\/(account|households\/[^/]+\/types)$)/;

/**
 * Makes the next `load` start afresh. It does not rely on loaded state, as loading may have failed.
 */
export async function forgetStoredData(
  device: Device,
  { unsentEdits }: { unsentEdits: "keep" | "discard" },
): Promise<void> {
  const { storage } = await device.storedServer();
  const session = await storage.read(STORAGE_KEYS.session);
  device.store.setState(device.store.getInitialState(), true);
  for (const key of await storage.keys()) if (FETCHED.test(key)) await storage.remove({ key });
  if (!session || unsentEdits === "keep") return;
  await storage.removeFolder(outboxFolder(session.userId));
  await storage.removeFolder(userFolder(session.userId));
}

import { randomId } from "../platform/random-id";
import { STORAGE_KEYS } from "../storage/keys";
import { device } from "../store/store";

let pending: Promise<string> | undefined;

async function readOrCreate(): Promise<string> {
  const id = (await device.storage.read(STORAGE_KEYS.deviceId)) ?? (await randomId());
  await device.storage.cache(STORAGE_KEYS.deviceId, id);
  return id;
}

/** Names this installation in its device token. */
export function deviceId(): Promise<string> {
  pending ??= readOrCreate();
  return pending;
}

import { randomId } from "../platform/random-id";
import { SHARED_KEYS } from "../storage/keys";
import { device } from "../store/store";

let pending: Promise<string> | undefined;

async function readOrCreate(): Promise<string> {
  const id = (await device.sharedStorage.read(SHARED_KEYS.deviceId)) ?? (await randomId());
  await device.sharedStorage.cache(SHARED_KEYS.deviceId, id);
  return id;
}

/** Names this installation in its device token. */
export function deviceId(): Promise<string> {
  pending ??= readOrCreate();
  return pending;
}

import { randomId } from "../random-id";
import { SLOTS } from "../storage/slots";
import { device } from "../this-device";

let pending: Promise<string> | undefined;

async function readOrCreate(): Promise<string> {
  const id = (await device.disk.read(SLOTS.deviceId)) ?? (await randomId());
  await device.disk.cache(SLOTS.deviceId, id);
  return id;
}

/** Names this installation in its device token. */
export function deviceId(): Promise<string> {
  pending ??= readOrCreate();
  return pending;
}

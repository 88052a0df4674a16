import { reminderRecord } from "../storage/records";
import type { Device } from "../store/device";
import { reminderOf } from "../store/selectors";
import { adoptAccount } from "../sync/adopt";

/** Registers this device for the user's reminders, without changing the setting. */
export async function sendDeviceToken(device: Device, deviceToken: string): Promise<void> {
  const body = { ...reminderOf(device.state), changed: [], deviceToken };
  const { deviceTokens } = reminderRecord.parse(
    await device.write((api) => api.PUT("/me/reminder", { body })),
  );
  const { account } = device.state;
  if (account)
    await adoptAccount(device, { ...account, reminder: { ...account.reminder, deviceTokens } });
}

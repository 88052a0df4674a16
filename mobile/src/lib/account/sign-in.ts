import { request } from "../api/request";
import { STORAGE_KEYS, outboxFolder, userFolder } from "../storage/keys";
import { accountRecord } from "../storage/records";
import type { Device } from "../store/device";
import { readUser } from "../store/load";
import { adoptAccount } from "../sync/adopt";

/** Whatever this same user left unsent on the device is taken up again. */
export async function signIn(
  device: Device,
  credential: string,
  displayName?: string,
): Promise<void> {
  const { token, user } = await request(device.connection, undefined, (api) =>
    api.POST("/auth/session", { body: { credential, displayName } }),
  );
  const account = accountRecord.parse(
    await request(device.connection, token, (api) => api.GET("/me")),
  );
  const session = { token, userId: user.id };
  await device.storage.write(STORAGE_KEYS.session, session);
  device.set(await readUser(device, session));
  await adoptAccount(device, account);
}

async function forgetUser(device: Device): Promise<void> {
  const { userId, storage } = device;
  await device.endSession();
  await storage.removeFolder(outboxFolder(userId));
  await storage.removeFolder(userFolder(userId));
}

/** Works offline: the device forgets the token at once, and the server is told if it answers. */
export async function signOut(device: Device): Promise<void> {
  request(device.connection, device.state.session?.token, (api) =>
    api.DELETE("/auth/session"),
  ).catch(() => {});
  await forgetUser(device);
}

export async function deleteAccount(device: Device): Promise<void> {
  await device.call((api) => api.DELETE("/me"));
  await forgetUser(device);
}

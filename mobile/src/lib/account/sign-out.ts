import { isApiError, request } from "../api/request";
import { SHARED_KEYS, STORAGE_KEYS, USER_ROOTS } from "../storage/keys";
import { type Revocation, revocationRecord } from "../storage/records";
import type { Device } from "../store/device";
import { pull } from "../sync/pull";
import { forgetKeyCookie } from "./key-cookie";

async function send(device: Device, { serverUrl, token }: Revocation): Promise<void> {
  const { connection } = device.serverAt(serverUrl);
  await request(connection, token, (api) => api.DELETE("/auth/session")).catch((error: unknown) => {
    if (!isApiError(error) || error.status !== 401) throw error;
  });
  await device.sharedStorage.remove(SHARED_KEYS.revocation(token));
}

/** Tells each server of the tokens that were given up while it could not be reached. */
export async function sendRevocations(device: Device): Promise<void> {
  const pending = await device.sharedStorage.readFolder(
    SHARED_KEYS.revocation("").key,
    revocationRecord,
  );
  await Promise.allSettled(pending.map((revocation) => send(device, revocation)));
}

/** Does not wait for the server. If that cannot be reached, `sendRevocations` tells it later. */
export async function revokeToken(device: Device, revocation: Revocation): Promise<void> {
  await device.sharedStorage.cache(SHARED_KEYS.revocation(revocation.token), revocation);
  send(device, revocation).catch(() => {});
}

/** Works offline. */
export async function signOut(device: Device): Promise<void> {
  const { session } = device.state;
  if (!session) return;
  const revocation = { serverUrl: device.connection.serverUrl, token: session.token };
  await Promise.all([device.endSession("user"), revokeToken(device, revocation)]);
}

/** After a sign-out, takes the account's key off the device. Works offline. */
export async function forgetAccount(device: Device): Promise<void> {
  const { storage, accountKey, draftKey } = device.state.server;
  forgetKeyCookie();
  // If the server ended the session, the user's data was kept in case they signed in again.
  if (device.state.lastSession?.endedBy === "server") {
    for (const folder of Object.values(USER_ROOTS)) await storage.removeFolder(folder);
  }
  await Promise.all([
    accountKey.remove(),
    draftKey.remove(),
    storage.remove(STORAGE_KEYS.keySeenBy),
    storage.remove(STORAGE_KEYS.lastSession),
  ]);
  device.set({ lastSession: null });
}

/** `householdId` is the household that the user agreed to lose. The server deletes no other. */
export async function deleteAccount(
  device: Device,
  householdId: string | undefined,
): Promise<void> {
  const query = { household: householdId ?? "none" };
  try {
    await device.call((api) => api.DELETE("/me", { params: { query } }));
    await device.endSession("deletion");
  } catch (error) {
    // Already deleted: an earlier try's reply was lost, or a sync noticed the deletion first.
    if (device.state.lastSession?.endedBy === "deletion") return;
    if (isApiError(error) && error.status === 409) await pull(device);
    throw error;
  }
}

import { displayNameSchema } from "@garbage/protocol";

import { request } from "../api/request";
import { STORAGE_KEYS } from "../storage/keys";
import { type Account, accountRecord } from "../storage/records";
import type { Device, Server } from "../store/device";
import { readUser, stayWith } from "../store/load";
import { adoptAccount } from "../sync/adopt";
import { dropInviteCode } from "./server";
import { revokeToken } from "./sign-out";

/**
 * One try at signing in. The key goes only to `server`, even if the user switches servers
 * meanwhile.
 */
export type Attempt = { server: Server; signal?: AbortSignal };

/**
 * The key replaces the device's stored one only once it has opened an account. Any edits that this
 * user left unsent on the device are loaded again.
 */
export async function signIn(
  device: Device,
  credential: string,
  displayName?: string,
  { server, signal }: Attempt = { server: device.state.server },
): Promise<void> {
  const { connection, storage } = server;
  const { token, user } = await request(connection, undefined, (api) =>
    api.POST("/auth/session", { body: { credential, displayName } }),
  );
  const session = { token, userId: user.id };
  function stopIfCancelled(): void {
    if (signal?.aborted || device.state.server !== server) throw new Error("Sign-in was cancelled");
  }

  let account: Account;
  try {
    stopIfCancelled();
    const isDraft = credential === (await server.draftKey.read());
    // An earlier try, cancelled or unanswered, may have made the account under another name.
    const newName =
      isDraft &&
      displayName !== undefined &&
      displayNameSchema.parse(displayName) !== user.displayName;
    account = accountRecord.parse(
      await request(connection, token, (api) =>
        newName ? api.PATCH("/me", { body: { displayName } }) : api.GET("/me"),
      ),
    );
    const stored = await readUser(server, session);
    stopIfCancelled();
    await stayWith(device, server);
    await storage.remove(STORAGE_KEYS.lastSession);
    await server.accountKey.write(credential);
    if (isDraft) await server.draftKey.remove();
    await storage.write(STORAGE_KEYS.session, session);
    if (device.state.server !== server) return;
    device.set(stored);
  } catch (error) {
    await revokeToken(device, { serverUrl: connection.serverUrl, token });
    throw error;
  }
  await adoptAccount(device, account);
  if (account.household) await dropInviteCode(device);
}

/** The key is stored before it is sent, and used again by the next try, so no account is orphaned. */
export async function signUp(
  device: Device,
  newKey: string,
  displayName: string,
  attempt: Attempt,
): Promise<void> {
  const { draftKey, accountKey } = attempt.server;
  const draft = await draftKey.read();
  // The draft equals the account key if the app was closed in the middle of the last sign-up.
  const key = draft && draft !== (await accountKey.read()) ? draft : newKey;
  await draftKey.write(key);
  await signIn(device, key, displayName, attempt);
}

export async function renameUser(device: Device, displayName: string): Promise<void> {
  const account = await device.write((api) => api.PATCH("/me", { body: { displayName } }));
  await adoptAccount(device, accountRecord.parse(account));
}

// Puts the account and the types that the server sent into the device's state and storage.
import { replaceEqualDeep } from "@tanstack/react-query";

import { STORAGE_KEYS, householdFolder } from "../storage/keys";
import type { Account, Household, Removal, StoredType } from "../storage/records";
import { FORMAT } from "../storage/upgrade";
import type { Device } from "../store/device";
import { countRecords, isUnsent } from "../store/selectors";

/** The server's reason counts only if it is about the same membership that this device knew. */
function reasonForLeaving(
  { id, members }: Household,
  { user, departure }: Account,
): Removal["reason"] {
  const { joinedAt } = members.find(({ userId }) => userId === user.id) ?? {};
  return departure?.householdId === id && departure.joinedAt === joinedAt
    ? departure.reason
    : "unknown";
}

/**
 * Stores the account that the server sent. If a membership has ended, the household's data is
 * removed from the device, and a notice says why unless the user did it here (`byChoice`).
 */
export async function adoptAccount(
  device: Device,
  account: Account,
  { byChoice = false } = {},
): Promise<void> {
  const { storage, userId, state } = device;
  const before = state.account?.household;
  const hasLeft = before && before.id !== account.household?.id;
  const outbox = state.outbox.filter(
    ({ householdId }) => !householdId || householdId === account.household?.id,
  );
  const dropped = state.outbox.filter((edit) => !outbox.includes(edit));
  const unsentEdits = countRecords(dropped.filter(isUnsent));
  const lost = hasLeft && { householdName: before.name, reason: reasonForLeaving(before, account) };
  const removal = !byChoice && (lost || unsentEdits > 0) ? { ...lost, unsentEdits } : null;
  const hasJoined = !before && account.household !== null;

  device.set({
    account: replaceEqualDeep(state.account, account),
    ...(dropped.length > 0 && { outbox }),
    ...(hasLeft && { snapshot: null }),
    ...((hasLeft || removal || hasJoined) && { removal }),
    ...(hasJoined && { inviteCode: null }),
  });
  await Promise.all([
    removal && storage.cache(STORAGE_KEYS.removal(userId), removal),
    storage.cache(STORAGE_KEYS.account(userId), account),
    hasJoined && !removal && storage.remove(STORAGE_KEYS.removal(userId)),
    hasJoined && storage.remove(STORAGE_KEYS.inviteCode),
    hasLeft && storage.removeFolder(householdFolder(userId, before.id)),
    ...dropped.map((edit) => storage.remove(STORAGE_KEYS.edit(userId, edit))),
  ]);
}

/** Keeps the objects of types that have not changed, so that a quiet refresh redraws nothing. */
export async function adoptTypes(
  device: Device,
  householdId: string,
  types: StoredType[],
): Promise<void> {
  const { account, snapshot: before } = device.state;
  if (account?.household?.id !== householdId) return;
  const snapshot = {
    format: FORMAT,
    types: replaceEqualDeep(before?.types, types),
    syncedAt: device.connection.now(),
  };
  device.set({ snapshot });
  await device.storage.cache(STORAGE_KEYS.snapshot(device.userId, householdId), snapshot);
}

export async function dismissRemoval(device: Device): Promise<void> {
  device.set({ removal: null });
  await device.storage.remove(STORAGE_KEYS.removal(device.userId));
}

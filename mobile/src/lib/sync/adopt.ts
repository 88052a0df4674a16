import { replaceEqualDeep } from "@tanstack/react-query";

import { STORAGE_KEYS, householdFolder } from "../storage/keys";
import type { Account, StoredType } from "../storage/records";
import type { Device } from "../store/device";
import { countRecords, isUnsent } from "../store/selectors";

/**
 * Takes the server's word on the account. If that ends a membership, the household's data leaves
 * the device, and a notice says so unless the user asked for it.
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
  const removal = hasLeft && !byChoice ? { householdName: before.name, unsentEdits } : null;

  device.set({
    account: replaceEqualDeep(state.account, account),
    ...(dropped.length > 0 && { outbox }),
    ...(hasLeft && { snapshot: null, removal }),
  });
  await Promise.all([
    removal && storage.cache(STORAGE_KEYS.removal(userId), removal),
    storage.cache(STORAGE_KEYS.account(userId), account),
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

// Brings what the device has stored into memory.
import { yearOf } from "@garbage/recurrence";
import { replaceEqualDeep } from "@tanstack/react-query";

import { STORAGE_KEYS, outboxFolder } from "../storage/keys";
import { migrateStorage } from "../storage/migrate";
import { type Session, editRecord, holidaysRecord } from "../storage/records";
import { type Device, SIGNED_OUT, type UserState } from "./device";

export async function readUser({ storage }: Device, session: Session): Promise<UserState> {
  const { userId } = session;
  const [account, removal, outbox] = await Promise.all([
    storage.read(STORAGE_KEYS.account(userId)),
    storage.read(STORAGE_KEYS.removal(userId)),
    storage.readFolder(outboxFolder(userId), editRecord),
  ]);
  const snapshot = account?.household
    ? await storage.read(STORAGE_KEYS.snapshot(userId, account.household.id))
    : null;

  return { session, account, snapshot, outbox, removal };
}

async function readStoredUser(device: Device): Promise<UserState> {
  const session = await device.storage.read(STORAGE_KEYS.session);
  return session ? readUser(device, session) : SIGNED_OUT;
}

/** Reads stored data. It never touches the network. */
export async function load(device: Device): Promise<void> {
  const { storage } = device;
  const clockOffset = (await storage.read(STORAGE_KEYS.clockOffset)) ?? 0;
  await migrateStorage(storage, device.connection.now() + clockOffset);
  const [user, dayCache, years] = await Promise.all([
    readStoredUser(device),
    storage.read(STORAGE_KEYS.dayCache),
    storage.readFolder(STORAGE_KEYS.holidays("").key, holidaysRecord),
  ]);
  // The background task and the first screen can both ask. The slower must not undo newer state.
  if (device.state.loaded) return;
  device.set({
    ...user,
    loaded: true,
    dayCache,
    clockOffset,
    holidaysByYear: Object.fromEntries(years.map((days) => [yearOf(days[0]?.date ?? ""), days])),
  });
}

function newer<T extends { updatedAt: string }>(stored: T, held: T | undefined): T {
  return held && held.updatedAt > stored.updatedAt ? held : stored;
}

/** A tab whose refresh was slow can store a record that is older than one already held here. */
function keepingNewer(stored: UserState, held: UserState): UserState {
  const { account, snapshot } = stored;
  if (!account || account.user.id !== held.account?.user.id) return stored;
  const heldHousehold =
    held.account.household?.id === account.household?.id ? held.account.household : null;
  return {
    ...stored,
    account: {
      ...account,
      reminder: newer(account.reminder, held.account.reminder),
      household: account.household && {
        ...account.household,
        breakSetting: newer(account.household.breakSetting, heldHousehold?.breakSetting),
      },
    },
    snapshot: snapshot && {
      ...snapshot,
      types: snapshot.types.map((type) =>
        newer(
          type,
          held.snapshot?.types.find(({ id }) => id === type.id),
        ),
      ),
    },
  };
}

/** Takes up what another browser tab has stored: its sign-in or sign-out, and its edits. */
export async function reread(device: Device): Promise<void> {
  const before = device.state.outbox;
  const stored = await readStoredUser(device);
  // An edit that was made here during the read is not in what was read.
  if (device.state.outbox !== before) return reread(device);
  device.store.setState((state) =>
    replaceEqualDeep(state, { ...state, ...keepingNewer(stored, state) }),
  );
  if (device.state.outbox !== before) device.revision += 1;
}

// Brings what the device has stored into memory.
import { yearOf } from "@garbage/recurrence";
import { replaceEqualDeep } from "@tanstack/react-query";

import { editRecord } from "../storage/edit-record";
import { SHARED_KEYS, STORAGE_KEYS, outboxFolder } from "../storage/keys";
import { migrateStorage } from "../storage/migrate";
import { type Session, holidaysRecord } from "../storage/records";
import { type Device, type DeviceState, SIGNED_OUT, type Server, type UserState } from "./device";

export async function readUser({ storage }: Server, session: Session): Promise<UserState> {
  const { userId } = session;
  const [account, removal, outbox] = await Promise.all([
    storage.read(STORAGE_KEYS.account(userId)),
    storage.read(STORAGE_KEYS.removal(userId)),
    storage.readFolder(outboxFolder(userId), editRecord),
  ]);
  const snapshot = account?.household
    ? await storage.read(STORAGE_KEYS.snapshot(userId, account.household.id))
    : null;

  return { session, account, snapshot, outbox, removal, lastSession: null };
}

async function readStoredUser(server: Server): Promise<UserState> {
  const session = await server.storage.read(STORAGE_KEYS.session);
  if (session) return readUser(server, session);
  return { ...SIGNED_OUT, lastSession: await server.storage.read(STORAGE_KEYS.lastSession) };
}

/** The whole state of a device that uses this server. */
export async function readState(server: Server): Promise<DeviceState> {
  const { storage, connection } = server;
  const clockOffset = (await storage.read(STORAGE_KEYS.clockOffset)) ?? 0;
  await migrateStorage(storage, connection.now() + clockOffset);
  const [user, dayCache, inviteCode, years] = await Promise.all([
    readStoredUser(server),
    storage.read(STORAGE_KEYS.dayCache),
    storage.read(STORAGE_KEYS.inviteCode),
    storage.readFolder(STORAGE_KEYS.holidays("").key, holidaysRecord),
  ]);
  return {
    ...user,
    server,
    loaded: true,
    offline: false,
    stale: false,
    dayCache,
    inviteCode,
    clockOffset,
    holidaysByYear: Object.fromEntries(years.map((days) => [yearOf(days[0]?.date ?? ""), days])),
  };
}

/**
 * Remembers the account's server, so that a later build with another default does not switch away.
 */
export function stayWith(device: Device, { connection }: Server): Promise<void> {
  return device.sharedStorage.cache(SHARED_KEYS.chosenServer, connection.serverUrl);
}

/** Reads stored data. It never touches the network. */
export async function load(device: Device): Promise<void> {
  const state = await readState(await device.storedServer());
  // The background task and the first screen can both load. The slower must not undo newer state.
  if (device.state.loaded) return;
  device.set(state);
  // Release 0.1.0 did not store which server it had signed in to.
  if (state.session) await stayWith(device, state.server);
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

/** Loads what another browser tab has stored: its sign-in or sign-out, and its edits. */
export async function reread(device: Device): Promise<void> {
  const before = device.state.outbox;
  const stored = await readStoredUser(device.state.server);
  // This tab made an edit during the read, which the result lacks. Read again.
  if (device.state.outbox !== before) return reread(device);
  device.store.setState((state) =>
    replaceEqualDeep(state, { ...state, ...keepingNewer(stored, state) }),
  );
  if (device.state.outbox !== before) device.revision += 1;
}

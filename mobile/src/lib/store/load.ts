// Brings what the device has stored into memory.
import { yearOf } from "@garbage/recurrence";
import { replaceEqualDeep } from "@tanstack/react-query";

import { STORAGE_KEYS, userFolder } from "../storage/keys";
import { type Session, editRecord, holidaysRecord } from "../storage/records";
import { inOrder } from "../sync/outbox";
import { type Device, SIGNED_OUT, type UserState } from "./device";

export async function readUser({ storage }: Device, session: Session): Promise<UserState> {
  const { userId } = session;
  const [account, reminderEdit, removal, edits] = await Promise.all([
    storage.read(STORAGE_KEYS.account(userId)),
    storage.read(STORAGE_KEYS.reminderEdit(userId)),
    storage.read(STORAGE_KEYS.removal(userId)),
    storage.readAll(
      editRecord,
      (key) => key.startsWith(userFolder(userId)) && key.includes("/outbox/"),
    ),
  ]);
  const snapshot = account?.household
    ? await storage.read(STORAGE_KEYS.snapshot(userId, account.household.id))
    : null;

  return { session, account, snapshot, outbox: inOrder(edits), reminderEdit, removal };
}

async function readStoredUser(device: Device): Promise<UserState> {
  const session = await device.storage.read(STORAGE_KEYS.session);
  return session ? readUser(device, session) : SIGNED_OUT;
}

/** Reads stored data. It never touches the network. */
export async function load(device: Device): Promise<void> {
  const { storage } = device;
  const [user, clockOffset, dayCache, years] = await Promise.all([
    readStoredUser(device),
    storage.read(STORAGE_KEYS.clockOffset),
    storage.read(STORAGE_KEYS.dayCache),
    storage.readAll(holidaysRecord, (key) => key.startsWith(STORAGE_KEYS.holidays("").key)),
  ]);
  // The background task and the first screen can both ask. The slower must not undo newer state.
  if (device.state.loaded) return;
  device.set({
    ...user,
    loaded: true,
    dayCache,
    clockOffset: clockOffset ?? 0,
    holidaysByYear: Object.fromEntries(years.map((days) => [yearOf(days[0]?.date ?? ""), days])),
  });
}

/** Takes up what another browser tab has stored: its sign-in or sign-out, and its unsent edits. */
export async function reread(device: Device): Promise<void> {
  const user = await readStoredUser(device);
  device.store.setState((state) => replaceEqualDeep(state, { ...state, ...user }));
}

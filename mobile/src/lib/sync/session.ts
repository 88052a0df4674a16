import { yearOf } from "@garbage/recurrence";
import { replaceEqualDeep } from "@tanstack/react-query";

import { request } from "../api/request";
import { type Session, accountRecord, editRecord, holidaysRecord } from "../storage/records";
import { SLOTS, userFolder } from "../storage/slots";
import { adoptAccount } from "./account";
import { type Device, SIGNED_OUT, type UserState } from "./device";
import { inOrder } from "./outbox";

async function readUser({ disk }: Device, session: Session): Promise<UserState> {
  const { userId } = session;
  const [account, reminderEdit, removal, edits] = await Promise.all([
    disk.read(SLOTS.account(userId)),
    disk.read(SLOTS.reminderEdit(userId)),
    disk.read(SLOTS.removal(userId)),
    disk.readAll(
      editRecord,
      (key) => key.startsWith(userFolder(userId)) && key.includes("/outbox/"),
    ),
  ]);
  const snapshot = account?.household
    ? await disk.read(SLOTS.snapshot(userId, account.household.id))
    : null;

  return { session, account, snapshot, outbox: inOrder(edits), reminderEdit, removal };
}

async function readStoredUser(device: Device): Promise<UserState> {
  const session = await device.disk.read(SLOTS.session);
  return session ? readUser(device, session) : SIGNED_OUT;
}

/** Reads stored data. It never touches the network. */
export async function load(device: Device): Promise<void> {
  const { disk } = device;
  const [user, clockOffset, dayCache, years] = await Promise.all([
    readStoredUser(device),
    disk.read(SLOTS.clockOffset),
    disk.read(SLOTS.dayCache),
    disk.readAll(holidaysRecord, (key) => key.startsWith(SLOTS.holidays("").key)),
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

/** Whatever this same user left unsent on the device is taken up again. */
export async function signIn(
  device: Device,
  credential: string,
  displayName?: string,
): Promise<void> {
  const { token, user } = await request(device.link, undefined, (api) =>
    api.POST("/auth/session", { body: { credential, displayName } }),
  );
  const account = accountRecord.parse(await request(device.link, token, (api) => api.GET("/me")));
  const session = { token, userId: user.id };
  await device.disk.write(SLOTS.session, session);
  device.set(await readUser(device, session));
  await adoptAccount(device, account);
}

async function forgetUser(device: Device): Promise<void> {
  const folder = userFolder(device.userId);
  await device.endSession();
  await device.disk.removeFolder(folder);
}

/** Works offline: the device forgets the token at once, and the server is told if it answers. */
export async function signOut(device: Device): Promise<void> {
  request(device.link, device.state.session?.token, (api) => api.DELETE("/auth/session")).catch(
    () => {},
  );
  await forgetUser(device);
}

export async function deleteAccount(device: Device): Promise<void> {
  await device.call((api) => api.DELETE("/me"));
  await forgetUser(device);
}

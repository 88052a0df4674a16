import { finishErasures, requestErasure } from "../database/erasure";
import { membershipOf } from "./access";
import type { Caller } from "./callers";
import { type Context, inReadTransaction, inTransaction } from "./context";
import { type Departure, lastDeparture } from "./departures";
import { dropReplacedTypes } from "./edit-receipts";
import { readTypes } from "./garbage-types";
import { type Household, readHousehold } from "./households";
import { type StoredReminder, getReminder } from "./reminder-settings";
import { fingerprint } from "./secrets";
import { ServiceError } from "./service-error";
import { type User, getUser } from "./users";

type Account = {
  user: User;
  household: Household | null;
  reminder: StoredReminder;
  departure?: Departure;
};

async function readAccount(tx: Context, userId: string): Promise<Account> {
  const membership = await membershipOf(tx, userId);
  return {
    user: await getUser(tx, userId),
    household: membership ? await readHousehold(tx, membership.householdId) : null,
    reminder: await getReminder(tx, userId),
    departure: await lastDeparture(tx, userId),
  };
}

/** `version` changes with the account or its household's types, which is all that a device syncs. */
export function getAccount(
  ctx: Context,
  userId: string,
): Promise<{ account: Account; version: string }> {
  return inReadTransaction(ctx, async (tx) => {
    const account = await readAccount(tx, userId);
    const types = account.household && (await readTypes(tx, account.household.id));
    return { account, version: fingerprint(JSON.stringify([account, types])) };
  });
}

export function renameUser(ctx: Context, userId: string, displayName: string): Promise<Account> {
  return inTransaction(ctx, async (tx) => {
    await tx.db
      .updateTable("users")
      .set({ display_name: displayName })
      .where("id", "=", userId)
      .execute();
    return readAccount(tx, userId);
  });
}

/**
 * Deletes the user and, by cascade, all their data. An owner who is the only member loses the
 * household too. `confirmed` is the household that the user agreed to lose: if it is given and is
 * not theirs, the deletion is refused.
 */
export async function deleteAccount(
  ctx: Context,
  { userId, sessionHash }: Caller,
  confirmed: string | undefined,
): Promise<void> {
  await inTransaction(ctx, async (tx) => {
    const membership = await membershipOf(tx, userId);
    if (membership?.role === "owner") {
      const { id, members } = await readHousehold(tx, membership.householdId);
      if (members.length > 1) throw new ServiceError("owner_cannot_leave");
      if (confirmed !== undefined && confirmed !== id) throw new ServiceError("not_confirmed");
      await tx.db.deleteFrom("households").where("id", "=", id).execute();
    }
    // Keep the token hashes, so that other devices are told `account_deleted`. The caller's own is
    // kept only if it sent `confirmed`, which shows that it understands that code.
    const sessions = tx.db
      .selectFrom("sessions")
      .select("token_hash")
      .where("user_id", "=", userId)
      .$if(confirmed === undefined, (query) => query.where("token_hash", "!=", sessionHash));
    await tx.db
      .insertInto("deleted_sessions")
      .columns(["token_hash"])
      .expression(sessions)
      .execute();
    await dropReplacedTypes(tx, userId);
    await tx.db.deleteFrom("users").where("id", "=", userId).execute();
    await requestErasure(tx.db);
  });
  // The account is gone either way. The server tries the erasure again, and logs what stops it.
  await finishErasures(ctx.db).catch(() => {});
}

import { finishErasures, requestErasure } from "../database/erasure";
import { membershipOf } from "./access";
import { type Context, inReadTransaction, inTransaction } from "./context";
import { type Household, readHousehold } from "./households";
import { type StoredReminder, getReminder } from "./reminder-settings";
import { ServiceError } from "./service-error";
import { type User, getUser } from "./users";

export function getAccount(
  ctx: Context,
  userId: string,
): Promise<{ user: User; household: Household | null; reminder: StoredReminder }> {
  return inReadTransaction(ctx, async (tx) => {
    const membership = await membershipOf(tx, userId);
    return {
      user: await getUser(tx, userId),
      household: membership ? await readHousehold(tx, membership.householdId) : null,
      reminder: await getReminder(tx, userId),
    };
  });
}

/** Everything of the user's goes by cascade. So does the household of an owner who is alone. */
export async function deleteAccount(ctx: Context, userId: string): Promise<void> {
  await inTransaction(ctx, async (tx) => {
    const membership = await membershipOf(tx, userId);
    if (membership?.role === "owner") {
      const { id, members } = await readHousehold(tx, membership.householdId);
      if (members.length > 1) throw new ServiceError("owner_cannot_leave");
      await tx.db.deleteFrom("households").where("id", "=", id).execute();
    }
    await tx.db.deleteFrom("users").where("id", "=", userId).execute();
    await requestErasure(tx.db);
  });
  // The account is gone either way. The server tries the erasure again, and logs what stops it.
  await finishErasures(ctx.db).catch(() => {});
}

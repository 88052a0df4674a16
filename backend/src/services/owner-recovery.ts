// What a server's operator can do for a household whose owner has lost their account key. No route
// leads here, so nothing checks access.
import type { Role } from "../database/schema";
import { membershipOf } from "./access";
import { type Context, inTransaction } from "./context";
import { type Household, addMember, handOver } from "./households";

export type ListedAccount = {
  id: string;
  name: string;
  createdAt: number;
  role: Role | null;
  householdId: string | null;
  householdName: string | null;
};

/** Household by household, each owner first. Accounts in no household come last. */
export function listAccounts({ db }: Context): Promise<ListedAccount[]> {
  return db
    .selectFrom("users")
    .leftJoin("memberships", "memberships.user_id", "users.id")
    .leftJoin("households", "households.id", "memberships.household_id")
    .select([
      "users.id",
      "display_name as name",
      "users.created_at as createdAt",
      "role",
      "household_id as householdId",
      "households.name as householdName",
    ])
    .orderBy("household_id", "desc")
    .orderBy("role", "desc")
    .orderBy("users.created_at")
    .execute();
}

/** A user who is in no household joins this one first. The old owner stays, as a member. */
export function appointOwner(
  ctx: Context,
  householdId: string,
  userId: string,
): Promise<Household> {
  return inTransaction(ctx, async (tx) => {
    const isMember = (await membershipOf(tx, userId))?.householdId === householdId;
    if (!isMember) await addMember(tx, householdId, userId, "member");
    return handOver(tx, householdId, userId);
  });
}

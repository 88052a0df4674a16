import type { Role } from "../database/schema";
import type { Context } from "./context";
import { ServiceError } from "./service-error";

export type Membership = { householdId: string; role: Role };

export function membershipOf({ db }: Context, userId: string): Promise<Membership | undefined> {
  return db
    .selectFrom("memberships")
    .select(["household_id as householdId", "role"])
    .where("user_id", "=", userId)
    .executeTakeFirst();
}

/** Without `householdId`, the user's own household is meant. */
export async function requireMember(
  ctx: Context,
  userId: string,
  householdId?: string,
): Promise<Membership> {
  const membership = await membershipOf(ctx, userId);
  if (!membership || (householdId !== undefined && membership.householdId !== householdId)) {
    throw new ServiceError("not_member");
  }
  return membership;
}

export async function requireOwner(
  ctx: Context,
  userId: string,
  householdId?: string,
): Promise<Membership> {
  const membership = await requireMember(ctx, userId, householdId);
  if (membership.role !== "owner") throw new ServiceError("not_owner");
  return membership;
}

import { membershipOf } from "./access";
import { type Context, inReadTransaction } from "./context";

type KeyHolder = { userId: string; displayName: string; isOwner: boolean };

/** Finds the account of a key without signing in. `subject` is the result of `Identify`. */
export function findKeyHolder(ctx: Context, subject: string): Promise<KeyHolder | undefined> {
  return inReadTransaction(ctx, async (tx) => {
    const user = await tx.db
      .selectFrom("users")
      .select(["id as userId", "display_name as displayName"])
      .where("auth_subject", "=", subject)
      .executeTakeFirst();
    if (!user) return undefined;
    const membership = await membershipOf(tx, user.userId);
    return { ...user, isOwner: membership?.role === "owner" };
  });
}

import { membershipOf } from "./access";
import { type Context, inReadTransaction } from "./context";

type KeyHolder = { userId: string; displayName: string; isOwner: boolean };

/** Whose account a key would open, without opening it. `subject` is what `Identify` made of the key. */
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

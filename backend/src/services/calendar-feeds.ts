import { todayIn } from "@garbage/recurrence";

import { requireMember } from "./access";
import { type Context, inReadTransaction, inTransaction } from "./context";
import { readSchedules } from "./garbage-types";
import { readHousehold } from "./households";
import { writeCalendar } from "./icalendar";
import { newSecret } from "./secrets";
import { ServiceError } from "./service-error";

/** Undefined until the user has asked for a feed. */
export async function findFeedSecret({ db }: Context, userId: string): Promise<string | undefined> {
  const feed = await db
    .selectFrom("calendar_feeds")
    .select("secret")
    .where("user_id", "=", userId)
    .executeTakeFirst();
  return feed?.secret;
}

/** Ends the user's last feed. The new one goes with their membership, by cascade. */
export function createFeed(ctx: Context, userId: string): Promise<string> {
  return inTransaction(ctx, async (tx) => {
    await requireMember(tx, userId);
    const secret = newSecret();
    await tx.db
      .insertInto("calendar_feeds")
      .values({ user_id: userId, secret })
      .onConflict((conflict) => conflict.column("user_id").doUpdateSet({ secret }))
      .execute();
    return secret;
  });
}

export function endFeed(ctx: Context, userId: string): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    await tx.db.deleteFrom("calendar_feeds").where("user_id", "=", userId).execute();
  });
}

/** Whose feed has this secret. */
export async function userOfFeed({ db }: Context, secret: string): Promise<string> {
  const feed = await db
    .selectFrom("calendar_feeds")
    .select("user_id")
    .where("secret", "=", secret)
    .executeTakeFirst();
  if (!feed) throw new ServiceError("not_found");
  return feed.user_id;
}

/** `findUser` runs in the same transaction, so a feed that has ended can show nothing newer. */
async function calendarOf(
  ctx: Context,
  findUser: (tx: Context) => Promise<string>,
): Promise<string> {
  const { household, types } = await inReadTransaction(ctx, async (tx) => {
    const { householdId } = await requireMember(tx, await findUser(tx));
    return {
      household: await readHousehold(tx, householdId),
      types: await readSchedules(tx, householdId),
    };
  });
  const breaksAt = household.breakSetting.updatedAt;
  return writeCalendar(
    types.map((type) => (type.updatedAt > breaksAt ? type : { ...type, updatedAt: breaksAt })),
    todayIn(household.timezone, new Date(ctx.now())),
  );
}

export function calendarOfUser(ctx: Context, userId: string): Promise<string> {
  return calendarOf(ctx, async () => userId);
}

export function calendarOfFeed(ctx: Context, secret: string): Promise<string> {
  return calendarOf(ctx, (tx) => userOfFeed(tx, secret));
}

// How a user's last membership ended, so that their other devices can say why a household has gone.
import * as z from "zod";

import { type Context, toIso } from "./context";

export const departureSchema = z
  .object({
    householdId: z.string(),
    /**
     * Identifies the membership, since the user may have joined the same household more than once.
     */
    joinedAt: z.iso.datetime(),
    reason: z.enum(["left", "removed", "deletedByUser", "deletedByOwner"]),
  })
  .meta({ id: "Departure" });

export type Departure = z.output<typeof departureSchema>;

export async function endMembership(
  { db }: Context,
  userId: string,
  reason: Departure["reason"],
): Promise<void> {
  const { household_id, joined_at } = await db
    .deleteFrom("memberships")
    .where("user_id", "=", userId)
    .returning(["household_id", "joined_at"])
    .executeTakeFirstOrThrow();
  const departure: Departure = { householdId: household_id, joinedAt: toIso(joined_at), reason };
  await db
    .updateTable("users")
    .set({ departure: JSON.stringify(departure) })
    .where("id", "=", userId)
    .execute();
}

export async function lastDeparture(
  { db }: Context,
  userId: string,
): Promise<Departure | undefined> {
  const row = await db
    .selectFrom("users")
    .select("departure")
    .where("id", "=", userId)
    .executeTakeFirst();
  return row?.departure ? (JSON.parse(row.departure) as Departure) : undefined;
}

import { randomUUID } from "node:crypto";

import { DATE_FIELDS } from "@garbage/recurrence";
import * as z from "zod";

import type { Role } from "../database/schema";
import { membershipOf, requireMember, requireOwner } from "./access";
import { breakSettingSchema, readBreaks } from "./breaks";
import { type Context, inTransaction, toIso } from "./context";
import { endMembership } from "./departures";
import { rescheduleReminder } from "./reminder-settings";
import { ServiceError } from "./service-error";
import { getUser } from "./users";

export const householdSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    ownerId: z.string(),
    timezone: z.string(),
    createdAt: z.iso.datetime(),
    members: z.array(
      z.object({
        userId: z.string(),
        displayName: z.string(),
        role: z.enum(["owner", "member"]),
        joinedAt: z.iso.datetime(),
      }),
    ),
    breakSetting: breakSettingSchema,
    dateFields: z.array(z.string()).meta({
      description: "The fields of a type or break that decide dates. A client may ignore any other",
    }),
  })
  .meta({ id: "Household" });

export type Household = z.output<typeof householdSchema>;

/** Checks no access: the caller must have done that. */
export async function readHousehold(ctx: Context, id: string): Promise<Household> {
  const { db } = ctx;
  const { name, timezone, created_at } = await db
    .selectFrom("households")
    .selectAll()
    .where("id", "=", id)
    .executeTakeFirstOrThrow();
  const rows = await db
    .selectFrom("memberships")
    .innerJoin("users", "users.id", "memberships.user_id")
    .select(["user_id as userId", "display_name as displayName", "role", "joined_at"])
    .where("household_id", "=", id)
    .orderBy("role", "desc")
    .orderBy("joined_at")
    .execute();
  const members = rows.map(({ joined_at, ...member }) => ({
    ...member,
    joinedAt: toIso(joined_at),
  }));
  const owner = members.find(({ role }) => role === "owner");
  if (!owner) throw new Error(`Household ${id} has no owner`);
  return {
    id,
    name,
    ownerId: owner.userId,
    timezone,
    createdAt: toIso(created_at),
    members,
    breakSetting: await readBreaks(ctx, id),
    dateFields: DATE_FIELDS,
  };
}

export async function addMember(
  tx: Context,
  householdId: string,
  userId: string,
  role: Role,
): Promise<Household> {
  await getUser(tx, userId);
  if (await membershipOf(tx, userId)) throw new ServiceError("already_in_household");
  await tx.db
    .insertInto("memberships")
    .values({ user_id: userId, household_id: householdId, role, joined_at: tx.now() })
    .execute();
  await rescheduleReminder(tx, userId);
  return readHousehold(tx, householdId);
}

async function countHouseholds({ db }: Context): Promise<number> {
  const { count } = await db
    .selectFrom("households")
    .select(({ fn }) => fn.countAll<number>().as("count"))
    .executeTakeFirstOrThrow();
  return count;
}

export function createHousehold(
  ctx: Context,
  userId: string,
  { name, timezone = "Asia/Tokyo" }: { name: string; timezone?: string },
  maxHouseholds: number | undefined,
): Promise<Household> {
  return inTransaction(ctx, async (tx) => {
    const id = randomUUID();
    await tx.db
      .insertInto("households")
      .values({ id, name, timezone, created_at: tx.now() })
      .execute();
    const household = await addMember(tx, id, userId, "owner");
    // Checked last, so that a request sent again after a lost reply gets `already_in_household`.
    if (maxHouseholds !== undefined && (await countHouseholds(tx)) > maxHouseholds) {
      throw new ServiceError("household_limit");
    }
    return household;
  });
}

export function renameHousehold(
  ctx: Context,
  userId: string,
  id: string,
  name: string,
): Promise<Household> {
  return inTransaction(ctx, async (tx) => {
    await requireOwner(tx, userId, id);
    await tx.db.updateTable("households").set({ name }).where("id", "=", id).execute();
    return readHousehold(tx, id);
  });
}

async function requireListed(tx: Context, householdId: string, memberId: string): Promise<void> {
  if ((await membershipOf(tx, memberId))?.householdId !== householdId) {
    throw new ServiceError("not_found", { message: "This household has no such member" });
  }
}

/**
 * Makes a member the owner, and checks no access. Speaker links and invites pass to the new owner,
 * so that they outlast the old one's leaving.
 */
export async function handOver(tx: Context, id: string, newOwnerId: string): Promise<Household> {
  const memberships = tx.db.updateTable("memberships").where("household_id", "=", id);
  // Demote everyone first: libsql 0.5.29 crashes on an update that selects by a bound `role`.
  await memberships.set({ role: "member" }).execute();
  await memberships.set({ role: "owner" }).where("user_id", "=", newOwnerId).execute();
  await tx.db
    .updateTable("speaker_links")
    .set({ user_id: newOwnerId })
    .where("household_id", "=", id)
    .execute();
  await tx.db
    .updateTable("invites")
    .set({ created_by: newOwnerId })
    .where("household_id", "=", id)
    .execute();
  return readHousehold(tx, id);
}

export function transferOwnership(
  ctx: Context,
  userId: string,
  id: string,
  newOwnerId: string,
): Promise<Household> {
  return inTransaction(ctx, async (tx) => {
    await requireOwner(tx, userId, id);
    await requireListed(tx, id, newOwnerId);
    return handOver(tx, id, newOwnerId);
  });
}

/** The owner removes a member. If `memberId` is the caller's own, the caller leaves. */
export function removeMember(
  ctx: Context,
  userId: string,
  id: string,
  memberId: string,
): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    if (memberId === userId) {
      const { role } = await requireMember(tx, userId, id);
      if (role === "owner") throw new ServiceError("owner_cannot_leave");
    } else {
      await requireOwner(tx, userId, id);
      await requireListed(tx, id, memberId);
      // The removed member may have seen a code that is still open.
      await tx.db
        .deleteFrom("invites")
        .where("household_id", "=", id)
        .where("used_at", "is", null)
        .execute();
    }
    await endMembership(tx, memberId, memberId === userId ? "left" : "removed");
  });
}

/** Types, invites and speaker links go by cascade. */
export function deleteHousehold(ctx: Context, userId: string, id: string): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    await requireOwner(tx, userId, id);
    for (const member of (await readHousehold(tx, id)).members) {
      await endMembership(
        tx,
        member.userId,
        member.userId === userId ? "deletedByUser" : "deletedByOwner",
      );
    }
    await tx.db.deleteFrom("households").where("id", "=", id).execute();
  });
}

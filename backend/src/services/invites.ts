import { randomInt } from "node:crypto";

import { INVITE_ALPHABET, INVITE_CODE_LENGTH, readInvitation, tidyCode } from "@garbage/protocol";

import { membershipOf, requireOwner } from "./access";
import { type Context, inTransaction, toIso } from "./context";
import { type Household, addMember, readHousehold } from "./households";
import { ServiceError } from "./service-error";
import { STORAGE_LIMITS } from "./storage-limits";

const VALID_FOR_MS = 7 * 24 * 60 * 60_000;

type Invite = { code: string; expiresAt: string };

/** Removes the expired codes, and the oldest if the household has as many as it may. */
async function makeRoomForInvite({ db, now }: Context, householdId: string): Promise<void> {
  const kept = db
    .selectFrom("invites")
    .select("code")
    .where("household_id", "=", householdId)
    .where("expires_at", ">", now())
    .orderBy("expires_at", "desc")
    .limit(STORAGE_LIMITS.invitesPerHousehold - 1);
  await db
    .deleteFrom("invites")
    .where("household_id", "=", householdId)
    .where("code", "not in", kept)
    .execute();
}

export function createInvite(ctx: Context, userId: string, householdId: string): Promise<Invite> {
  return inTransaction(ctx, async (tx) => {
    await requireOwner(tx, userId, householdId);
    await makeRoomForInvite(tx, householdId);
    const code = Array.from(
      { length: INVITE_CODE_LENGTH },
      () => INVITE_ALPHABET[randomInt(INVITE_ALPHABET.length)],
    ).join("");
    const expiresAt = tx.now() + VALID_FOR_MS;
    await tx.db
      .insertInto("invites")
      .values({ code, household_id: householdId, created_by: userId, expires_at: expiresAt })
      .execute();
    return { code, expiresAt: toIso(expiresAt) };
  });
}

/** The codes that would work now, oldest first. */
export async function listInvites(
  ctx: Context,
  userId: string,
  householdId: string,
): Promise<Invite[]> {
  await requireOwner(ctx, userId, householdId);
  const rows = await ctx.db
    .selectFrom("invites")
    .select(["code", "expires_at"])
    .where("household_id", "=", householdId)
    .where("used_at", "is", null)
    .where("expires_at", ">", ctx.now())
    .orderBy("expires_at")
    .execute();
  return rows.map(({ code, expires_at }) => ({ code, expiresAt: toIso(expires_at) }));
}

/** A code that is already gone counts as withdrawn. One that was used first is refused. */
export function withdrawInvite(
  ctx: Context,
  userId: string,
  householdId: string,
  code: string,
): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    await requireOwner(tx, userId, householdId);
    const invite = await tx.db
      .deleteFrom("invites")
      .where("household_id", "=", householdId)
      .where("code", "=", tidyCode(code))
      .returning("used_at")
      .executeTakeFirst();
    // Throwing rolls the delete back.
    if (invite && invite.used_at !== null) throw new ServiceError("invite_used");
  });
}

/** The household that the user is in, if this is the code that let them in. */
async function joinedWith(tx: Context, userId: string, code: string): Promise<string | undefined> {
  const invite = await tx.db
    .selectFrom("invites")
    .select("household_id")
    .where("code", "=", code)
    .where("used_by", "=", userId)
    .executeTakeFirst();
  const current = (await membershipOf(tx, userId))?.householdId;
  return invite?.household_id === current ? current : undefined;
}

/**
 * Wrong, used and expired codes get the same refusal. A failed join leaves the code unused, and a
 * join that is sent again after a lost reply gets the same answer.
 */
export function joinHousehold(ctx: Context, userId: string, text: string): Promise<Household> {
  const code = readInvitation(text)?.code ?? "";
  return inTransaction(ctx, async (tx) => {
    const joined = await joinedWith(tx, userId, code);
    if (joined) return readHousehold(tx, joined);
    const invite = await tx.db
      .updateTable("invites")
      .set({ used_by: userId, used_at: tx.now() })
      .where("code", "=", code)
      .where("used_at", "is", null)
      .where("expires_at", ">", tx.now())
      .returning("household_id")
      .executeTakeFirst();
    if (!invite)
      throw new ServiceError("code_not_valid", { fields: [{ path: "code", code: "invalid" }] });
    return addMember(tx, invite.household_id, userId, "member");
  });
}

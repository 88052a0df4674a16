import { randomInt } from "node:crypto";

import { tidyCode } from "@garbage/protocol";

import { requireOwner } from "./access";
import { type Context, inTransaction, toIso } from "./context";
import { type Household, addMember } from "./households";
import { ServiceError } from "./service-error";

/** Without the look-alikes 0, O, 1, I and L. */
const ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";
const CODE_LENGTH = 8;
const VALID_FOR_MS = 7 * 24 * 60 * 60_000;

export function createInvite(
  ctx: Context,
  userId: string,
  householdId: string,
): Promise<{ code: string; expiresAt: string }> {
  return inTransaction(ctx, async (tx) => {
    await requireOwner(tx, userId, householdId);
    await tx.db
      .deleteFrom("invites")
      .where("household_id", "=", householdId)
      .where("expires_at", "<=", tx.now())
      .execute();
    const code = Array.from(
      { length: CODE_LENGTH },
      () => ALPHABET[randomInt(ALPHABET.length)],
    ).join("");
    const expiresAt = tx.now() + VALID_FOR_MS;
    await tx.db
      .insertInto("invites")
      .values({ code, household_id: householdId, created_by: userId, expires_at: expiresAt })
      .execute();
    return { code, expiresAt: toIso(expiresAt) };
  });
}

/** Wrong, used and expired codes get the same refusal. A failed join leaves the code unused. */
export function joinHousehold(ctx: Context, userId: string, code: string): Promise<Household> {
  return inTransaction(ctx, async (tx) => {
    const invite = await tx.db
      .updateTable("invites")
      .set({ used_by: userId, used_at: tx.now() })
      .where("code", "=", tidyCode(code))
      .where("used_at", "is", null)
      .where("expires_at", ">", tx.now())
      .returning("household_id")
      .executeTakeFirst();
    if (!invite)
      throw new ServiceError("code_not_valid", { fields: [{ path: "code", code: "invalid" }] });
    return addMember(tx, invite.household_id, userId, "member");
  });
}

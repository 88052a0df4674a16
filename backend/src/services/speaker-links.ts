import { randomInt, randomUUID } from "node:crypto";

import { tidyCode } from "@garbage/protocol";

import { requireOwner } from "./access";
import { type Context, inTransaction, toIso } from "./context";
import { ServiceError } from "./service-error";
import { STORAGE_LIMITS } from "./storage-limits";

export type PendingLink = {
  id: string;
  status: "pending";
  linkCode: string;
  codeExpiresAt: string;
};
export type SpeakerLink =
  | PendingLink
  | { id: string; status: "linked"; linkedAt: string; assistantUserId: string };

const CODE_VALID_FOR_MS = 10 * 60_000;

/** Linked speakers, and the code that is still open, if any. */
export async function listSpeakerLinks(ctx: Context, userId: string): Promise<SpeakerLink[]> {
  const { householdId } = await requireOwner(ctx, userId);
  const rows = await ctx.db
    .selectFrom("speaker_links")
    .selectAll()
    .where("household_id", "=", householdId)
    .orderBy("linked_at")
    .execute();
  return rows.flatMap(
    ({ id, link_code, code_expires_at, linked_at, assistant_user_id }): SpeakerLink[] => {
      if (linked_at !== null && assistant_user_id !== null) {
        return [
          { id, status: "linked", linkedAt: toIso(linked_at), assistantUserId: assistant_user_id },
        ];
      }
      if (!link_code || !code_expires_at || code_expires_at <= ctx.now()) return [];
      return [
        { id, status: "pending", linkCode: link_code, codeExpiresAt: toIso(code_expires_at) },
      ];
    },
  );
}

/** A household has one open code at a time: a new one ends the last. */
export function createLinkCode(ctx: Context, userId: string): Promise<PendingLink> {
  return inTransaction(ctx, async (tx) => {
    const { householdId } = await requireOwner(tx, userId);
    const links = tx.db.deleteFrom("speaker_links");
    await links.where("code_expires_at", "<=", tx.now()).execute();
    await links.where("household_id", "=", householdId).where("linked_at", "is", null).execute();

    const id = randomUUID();
    const expiresAt = tx.now() + CODE_VALID_FOR_MS;
    for (;;) {
      const linkCode = String(randomInt(100_000, 1_000_000));
      const { numInsertedOrUpdatedRows } = await tx.db
        .insertInto("speaker_links")
        .values({
          id,
          household_id: householdId,
          user_id: userId,
          link_code: linkCode,
          code_expires_at: expiresAt,
        })
        .onConflict((conflict) => conflict.column("link_code").doNothing())
        .executeTakeFirst();
      if (numInsertedOrUpdatedRows === 1n) {
        return { id, status: "pending", linkCode, codeExpiresAt: toIso(expiresAt) };
      }
    }
  });
}

export function revokeSpeakerLink(ctx: Context, userId: string, id: string): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    const { householdId } = await requireOwner(tx, userId);
    const link = await tx.db
      .deleteFrom("speaker_links")
      .where("id", "=", id)
      .returning("household_id")
      .executeTakeFirst();
    if (!link) throw new ServiceError("not_found", { message: "There is no such speaker link" });
    // Throwing rolls the delete back.
    if (link.household_id !== householdId) throw new ServiceError("not_member");
  });
}

/**
 * An assistant user has one link. A right code replaces it, and a wrong code leaves it as it is.
 */
export function redeemLinkCode(ctx: Context, assistantUserId: string, code: string): Promise<void> {
  return inTransaction(ctx, async ({ db, now }) => {
    await db.deleteFrom("speaker_links").where("assistant_user_id", "=", assistantUserId).execute();
    const link = await db
      .updateTable("speaker_links")
      .set({
        assistant_user_id: assistantUserId,
        link_code: null,
        code_expires_at: null,
        linked_at: now(),
      })
      .where("link_code", "=", tidyCode(code))
      .where("code_expires_at", ">", now())
      .returning(["id", "household_id"])
      .executeTakeFirst();
    if (!link) {
      throw new ServiceError("code_not_valid", { fields: [{ path: "linkCode", code: "invalid" }] });
    }
    const older = db
      .selectFrom("speaker_links")
      .select("id")
      .where("household_id", "=", link.household_id)
      .where("id", "!=", link.id)
      .orderBy("linked_at", "desc")
      .limit(-1)
      .offset(STORAGE_LIMITS.speakersPerHousehold - 1);
    await db.deleteFrom("speaker_links").where("id", "in", older).execute();
  });
}

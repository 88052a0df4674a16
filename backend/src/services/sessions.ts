import { randomUUID } from "node:crypto";

import { accountKeySchema } from "@garbage/protocol";

import { membershipOf } from "./access";
import type { Caller } from "./callers";
import { type Context, inTransaction } from "./context";
import { fingerprint, newSecret } from "./secrets";
import { ServiceError } from "./service-error";
import { STORAGE_LIMITS } from "./storage-limits";
import { type User, getUser } from "./users";

/** Turns a credential into the subject that names its account, or refuses it. */
export type Identify = (credential: string) => string;

export const identifyByAccountKey: Identify = (credential) => {
  const key = accountKeySchema.safeParse(credential);
  if (key.success) return fingerprint(key.data);
  throw new ServiceError("invalid", {
    message: "credential must be an account key of 32 hex digits",
    fields: [{ path: "credential", code: "invalid" }],
  });
};

/**
 * Deletes the oldest accounts that have never been in a household. Anyone can make one, even on a
 * server that limits households.
 */
async function dropOldNewcomers({ db }: Context, signingIn: string): Promise<void> {
  const older = db
    .selectFrom("users")
    .select("id")
    .where("id", "!=", signingIn)
    .where("id", "not in", db.selectFrom("memberships").select("user_id"))
    .where("departure", "is", null)
    .orderBy("created_at", "desc")
    .limit(-1)
    .offset(STORAGE_LIMITS.newcomers - 1);
  await db.deleteFrom("users").where("id", "in", older).execute();
}

/**
 * Deletes the user's oldest sessions past the limit, since a browser that is cleared never signs
 * out. Sessions that get reminders are deleted last.
 */
async function makeRoomForSession({ db }: Context, userId: string): Promise<void> {
  const reminded = db
    .selectFrom("device_tokens")
    .select("session_hash")
    .where("user_id", "=", userId);
  const older = db
    .selectFrom("sessions")
    .select("token_hash")
    .where("user_id", "=", userId)
    .orderBy((eb) => eb("token_hash", "in", reminded), "desc")
    .orderBy("created_at", "desc")
    .limit(-1)
    .offset(STORAGE_LIMITS.sessionsPerUser - 1);
  await db.deleteFrom("sessions").where("token_hash", "in", older).execute();
}

/** An unknown subject becomes a user only with a name, so a mistyped key opens no empty account. */
async function findOrCreateUser(
  { db, now }: Context,
  subject: string,
  displayName: string | undefined,
): Promise<string> {
  const known = await db
    .selectFrom("users")
    .select("id")
    .where("auth_subject", "=", subject)
    .executeTakeFirst();
  if (known) return known.id;
  if (displayName === undefined) throw new ServiceError("unknown_key");
  const id = randomUUID();
  await db
    .insertInto("users")
    .values({ id, auth_subject: subject, display_name: displayName, created_at: now() })
    .execute();
  return id;
}

export function signIn(
  ctx: Context,
  subject: string,
  displayName: string | undefined,
  maxHouseholds: number | undefined,
): Promise<{ token: string; user: User; householdId: string | null }> {
  return inTransaction(ctx, async (tx) => {
    const userId = await findOrCreateUser(tx, subject, displayName);
    if (maxHouseholds !== undefined) await dropOldNewcomers(tx, userId);
    await makeRoomForSession(tx, userId);
    const token = newSecret();
    await tx.db
      .insertInto("sessions")
      .values({ token_hash: fingerprint(token), user_id: userId, created_at: tx.now() })
      .execute();
    const membership = await membershipOf(tx, userId);
    return { token, user: await getUser(tx, userId), householdId: membership?.householdId ?? null };
  });
}

/** Also deletes the session's device tokens, by cascade. */
export async function signOut({ db }: Context, { sessionHash }: Caller): Promise<void> {
  await db.deleteFrom("sessions").where("token_hash", "=", sessionHash).execute();
}

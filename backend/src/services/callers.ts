import type { Context } from "./context";
import { fingerprint } from "./secrets";
import { ServiceError } from "./service-error";

export type Caller = { userId: string; sessionHash: string };

async function callerOfSession({ db }: Context, sessionHash: string): Promise<Caller | undefined> {
  const session = await db
    .selectFrom("sessions")
    .select("user_id")
    .where("token_hash", "=", sessionHash)
    .executeTakeFirst();
  return session && { userId: session.user_id, sessionHash };
}

/** Tells whose token a request carries. */
export function findCaller(ctx: Context, token: string): Promise<Caller | undefined> {
  return callerOfSession(ctx, fingerprint(token));
}

/** Whether the token belonged to an account that has since been deleted. */
export async function endedWithAccount({ db }: Context, token: string): Promise<boolean> {
  const row = await db
    .selectFrom("deleted_sessions")
    .select("token_hash")
    .where("token_hash", "=", fingerprint(token))
    .executeTakeFirst();
  return row !== undefined;
}

/** For a write that refers to the session, which may have ended since its token was checked. */
export async function requireSession(tx: Context, { sessionHash }: Caller): Promise<void> {
  if (!(await callerOfSession(tx, sessionHash))) throw new ServiceError("unauthenticated");
}

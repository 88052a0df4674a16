import type { Context } from "./context";
import { Refusal } from "./refusal";
import { fingerprint } from "./secrets";

export type Caller = { userId: string; sessionHash: string };

async function callerOfSession({ db }: Context, sessionHash: string): Promise<Caller | undefined> {
  const session = await db
    .selectFrom("sessions")
    .select("user_id")
    .where("token_hash", "=", sessionHash)
    .executeTakeFirst();
  return session && { userId: session.user_id, sessionHash };
}

export function findCaller(ctx: Context, token: string): Promise<Caller | undefined> {
  return callerOfSession(ctx, fingerprint(token));
}

/** For a write that refers to the session, which may have ended since its token was checked. */
export async function requireSession(tx: Context, { sessionHash }: Caller): Promise<void> {
  if (!(await callerOfSession(tx, sessionHash))) throw new Refusal("unauthenticated");
}

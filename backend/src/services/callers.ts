import { LRUCache } from "lru-cache";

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

/**
 * Tells whose token a request carries. Recent sessions are remembered, which spares each request
 * a query. Membership and role are not: every use case reads those afresh.
 */
export class Callers {
  private readonly recent = new LRUCache<string, Caller>({ max: 10_000 });
  private endings = 0;

  constructor(private readonly ctx: Context) {}

  async find(token: string): Promise<Caller | undefined> {
    const sessionHash = fingerprint(token);
    const known = this.recent.get(sessionHash);
    if (known) return known;
    const { endings } = this;
    const caller = await callerOfSession(this.ctx, sessionHash);
    // A session that ended during the query must not be remembered.
    if (caller && endings === this.endings) this.recent.set(sessionHash, caller);
    return caller;
  }

  /** Whatever deletes sessions calls this before it answers. */
  forgetAll(): void {
    this.endings += 1;
    this.recent.clear();
  }
}

/** For a write that refers to the session, which may have ended since its token was checked. */
export async function requireSession(tx: Context, { sessionHash }: Caller): Promise<void> {
  if (!(await callerOfSession(tx, sessionHash))) throw new ServiceError("unauthenticated");
}

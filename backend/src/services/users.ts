import { type Context, toIso } from "./context";
import { ServiceError } from "./service-error";

export type User = { id: string; displayName: string; createdAt: string };

/** Refuses a request whose account was deleted after its token was checked. */
export async function getUser({ db }: Context, id: string): Promise<User> {
  const row = await db
    .selectFrom("users")
    .select(["display_name", "created_at"])
    .where("id", "=", id)
    .executeTakeFirstOrThrow(() => new ServiceError("unauthenticated"));
  return { id, displayName: row.display_name, createdAt: toIso(row.created_at) };
}

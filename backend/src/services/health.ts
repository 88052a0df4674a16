import type { Context } from "./context";

export async function checkHealth({ db }: Context): Promise<{ status: "ok" }> {
  await db.selectFrom("users").select("id").limit(1).execute();
  return { status: "ok" };
}

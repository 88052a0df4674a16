import { type Context, toIso } from "../services/context";
import { describeOutage } from "../services/health";
import { type ListedAccount, appointOwner, listAccounts } from "../services/owner-recovery";
import { openBesideServer } from "./data-folder";
import { OperatorError } from "./operator-error";
import type { Settings } from "./settings";

const fold = (text: string): string => text.normalize("NFKC").replace(/\s/g, "").toLowerCase();

function printAccounts(accounts: ListedAccount[]): void {
  let heading = "";
  for (const { id, name, createdAt, role, householdId, householdName } of accounts) {
    const own = householdId ? `${householdId}  Household "${householdName}"` : "In no household";
    if (own !== heading) console.log(own);
    heading = own;
    const made = toIso(createdAt).slice(0, 16).replace("T", " ");
    console.log(`  ${id}  made ${made} UTC  ${name}${role === "owner" ? " (owner)" : ""}`);
  }
  console.log(
    accounts.length > 0
      ? "\nTo choose an owner, add their name or id: new-owner ACCOUNT"
      : "This server has no accounts.",
  );
}

function findAccount(accounts: ListedAccount[], wanted: string): ListedAccount {
  const [account, another] = accounts.filter(({ id, name }) =>
    [id, fold(name)].includes(fold(wanted)),
  );
  if (account && !another) return account;
  throw new OperatorError(
    another
      ? `Several accounts are called "${wanted}". Run new-owner alone, and name one by its id.`
      : `There is no account "${wanted}". Run new-owner alone to list them.`,
  );
}

/** The household that is named, or else the account's own, or else the server's only one. */
function findHousehold(accounts: ListedAccount[], account: ListedAccount, named?: string): string {
  const all = new Set(accounts.flatMap(({ householdId }) => householdId ?? []));
  const [only] = all.size === 1 ? all : [];
  const id = named === undefined ? (account.householdId ?? only) : fold(named);
  if (all.size === 0) {
    throw new OperatorError("This server has no household. Create one in the app.");
  }
  if (!id || !all.has(id)) {
    throw new OperatorError("Add --household with a household's id. Run new-owner alone for them.");
  }
  if (account.householdId && account.householdId !== id) {
    throw new OperatorError(`${account.name} must first leave "${account.householdName}".`);
  }
  return id;
}

async function appoint(ctx: Context, wanted: string, household?: string): Promise<void> {
  const accounts = await listAccounts(ctx);
  const account = findAccount(accounts, wanted);
  const { name } = await appointOwner(ctx, findHousehold(accounts, account, household), account.id);
  if (account.role === "owner") return console.log(`${account.name} already owns "${name}".`);
  console.log(`${account.name} now owns "${name}". The app shows this at its next sync.`);
  console.log("The old owner is still a member. Remove them in the app if their key is lost.");
}

/** The `new-owner` command. Without an account, it lists them all. */
export async function newOwner(
  settings: Settings,
  account: string,
  household?: string,
): Promise<void> {
  const ctx = { db: await openBesideServer(settings), now: Date.now };
  try {
    if (account) await appoint(ctx, account, household);
    else printAccounts(await listAccounts(ctx));
  } catch (error) {
    const outage = describeOutage(error);
    throw outage ? new OperatorError(`${outage}. Nothing was changed.`) : error;
  } finally {
    await ctx.db.destroy();
  }
}

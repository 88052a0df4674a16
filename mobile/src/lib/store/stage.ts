import type { DeviceState } from "./device";

/** How far the user has come. "unknown": signed in, but nothing is stored about the account. */
export function stageOf({
  session,
  account,
}: DeviceState): "signedOut" | "unknown" | "noHousehold" | "home" {
  if (!session) return "signedOut";
  if (!account) return "unknown";
  return account.household ? "home" : "noHousehold";
}

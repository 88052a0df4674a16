import { create } from "zustand";

import { pushGateway } from "./push-gateway";

export type Registration =
  /** The permission has not been read yet. */
  | { status: "unknown" }
  | { status: "unasked" }
  | { status: "registered"; token: string }
  /** Permission is denied, or registering or scheduling failed. */
  | { status: "blocked" };

/** Whether this device may show reminders. Every check sets a new object, so effects run again. */
export const useRegistration = create<Registration>(() => ({ status: "unknown" }));

export function markBlocked(): void {
  if (useRegistration.getState().status === "blocked") return;
  useRegistration.setState({ status: "blocked" }, true);
}

/** Shows the system's prompt if it is needed. Resolves to the token, or null. */
export async function register(): Promise<string | null> {
  const token = await pushGateway.register().catch(() => null);
  if (token) useRegistration.setState({ status: "registered", token }, true);
  else markBlocked();
  return token;
}

/** Follows what the user did in the system's settings. It never prompts. */
export async function checkRegistration(): Promise<void> {
  const permission = await pushGateway.permission().catch(() => "denied");
  if (permission === "granted") await register();
  else useRegistration.setState({ status: permission === "denied" ? "blocked" : "unasked" }, true);
}

// Only a browser keeps its account key in cookies. A phone's secure storage is never erased unasked.
import type { components } from "../api/schema";
import type { Device, Server } from "../store/device";

export type RememberedAccount = components["schemas"]["RememberedAccount"];

export async function renewKeyCookie(_device: Device): Promise<void> {}

export async function readKeyCookie(_server: Server): Promise<RememberedAccount | null> {
  return null;
}

export function forgetKeyCookie(): void {}

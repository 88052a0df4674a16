import type { Device } from "../store/device";
import { pull } from "./pull";
import { push } from "./push";

/** An edit that is stuck does not keep other members' changes away. */
export async function sync(device: Device): Promise<void> {
  try {
    await push(device);
  } finally {
    await pull(device);
  }
}

import { type SpawnOptions, spawn } from "node:child_process";
import { once } from "node:events";

/** Keeps Expo's commands from reporting to Expo, or asking it anything. */
export const EXPO_ENV = { EXPO_NO_TELEMETRY: "1", EXPO_OFFLINE: "1" };

/** Runs a shell command with its output shown, and throws if it fails. */
export async function run(command: string, options: SpawnOptions = {}): Promise<void> {
  const child = spawn(command, {
    shell: true,
    stdio: "inherit",
    ...options,
    env: { ...process.env, ...options.env },
  });
  const [code] = await once(child, "close");
  if (code !== 0) throw new Error(`Failed: ${command}`);
}

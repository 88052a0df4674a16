import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";

export type ServerProcess = { url: string; child: ChildProcess; output: () => string };

/**
 * Starts a server and waits for it to print its address. The server is killed when this process
 * exits, and this process exits if the server fails.
 */
export async function startServerProcess(
  command: string,
  args: string[],
  env: NodeJS.ProcessEnv,
): Promise<ServerProcess> {
  const child = spawn(command, args, { env, stdio: ["ignore", "pipe", "inherit"] });
  process.on("exit", () => child.kill());
  child.on("exit", (code) => code && process.exit(code));
  let output = "";
  child.stdout.on("data", (chunk) => (output += chunk));
  await once(child.stdout, "data");
  return { url: /http:\S+/.exec(output)?.[0] ?? "", child, output: () => output };
}

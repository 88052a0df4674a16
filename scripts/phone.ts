// Starts the backend and Expo's dev server, both reachable from a phone on the same network.
import { networkInterfaces } from "node:os";

import { run } from "./run";
import { startServerProcess } from "./server-process";

function lanAddress(): string | undefined {
  const addresses = Object.values(networkInterfaces())
    .flat()
    .flatMap((info) => (info?.family === "IPv4" && !info.internal ? [info.address] : []));
  // A home router's range is likelier to be the phone's than a container's or a VPN's.
  return addresses.find((address) => address.startsWith("192.168.")) ?? addresses[0];
}

const host = process.env.HOST || lanAddress();
if (!host) {
  console.error(
    "This machine is on no network. Join the phone's Wi-Fi, or set HOST to an address that it can reach.",
  );
  process.exit(1);
}

const backend = await startServerProcess(
  process.execPath,
  ["--import", "tsx", "backend/src/main.ts"],
  { LOG_LEVEL: "error", ...process.env, HOST: host },
);
console.log(backend.output());

await run("expo start", {
  cwd: "mobile",
  env: {
    EXPO_NO_TELEMETRY: "1",
    EXPO_PUBLIC_SERVER_URL: backend.url,
    REACT_NATIVE_PACKAGER_HOSTNAME: host,
  },
}).finally(() => backend.child.kill());

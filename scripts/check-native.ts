// Bundles the app for iOS and Android and compiles both for Hermes, as a release build does.
// It needs no native SDK.
import { EXPO_ENV, run } from "./run";

/** Hermes' compiler does not ship for Arm Linux. */
const hasHermesCompiler = process.platform !== "linux" || process.arch === "x64";

const flags = ["--platform ios", "--platform android", "--output-dir ../dist/native"];
if (!hasHermesCompiler) flags.push("--no-bytecode");

await run(`npm exec --no -- expo export ${flags.join(" ")}`, {
  cwd: "mobile",
  env: EXPO_ENV,
  // Hide standard output, which lists every asset. Errors still show.
  stdio: ["ignore", "ignore", "inherit"],
});
console.log("The app bundles for iOS and Android.");

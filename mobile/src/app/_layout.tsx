export { RecoveryScreen as ErrorBoundary } from "@/features/shell/recovery-screen";
export { AppShell as default } from "@/features/shell/app-shell";

/** A link to any screen opens with the tabs behind it. */
export const unstable_settings = { anchor: "(tabs)" };

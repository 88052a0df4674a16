import { AppState } from "react-native";

/**
 * Calls `listener` whenever the user comes back to the app. Returns a function that unsubscribes.
 */
export function onForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", (status) => {
    if (status === "active") listener();
  });
  return () => subscription.remove();
}

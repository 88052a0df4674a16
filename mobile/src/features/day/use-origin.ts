import { useLocalSearchParams } from "expo-router";

/** The tab that the sheet was opened from, to which it and its forms return. */
export function useOrigin(): "today" | "calendar" {
  return useLocalSearchParams<{ from?: string }>().from === "today" ? "today" : "calendar";
}

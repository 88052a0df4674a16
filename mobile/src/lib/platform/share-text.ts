import { Share } from "react-native";

/** Opens the system share sheet. expo-sharing cannot: it shares only files. */
export async function shareText(message: string): Promise<"shared" | "copied" | "failed"> {
  await Share.share({ message });
  return "shared";
}

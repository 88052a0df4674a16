import { getRandomBytesAsync } from "expo-crypto";

/**
 * 128 random bits as 32 hex digits. It is async, since the sync call can fall back to Math.random.
 */
export async function randomId(): Promise<string> {
  const bytes = await getRandomBytesAsync(16);
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, "0")).join("");
}

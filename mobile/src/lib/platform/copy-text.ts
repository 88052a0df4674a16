import { setStringAsync } from "expo-clipboard";

/** Resolves to whether the text is on the clipboard. */
export function copyText(text: string): Promise<boolean> {
  return setStringAsync(text);
}

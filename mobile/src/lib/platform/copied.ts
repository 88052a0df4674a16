import { StringFormat, getStringAsync } from "expo-clipboard";

/** What was copied. Text from a web page or a spreadsheet comes with its HTML. */
export type Copied = { text: string; html?: string };

export async function readClipboard(): Promise<Copied> {
  const text = await getStringAsync();
  if (text === "") return { text };
  const html = await getStringAsync({ preferredFormat: StringFormat.HTML });
  // With no HTML, iOS gives the text again, and Android gives it with its < escaped.
  return html !== text && html.includes("<") ? { text, html } : { text };
}

/** Does nothing on a phone, whose text box has no paste event. */
export function usePaste(_onPaste: (copied: Copied) => void): void {}

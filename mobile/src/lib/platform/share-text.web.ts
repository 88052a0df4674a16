import { copyText } from "./copy-text";

/** Phone browsers have a share sheet, on HTTPS. The others have only the clipboard. */
export async function shareText(text: string): Promise<"shared" | "copied" | "failed"> {
  try {
    await navigator.share({ text });
    return "shared";
  } catch (error) {
    // The user closed the sheet.
    if (error instanceof DOMException && error.name === "AbortError") return "shared";
    return (await copyText(text)) ? "copied" : "failed";
  }
}

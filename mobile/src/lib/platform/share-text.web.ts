/** Phone browsers have a share sheet. Most desktop browsers have only the clipboard. */
export async function shareText(text: string): Promise<"shared" | "copied"> {
  if (navigator.share) {
    // Closing the sheet rejects too.
    await navigator.share({ text }).catch(() => {});
    return "shared";
  }
  await navigator.clipboard.writeText(text);
  return "copied";
}

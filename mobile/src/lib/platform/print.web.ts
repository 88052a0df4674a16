/** Opens the browser's print dialog for a page of its own. expo-print would print the app. */
export async function printHtml(html: string): Promise<void> {
  const frame = document.createElement("iframe");
  frame.sandbox.add("allow-same-origin", "allow-modals");
  frame.inert = true;
  frame.style.cssText = "position: fixed; width: 0; height: 0; border: 0";
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.addEventListener("load", resolve);
    document.body.append(frame);
  });
  frame.contentWindow?.print();
  // Browsers on phones return at once, and go on reading the frame while their dialog is open.
  window.addEventListener("pointerdown", () => frame.remove(), { once: true });
}

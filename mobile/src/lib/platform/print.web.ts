// Chrome on Android prints the whole window when asked to print a frame, and so does expo-print.
// The pages therefore join the app's own document, where only a printer sees them.
const ID = "printed-pages";

const HIDE_THE_APP = `
html, body { height: auto !important; overflow: visible !important; background: none !important }
body > :not(#${ID}) { display: none !important }
#${ID} { display: block }`;

/** Opens the browser's print dialog for a whole HTML document. */
export async function printHtml(html: string): Promise<void> {
  const source = new DOMParser().parseFromString(html, "text/html");
  const style = document.createElement("style");
  style.media = "print";
  const ownStyles = Array.from(source.head.querySelectorAll("style"), (own) => own.textContent);
  style.textContent = [...ownStyles, HIDE_THE_APP].join("\n");

  const pages = document.createElement("div");
  pages.id = ID;
  pages.hidden = true;
  pages.append(style, ...source.body.childNodes);

  // The document's first title names the print job and its PDF.
  const title = document.createElement("title");
  title.textContent = source.title;

  document.getElementById(ID)?.remove();
  document.head.prepend(title);
  document.body.append(pages);
  window.print();

  // On a phone, print() returns while its dialog still reads the pages. Remove them at the next
  // input.
  function removePages(): void {
    pages.remove();
    title.remove();
  }
  for (const type of ["pointerdown", "keydown"]) {
    window.addEventListener(type, removePages, { once: true, capture: true });
  }
}

/** Calls `listener` when another tab writes to the storage that all tabs share. */
export function onWriteElsewhere(listener: () => void): () => void {
  window.addEventListener("storage", listener);
  return () => window.removeEventListener("storage", listener);
}

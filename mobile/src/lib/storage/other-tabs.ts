/** A phone runs one copy of the app, so nothing else writes its storage. */
export function onWriteElsewhere(_listener: () => void): () => void {
  return () => {};
}

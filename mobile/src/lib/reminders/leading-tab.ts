import { onForeground } from "../platform/foreground";

/**
 * Runs `work` in one of a browser's tabs at a time, and aborts its signal when this tab's turn
 * ends. A tab that comes into view takes over, since a phone freezes the others with their locks
 * held. Returns a function that stops it.
 */
export function inLeadingTab(name: string, work: (signal: AbortSignal) => void): () => void {
  let turn = new AbortController();
  let leads = false;

  function askForTurn(steal: boolean): void {
    turn.abort();
    turn = new AbortController();
    leads = false;
    const { signal } = turn;
    const lead = async (): Promise<void> => {
      if (signal.aborted) return;
      leads = true;
      work(signal);
      await new Promise((resolve) => signal.addEventListener("abort", resolve));
    };
    navigator.locks.request(name, steal ? { steal } : { signal }, lead).catch((error: Error) => {
      if (error.name !== "AbortError") throw error;
      // Another tab took over. This one is next when that closes.
      if (!signal.aborted) askForTurn(false);
    });
  }

  askForTurn(document.visibilityState === "visible");
  const stopWatching = onForeground(() => !leads && askForTurn(true));
  return () => {
    stopWatching();
    turn.abort();
  };
}

import { useEffect, useEffectEvent } from "react";

import type { Copied } from "./copied";

/** Reads both forms at once, since Safari and Firefox ask the user at each read. */
export async function readClipboard(): Promise<Copied> {
  const [item] = await navigator.clipboard.read();
  const read = async (type: string): Promise<string | undefined> =>
    item?.types.includes(type) ? (await item.getType(type)).text() : undefined;
  const [text = "", html] = await Promise.all([read("text/plain"), read("text/html")]);
  return { text, html };
}

/** Tells what is pasted into a text box, which itself takes only the text. */
export function usePaste(onPaste: (copied: Copied) => void): void {
  const tell = useEffectEvent(onPaste);
  useEffect(() => {
    function listen({ clipboardData: data }: ClipboardEvent): void {
      if (data) tell({ text: data.getData("text/plain"), html: data.getData("text/html") });
    }
    document.addEventListener("paste", listen);
    return () => document.removeEventListener("paste", listen);
  }, []);
}

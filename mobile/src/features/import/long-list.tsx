import { type ReactNode, useState } from "react";

import { ActionButton } from "@/components/ui/action-button";
import { RowPanel } from "@/components/ui/panel";
import { useMessages } from "@/lib/messages";

const STEP = 100;

type Props<T> = { items: T[]; first: number; row: (item: T) => ReactNode };

/** A panel that draws its first rows and more on request, since a file can hold thousands. */
export function LongList<T>({ items, first, row }: Props<T>): ReactNode {
  const t = useMessages();
  const [count, setCount] = useState(first);
  // Never hide just one row: the button would take as much room.
  const shown = items.length > count + 1 ? items.slice(0, count) : items;
  return (
    <RowPanel>
      {shown.map(row)}
      {shown.length < items.length && (
        <ActionButton
          kind="quiet"
          label={t.leaflet.review.more(items.length - count)}
          onPress={() => setCount(count + STEP)}
        />
      )}
    </RowPanel>
  );
}

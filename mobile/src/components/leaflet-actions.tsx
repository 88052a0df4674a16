import { router } from "expo-router";
import type { ReactNode } from "react";

import { loadLeaflet } from "@/lib/leaflet/load-leaflet";
import { useMessages } from "@/lib/messages";
import type { Messages } from "@/lib/messages/en";
import { namesOf } from "@/lib/messages/wording";
import { shareText } from "@/lib/platform/share-text";
import { breaksOf, typesOf, unreadableTypesOf } from "@/lib/store/selectors";
import { device } from "@/lib/store/store";

import { showToast } from "./ui/overlays/toast";
import { RowPanel } from "./ui/panel";
import { Row } from "./ui/row";
import { showFailure, useAction } from "./use-action";

async function shareSchedule(t: Messages): Promise<void> {
  const leaflet = await loadLeaflet().catch(() => undefined);
  if (!leaflet) return showFailure(t.leaflet.notLoaded);
  const { state } = device;
  // Refuse to share part of a schedule: a neighbour could not tell that a type was missing.
  const unreadable = unreadableTypesOf(state);
  if (unreadable.length > 0) return showFailure(t.sync.unreadable(namesOf(unreadable, t)));
  const text = leaflet.writeLeaflet(typesOf(state) ?? [], breaksOf(state).breaks, t.language);
  const outcome = await shareText(text).catch(() => "failed");
  if (outcome === "failed") showFailure(t.leaflet.notShared);
  if (outcome === "copied") showToast(t.leaflet.copied);
}

/** The rows that import a town's leaflet, and share the schedule with a neighbour. */
export function LeafletActions(): ReactNode {
  const t = useMessages();
  const [share] = useAction(() => shareSchedule(t));
  return (
    <RowPanel>
      <Row leadsOn label={t.leaflet.open} onPress={() => router.navigate("/import")} />
      <Row label={t.leaflet.share} tone="accent" onPress={share} />
    </RowPanel>
  );
}

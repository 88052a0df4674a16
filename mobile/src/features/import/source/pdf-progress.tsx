import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/ui/action-button";
import { AppText } from "@/components/ui/app-text";
import { Panel } from "@/components/ui/panel";
import { SPACE, usePalette } from "@/components/ui/theme";
import { useAnnouncement } from "@/components/ui/use-announcement";
import { useMessages } from "@/lib/messages";
import { useDevice } from "@/lib/store/store";

export type Upload = { name: string; share: number };

export function PdfProgress({
  name,
  share,
  onCancel,
}: Upload & { onCancel: () => void }): ReactNode {
  const t = useMessages();
  const say = t.leaflet.pdf;
  const { accent, well } = usePalette();
  const isStuck = useDevice(({ offline }) => offline) && share === 0;
  const percent = Math.floor(share * 100);
  const stage = share < 1 ? say.sending : say.reading;
  useAnnouncement(stage);
  return (
    <Panel>
      <View style={styles.heading}>
        <View style={styles.text}>
          <AppText role="status" size="strong">
            {stage}
          </AppText>
          <AppText size="small" tone="muted" numberOfLines={1} ellipsizeMode="middle">
            {name}
          </AppText>
        </View>
        {share < 1 ? (
          <AppText aria-hidden tone="muted">{`${percent}%`}</AppText>
        ) : (
          <ActivityIndicator aria-hidden color={accent} />
        )}
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={say.sending}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={[styles.track, { backgroundColor: well }]}
      >
        <View style={[styles.track, { width: `${percent}%`, backgroundColor: accent }]} />
      </View>
      <AppText size="small" tone="muted">
        {isStuck ? t.leaflet.refusals.pdf_offline : say.private}
      </AppText>
      <ActionButton kind="secondary" label={t.common.cancel} onPress={onCancel} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
  text: { flex: 1 },
  track: { height: SPACE.xs + 2, borderRadius: SPACE.xs },
});

import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";

import { useMessages } from "@/lib/messages";
import type { Messages } from "@/lib/messages/en";
import type { DeviceState } from "@/lib/store/device";
import { countRecords, isQueued } from "@/lib/store/selectors";
import { useDevice } from "@/lib/store/store";

import { AppText } from "./ui/app-text";
import { RADIUS, SPACE, usePalette } from "./ui/theme";
import { useAnnouncement } from "./ui/use-announcement";

const LINE = 16;
const LARGEST_TEXT = 1.6;
/** The width that the longest message needs to fit on one line. */
const MESSAGE_WIDTH = 310;

function messageOf(
  { offline, stale, outbox }: DeviceState,
  { sync }: Messages,
): string | undefined {
  if (!offline) return stale ? sync.stale : undefined;
  const queued = countRecords(outbox.filter(isQueued));
  return queued > 0 ? sync.offlineWithEdits(queued) : sync.offline;
}

/** The offline banner. Its height is always reserved, so nothing moves when it appears. */
export function ConnectionBanner(): ReactNode {
  const t = useMessages();
  const { cautionWash } = usePalette();
  const isFocused = useIsFocused();
  const { width, fontScale } = useWindowDimensions();
  const text = useDevice((state) => messageOf(state, t));
  useAnnouncement(isFocused ? text : undefined);
  const scale = Math.min(fontScale, LARGEST_TEXT);
  const lines = Math.ceil((MESSAGE_WIDTH * scale) / width);
  return (
    <View
      aria-live="polite"
      style={[
        styles.banner,
        { height: lines * LINE * scale + SPACE.xs },
        text !== undefined && { backgroundColor: cautionWash },
      ]}
    >
      {text !== undefined && (
        <AppText
          size="tiny"
          numberOfLines={lines}
          maxFontSizeMultiplier={LARGEST_TEXT}
          style={styles.text}
        >
          {text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    justifyContent: "center",
    marginHorizontal: SPACE.sm,
    borderRadius: RADIUS,
  },
  text: { textAlign: "center" },
});

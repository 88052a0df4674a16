import { type ReactNode, useRef, useState } from "react";
import { Image, PixelRatio, StyleSheet, View, useWindowDimensions } from "react-native";
import { useStore } from "zustand";

import { ZoomFrame } from "@/components/swipes";
import type { Zoom } from "@/components/swipes/zoom-frame";
import { ActionButton } from "@/components/ui/action-button";
import { AppText } from "@/components/ui/app-text";
import { IconOnlyButton } from "@/components/ui/icon-only-button";
import { HAIRLINE, RADIUS, SPACE, TARGET, usePalette } from "@/components/ui/theme";
import { useMessages } from "@/lib/messages";
import type { Picture } from "@/lib/platform/pictures";

import type { Pages } from "./pages";

const ZOOM_STEP = 2;
/** At its largest a page is this many frames wide, so that one month of a poster fills the frame. */
const WIDEST = 4;
/** Pixels on the longer side. A phone's camera gives more than its screen can hold in memory. */
const SHARPEST = 4096;

/**
 * Phones decode a picture at the size of its view. To stay sharp, this is laid out large and scaled
 * down.
 */
function SharpPicture({
  picture,
  scale,
  label,
}: {
  picture: Picture;
  scale: number;
  label: string;
}): ReactNode {
  const { uri, width, height } = picture;
  const large = Math.min(1, SHARPEST / Math.max(width, height)) / PixelRatio.get();
  return (
    <View style={[styles.centered, { width: width * scale, height: height * scale }]}>
      <Image
        source={{ uri }}
        accessible
        accessibilityLabel={label}
        accessibilityIgnoresInvertColors
        resizeMode="contain"
        style={{
          width: width * large,
          height: height * large,
          transform: [{ scale: scale / large }],
        }}
      />
    </View>
  );
}

type Props = {
  pages: Pages;
  /** Its height, as a share of the window's. */
  share: number;
  /** Above the year view, height is scarce: the buttons stand beside the page, and one folds it away. */
  isPinned?: boolean;
};

/** The leaflet itself, a page at a time. */
export function PageViewer({ pages, share, isPinned }: Props): ReactNode {
  const say = useMessages().leaflet.pages;
  const { surface, well, line } = usePalette();
  const { pictures, shown } = useStore(pages);
  const window = useWindowDimensions();
  const [width, setWidth] = useState(window.width);
  const [isFolded, setFolded] = useState(false);
  const zoom = useRef<Zoom>(null);

  const picture = pictures[shown] as Picture;
  const height = Math.max(3 * TARGET, Math.round(window.height * share));
  const scale = Math.min(width / picture.width, height / picture.height);
  const frame = (
    <View
      style={[styles.frame, isPinned && styles.fill, { height, backgroundColor: well }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      <ZoomFrame key={shown} ref={zoom} maxScale={(WIDEST * width) / (picture.width * scale)}>
        <SharpPicture picture={picture} scale={scale} label={say.picture(shown + 1)} />
      </ZoomFrame>
    </View>
  );
  const turn = (step: number): void => pages.setState({ shown: shown + step });
  const pager = pictures.length > 1 && (
    <>
      <IconOnlyButton
        icon="previous"
        label={say.previous}
        disabled={shown === 0}
        onPress={() => turn(-1)}
      />
      <AppText size="small" tone="muted" maxFontSizeMultiplier={1.4}>
        {`${shown + 1}/${pictures.length}`}
      </AppText>
      <IconOnlyButton
        icon="next"
        label={say.next}
        disabled={shown === pictures.length - 1}
        onPress={() => turn(1)}
      />
    </>
  );
  const zoomButtons = (
    <>
      <IconOnlyButton
        icon="zoomIn"
        label={say.zoomIn}
        onPress={() => zoom.current?.zoomBy(ZOOM_STEP)}
      />
      <IconOnlyButton
        icon="zoomOut"
        label={say.zoomOut}
        onPress={() => zoom.current?.zoomBy(1 / ZOOM_STEP)}
      />
    </>
  );
  const colors = { backgroundColor: surface, borderColor: line };

  if (!isPinned) {
    return (
      <View style={[styles.card, colors]}>
        {frame}
        <View style={styles.row}>
          {pager || (
            <AppText size="small" tone="muted" style={styles.name}>
              {say.name}
            </AppText>
          )}
          <View style={styles.fill} />
          {zoomButtons}
        </View>
      </View>
    );
  }
  return (
    <View style={[styles.pinned, colors]}>
      {isFolded && (
        <ActionButton
          kind="quiet"
          icon="expand"
          label={say.show}
          onPress={() => setFolded(false)}
        />
      )}
      {/* It stays mounted, to keep its zoom. */}
      <View style={[styles.row, isFolded && styles.hidden]}>
        <View style={styles.centered}>{pager}</View>
        {frame}
        <View>
          {zoomButtons}
          <IconOnlyButton icon="collapse" label={say.hide} onPress={() => setFolded(true)} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: HAIRLINE, borderRadius: RADIUS, overflow: "hidden" },
  pinned: { borderTopWidth: HAIRLINE, borderBottomWidth: HAIRLINE },
  frame: { overflow: "hidden" },
  row: { flexDirection: "row", alignItems: "center" },
  centered: { alignItems: "center", justifyContent: "center" },
  name: { flexShrink: 1, paddingLeft: SPACE.lg },
  fill: { flex: 1 },
  hidden: { display: "none" },
});

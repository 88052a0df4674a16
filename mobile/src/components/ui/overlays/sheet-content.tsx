import { type ComponentRef, type ReactNode, useEffect, useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useMessages } from "@/lib/messages";

import { AppText } from "../app-text";
import { IconOnlyButton } from "../icon-only-button";
import { SPACE, TARGET } from "../theme";

export type SheetProps = {
  title: string;
  onClose: () => void;
  /** Shows a way back, for a sheet that has gone on to a second page. */
  onBack?: () => void;
  /** Names what the sheet shows. Each new page starts at its top. */
  page?: string;
  children: ReactNode;
};

/** A fixed header, then one scroll view. A native sheet can size only this pair of children. */
export function SheetContent(props: SheetProps & { overTitle?: ReactNode }): ReactNode {
  const { title, onClose, onBack, page, overTitle, children } = props;
  const t = useMessages();
  const { bottom } = useSafeAreaInsets();
  const scroll = useRef<ComponentRef<typeof ScrollView>>(null);
  useEffect(() => {
    scroll.current?.scrollTo({ y: 0, animated: false });
  }, [page]);
  return (
    <>
      <View collapsable={false} style={[styles.header, !onBack && styles.indented]}>
        {onBack && <IconOnlyButton icon="previous" label={t.common.back} onPress={onBack} />}
        <AppText
          role="heading"
          aria-level={2}
          size="title"
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </AppText>
        <IconOnlyButton icon="close" tone="muted" label={t.common.close} onPress={onClose} />
        {overTitle && <View style={styles.overTitle}>{overTitle}</View>}
      </View>
      <ScrollView
        ref={scroll}
        nestedScrollEnabled
        contentContainerStyle={[styles.content, { paddingBottom: bottom + SPACE.lg }]}
      >
        {children}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    zIndex: 1,
    flexDirection: "row",
    alignItems: "center",
    paddingTop: SPACE.md,
    paddingBottom: SPACE.xs,
    paddingHorizontal: SPACE.xs,
  },
  indented: { paddingLeft: SPACE.lg },
  title: { flex: 1 },
  overTitle: {
    position: "absolute",
    top: 0,
    left: 0,
    right: TARGET - SPACE.md,
    pointerEvents: "none",
  },
  content: { paddingHorizontal: SPACE.lg, gap: SPACE.md },
});

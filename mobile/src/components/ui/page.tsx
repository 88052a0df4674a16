import { type ReactNode, type Ref, useState } from "react";
import { RefreshControl, StyleSheet, View } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { SafeAreaProvider, SafeAreaView } from "react-native-safe-area-context";

import { AppText } from "./app-text";
import { KeyboardAwareScrollView } from "./keyboard";
import { ToastSlot } from "./overlays/toast";
import { COLUMN, SPACE, TARGET, usePalette } from "./theme";

export type PageScroll = KeyboardAwareScrollViewRef;

export type PageProps = {
  /** Shown above the title, in place of the padding there. Its height must never change. */
  banner?: ReactNode;
  title?: ReactNode;
  /** Before the title. A page that has one gets a smaller title. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Stays in view above the scrolling content. */
  pinned?: ReactNode;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
  /** Floats over the content's lower right corner. */
  floating?: ReactNode;
  /** False for content that has a scrolling view of its own. */
  scrolls?: boolean;
  scrollRef?: Ref<PageScroll>;
  /** Pull to refresh, on phones. The spinner turns until it resolves. */
  onRefresh?: () => Promise<void>;
  children: ReactNode;
};

const FLOATING_ROOM = 72;

/** Every screen: clear of the system bars, with a fixed header and content that avoids the keyboard. */
export function Page({
  banner,
  title,
  leading,
  trailing,
  pinned,
  footer,
  floating,
  scrolls = true,
  scrollRef,
  onRefresh,
  children,
}: PageProps): ReactNode {
  const { canvas, surface, accent } = usePalette();
  const [isPulled, setPulled] = useState(false);
  const refreshControl = onRefresh && (
    <RefreshControl
      refreshing={isPulled}
      onRefresh={() => {
        setPulled(true);
        void onRefresh().finally(() => setPulled(false));
      }}
      tintColor={accent}
      colors={[accent]}
      progressBackgroundColor={surface}
    />
  );
  const lift = floating ? FLOATING_ROOM : 0;
  return (
    // Each page has its own provider: a modal has none above it, and a tab may be inset already.
    <SafeAreaProvider>
      <SafeAreaView role="main" style={[styles.fill, { backgroundColor: canvas }]}>
        <View style={[styles.fill, COLUMN]}>
          {banner}
          {title !== undefined && (
            <View
              style={[
                styles.header,
                !leading && styles.largeHeader,
                !!banner && styles.underBanner,
              ]}
            >
              {leading}
              <AppText
                role="heading"
                size={leading ? "title" : "display"}
                maxFontSizeMultiplier={1.4}
                style={styles.fill}
              >
                {title}
              </AppText>
              {trailing}
            </View>
          )}
          {pinned}
          <View style={styles.fill}>
            {scrolls ? (
              <KeyboardAwareScrollView
                ref={scrollRef}
                refreshControl={refreshControl}
                bottomOffset={TARGET * 2}
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode="interactive"
                contentContainerStyle={[styles.content, { paddingBottom: SPACE.xl + lift }]}
              >
                {children}
              </KeyboardAwareScrollView>
            ) : (
              children
            )}
            {floating && <View style={styles.floating}>{floating}</View>}
            <ToastSlot lift={lift} />
          </View>
          {footer}
        </View>
      </SafeAreaView>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    minHeight: TARGET + SPACE.lg,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: SPACE.xs,
  },
  largeHeader: { paddingLeft: SPACE.lg, paddingTop: SPACE.sm },
  underBanner: { minHeight: TARGET - SPACE.xs, paddingTop: 0 },
  content: { flexGrow: 1, gap: SPACE.lg, paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs },
  floating: { position: "absolute", right: SPACE.lg, bottom: SPACE.lg },
});

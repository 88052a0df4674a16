import type { ReactNode, Ref } from "react";
import { StyleSheet, View } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { SafeAreaProvider, SafeAreaView } from "react-native-safe-area-context";

import { AppText } from "./app-text";
import { ToastSlot } from "./overlays/toast";
import { COLUMN, SPACE, TARGET, usePalette } from "./theme";

export type PageScroll = KeyboardAwareScrollViewRef;

type Props = {
  title?: ReactNode;
  /** Before the title. A page that has one gets a smaller title. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
  /** Floats over the content's lower right corner. */
  floating?: ReactNode;
  scrollRef?: Ref<PageScroll>;
  children: ReactNode;
};

const FLOATING_ROOM = 72;

/** Every screen: clear of the system bars, with a fixed header and content that avoids the keyboard. */
export function Page({
  title,
  leading,
  trailing,
  footer,
  floating,
  scrollRef,
  children,
}: Props): ReactNode {
  const { canvas } = usePalette();
  const lift = floating ? FLOATING_ROOM : 0;
  return (
    // A provider of its own measures this page: a modal has none above it, and a tab may be inset already.
    <SafeAreaProvider>
      <SafeAreaView role="main" style={[styles.fill, { backgroundColor: canvas }]}>
        <View style={[styles.fill, COLUMN]}>
          {title !== undefined && (
            <View style={[styles.header, !leading && styles.largeHeader]}>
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
          <View style={styles.fill}>
            <KeyboardAwareScrollView
              ref={scrollRef}
              bottomOffset={TARGET * 2}
              keyboardShouldPersistTaps="handled"
              keyboardDismissMode="interactive"
              contentContainerStyle={[styles.content, { paddingBottom: SPACE.xl + lift }]}
            >
              {children}
            </KeyboardAwareScrollView>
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
  content: { flexGrow: 1, gap: SPACE.lg, paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs },
  floating: { position: "absolute", right: SPACE.lg, bottom: SPACE.lg },
});

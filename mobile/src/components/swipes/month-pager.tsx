import type { MonthIndex } from "@garbage/recurrence";
import { type ReactNode, useDeferredValue, useEffect } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { SwipeArea } from "@/components/ui/swipe-area";
import type { CalendarRange } from "@/lib/dates/calendar-range";

import { useOutOfTabOrder } from "./use-out-of-tab-order";

type Props = {
  shown: MonthIndex;
  range: CalendarRange;
  width: number;
  /** The pager is as tall as the shown month, and no month is less tall than this. */
  minHeight: number;
  onChange: (index: MonthIndex) => void;
  renderMonth: (index: MonthIndex) => ReactNode;
};

/** Reanimated skips the slide by itself when the system asks for reduced motion. */
const SLIDE = { duration: 220, easing: Easing.out(Easing.cubic) };
/** How much of a page a swipe must cover, counting where a flick would carry it. */
const TURN_AT = 0.3;
const FLICK_SECONDS = 0.15;
/** At either end the page follows the finger only a little. */
const RESISTANCE = 0.2;

type PageProps = { isShown: boolean; style: ViewStyle; children: ReactNode };

/** Only the shown page takes up room, and so gives the pager its height. */
function Page({ isShown, style, children }: PageProps): ReactNode {
  const ref = useOutOfTabOrder(!isShown);
  return (
    <View
      ref={ref}
      testID={isShown ? "shown-month" : undefined}
      aria-hidden={!isShown}
      style={[style, !isShown && styles.aside]}
    >
      {children}
    </View>
  );
}

/**
 * Renders three months in slots keyed by `index % 3`, so a new month reuses the old one's views.
 */
function Pages({
  shown,
  range,
  width,
  minHeight,
  renderMonth,
}: Omit<Props, "onChange">): ReactNode {
  // Deferred, so the new off-screen neighbour is drawn after the slide has begun.
  const middle = useDeferredValue(shown);
  return [middle - 1, middle, middle + 1]
    .map((index) => (index % 3 === shown % 3 ? shown : index))
    .filter((index) => index >= range.first && index <= range.last)
    .sort((a, b) => (a % 3) - (b % 3))
    .map((index) => (
      <Page
        key={index % 3}
        isShown={index === shown}
        style={{ width, minHeight, marginRight: -width, left: (index - range.first) * width }}
      >
        {renderMonth(index)}
      </Page>
    ));
}

/** The shown month with its two neighbours, on a strip that follows the finger. */
export function MonthPager({
  shown,
  range,
  width,
  minHeight,
  onChange,
  renderMonth,
}: Props): ReactNode {
  const { first, last } = range;
  // Counted in pages from the first month, so no page moves on the strip when the month changes.
  const position = useSharedValue(shown - first);

  useEffect(() => {
    const target = shown - first;
    // Only the neighbours are drawn, so a longer jump starts from the nearer of them.
    position.set(Math.min(target + 1, Math.max(target - 1, position.get())));
    position.set(withTiming(target, SLIDE));
  }, [shown, first, position]);

  const swipe = Gesture.Pan()
    .withTestId("month-swipe")
    .activeOffsetX([-12, 12])
    .failOffsetY([-16, 16])
    .onUpdate(({ translationX }) => {
      const pages = Math.min(1, Math.max(-1, -translationX / width));
      const isPastEnd = shown + pages < first || shown + pages > last;
      position.set(shown - first + pages * (isPastEnd ? RESISTANCE : 1));
    })
    .onEnd(({ translationX, velocityX }, completed) => {
      const pages = -(translationX + velocityX * FLICK_SECONDS) / width;
      const step = completed && Math.abs(pages) > TURN_AT ? Math.sign(pages) : 0;
      const next = Math.min(last, Math.max(first, shown + step));
      position.set(withTiming(next - first, SLIDE));
      if (next !== shown) scheduleOnRN(onChange, next);
    });

  const strip = useAnimatedStyle(() => ({ transform: [{ translateX: -position.get() * width }] }));

  return (
    <SwipeArea>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View style={[styles.window, { width }]}>
          <Animated.View style={[styles.strip, { width: (last - first + 1) * width }, strip]}>
            <Pages
              shown={shown}
              range={range}
              width={width}
              minHeight={minHeight}
              renderMonth={renderMonth}
            />
          </Animated.View>
        </View>
      </GestureDetector>
    </SwipeArea>
  );
}

const styles = StyleSheet.create({
  window: { alignSelf: "center", overflow: "hidden" },
  strip: { flexDirection: "row", alignItems: "flex-start" },
  // Takes no height. Switching to `position: "absolute"` would lay the whole page out again.
  aside: { marginBottom: -100_000 },
});

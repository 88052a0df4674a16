import { todayIn, wallClockIn } from "@garbage/recurrence";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { FOLDED_TRAY_HEIGHT } from "@/components/edit-notice-tray";
import { FirstTypePrompt } from "@/components/first-type-prompt";
import { NotLoaded } from "@/components/not-loaded";
import { SyncNotices } from "@/components/sync-notices";
import { SyncedPage } from "@/components/synced-page";
import { AppText } from "@/components/ui/app-text";
import { ZoneNote } from "@/components/zone-note";
import { useMinute } from "@/lib/dates/clock";
import { clockErrorOf } from "@/lib/dates/wrong-clock";
import { useMessages } from "@/lib/messages";
import { hasUnreadableTypes, noticesOf, timeZoneOf } from "@/lib/store/selectors";
import { useDevice, useTypes } from "@/lib/store/store";
import { useRefreshOnFocus } from "@/lib/sync/refresh";

import { ClockNotice } from "./clock-notice";
import { Days } from "./days";
import { useIsNarrow } from "./use-narrow";
import { useOpensAtTop } from "./use-opens-at-top";

/** About what the banner, the title and the tallest tab bar take. */
const BARS = 140;
const CLOCK_NOTICE = 96;

/** The height that is in view without a scroll. */
function useRoom(hasClockNotice: boolean): number {
  const { height, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const hasTray = useDevice((state) => noticesOf(state).length > 0);
  const taken =
    (hasTray ? FOLDED_TRAY_HEIGHT : 0) + (hasClockNotice ? CLOCK_NOTICE * fontScale : 0);
  return height - top - bottom - BARS - taken;
}

export function TodayScreen(): ReactNode {
  const t = useMessages();
  const types = useTypes();
  const now = useMinute();
  const timeZone = useDevice(timeZoneOf);
  const { date: today, time } = wallClockIn(timeZone, new Date(now));
  const scrollRef = useOpensAtTop(today);
  useRefreshOnFocus();
  const hasUnreadable = useDevice(hasUnreadableTypes);
  const clockError = useDevice((state) => clockErrorOf(state, now));
  // On the wrong day, all that follows is wrong, so the notice has to come first.
  const isWrongDay = todayIn(timeZone, new Date(now + clockError)) !== today;
  const room = useRoom(isWrongDay);
  const isNarrow = useIsNarrow();
  const notices = (
    <>
      {!isWrongDay && <ClockNotice error={clockError} />}
      <SyncNotices />
    </>
  );
  return (
    <SyncedPage
      title={
        <AppText size="display" style={isNarrow && styles.smallTitle}>
          {t.date.long(today)}
        </AppText>
      }
      scrollRef={scrollRef}
      foldsNotices
    >
      {isWrongDay && <ClockNotice error={clockError} />}
      {types !== null && (types.length > 0 || hasUnreadable) ? (
        <Days types={types} today={today} time={time} room={room}>
          {notices}
        </Days>
      ) : (
        <>
          {notices}
          {types === null ? <NotLoaded /> : <FirstTypePrompt />}
        </>
      )}
      <ZoneNote />
    </SyncedPage>
  );
}

const styles = StyleSheet.create({ smallTitle: { fontSize: 22 } });

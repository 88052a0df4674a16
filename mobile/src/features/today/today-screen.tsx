import { todayIn } from "@garbage/recurrence";
import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { FOLDED_TRAY_HEIGHT } from "@/components/edit-notice-tray";
import { FirstTypePrompt } from "@/components/first-type-prompt";
import { NotLoaded } from "@/components/not-loaded";
import { SyncNotices } from "@/components/sync-notices";
import { SyncedPage } from "@/components/synced-page";
import { AppText } from "@/components/ui/app-text";
import { COLUMN, SPACE } from "@/components/ui/theme";
import { fittedSize } from "@/components/ui/word-breaks";
import { ZoneNote } from "@/components/zone-note";
import { useMinute, useToday } from "@/lib/dates/clock";
import { clockErrorOf } from "@/lib/dates/wrong-clock";
import { useMessages } from "@/lib/messages";
import { hasUnreadableTypes, noticesOf, timeZoneOf } from "@/lib/store/selectors";
import { useDevice, useTypes } from "@/lib/store/store";
import { useRefreshOnFocus } from "@/lib/sync/refresh";

import type { Room } from "./chip-layout";
import { ClockNotice } from "./clock-notice";
import { Days } from "./days";

/** About what the banner, the title and the tallest tab bar take, and the clock's notice. */
const [BARS, CLOCK_NOTICE] = [140, 96];

function useRoom(taken: number): Room {
  const [{ width, height, fontScale }, { top, bottom }] = [
    useWindowDimensions(),
    useSafeAreaInsets(),
  ];
  const hasTray = useDevice((state) => noticesOf(state).length > 0);
  return {
    width: (Math.min(width, COLUMN.maxWidth) - SPACE.lg * 2) / fontScale,
    height: (height - top - bottom - BARS - (hasTray ? FOLDED_TRAY_HEIGHT : 0)) / fontScale - taken,
  };
}

export function TodayScreen(): ReactNode {
  const [t, types, today, now] = [useMessages(), useTypes(), useToday(), useMinute()];
  useRefreshOnFocus();
  const hasUnreadable = useDevice(hasUnreadableTypes);
  const clockError = useDevice((state) => clockErrorOf(state, now));
  // On the wrong day, all that follows is wrong, so the notice has to come first.
  const isWrongDay = todayIn(useDevice(timeZoneOf), new Date(now + clockError)) !== today;
  const room = useRoom(isWrongDay ? CLOCK_NOTICE : 0);
  const title = t.date.long(today);
  const notices = (
    <>
      {!isWrongDay && <ClockNotice error={clockError} />}
      <SyncNotices />
    </>
  );
  return (
    <SyncedPage
      title={
        <AppText size="display" style={{ fontSize: fittedSize(title, room.width, 26, 18) }}>
          {title}
        </AppText>
      }
      foldsNotices
    >
      {isWrongDay && <ClockNotice error={clockError} />}
      {types !== null && (types.length > 0 || hasUnreadable) ? (
        <Days types={types} today={today} room={room}>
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

// Imported here for its side effect: its listener must be added before the router's.
import "@/lib/platform/browser-guard";
import { QueryClientProvider } from "@tanstack/react-query";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect, useState } from "react";

import { loadSwipes } from "@/components/swipes";
import { KeyboardProvider } from "@/components/ui/keyboard";
import { DialogHost } from "@/components/ui/overlays/dialog";
import { calendarYears } from "@/lib/dates/calendar-range";
import { useToday } from "@/lib/dates/clock";
import { useHolidayYears } from "@/lib/dates/holidays";
import { loadLeaflet } from "@/lib/leaflet/load-leaflet";
import { loadLanguage, useMessages } from "@/lib/messages";
import { useDocumentLanguage } from "@/lib/platform/document-language";
import { guardDoubleTaps } from "@/lib/platform/double-tap-guard";
import { prepareOfflineStart } from "@/lib/platform/offline-start";
import { usePreload } from "@/lib/platform/preload";
import { onWriteElsewhere } from "@/lib/storage/other-tabs";
import { load, reread } from "@/lib/store/load";
import { device, useDevice } from "@/lib/store/store";
import { queryClient, useSyncLoop } from "@/lib/sync/refresh";

import { GestureRoot } from "./gesture-root";
import { RootStack } from "./root-stack";
import { useKeyCookie } from "./use-key-cookie";
import { useReminders } from "./use-reminders";
import { useRevocations } from "./use-revocations";

void SplashScreen.preventAutoHideAsync();

/** Draws nothing. Runs the background work that goes on whichever screen is open. */
function Upkeep(): null {
  useSyncLoop();
  useHolidayYears(calendarYears(useToday()));
  useReminders();
  usePreload(loadSwipes);
  usePreload(loadLeaflet);
  useRevocations();
  useKeyCookie();
  useEffect(() => onWriteElsewhere(() => void reread(device)), []);
  useEffect(() => onWriteElsewhere(() => void loadLanguage()), []);
  useEffect(() => guardDoubleTaps(), []);
  useEffect(() => prepareOfflineStart(), []);
  return null;
}

/** Holds the splash until stored data is read, so that the first screen is the right one. */
export function AppShell(): ReactNode {
  const loaded = useDevice((state) => state.loaded);
  const [failure, setFailure] = useState<Error>();
  useDocumentLanguage(useMessages());
  useEffect(() => {
    void loadLanguage()
      .then(() => load(device))
      .catch(setFailure)
      .finally(SplashScreen.hide);
  }, []);
  if (failure) throw failure;
  if (!loaded) return null;

  return (
    <GestureRoot>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <StatusBar style="auto" />
          <RootStack />
          <Upkeep />
          <DialogHost />
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureRoot>
  );
}

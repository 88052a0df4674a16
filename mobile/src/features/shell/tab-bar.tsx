import { NativeTabs } from "expo-router/unstable-native-tabs";
import type { ReactNode } from "react";
import { Platform } from "react-native";

import { usePalette } from "@/components/ui/theme";
import { useMessages } from "@/lib/messages";

import { TABS } from "./tabs";

/** The system draws this bar, and takes its own symbols but no SVG. */
const SYMBOLS = {
  today: { sf: "sun.max", md: "wb_sunny" },
  calendar: { sf: "calendar", md: "calendar_month" },
  schedules: { sf: "list.bullet", md: "format_list_bulleted" },
  settings: { sf: "gearshape", md: "settings" },
} as const;

export function TabBar(): ReactNode {
  const t = useMessages();
  const { accent, accentWash, surface } = usePalette();
  return (
    <NativeTabs
      tintColor={accent}
      indicatorColor={accentWash}
      backgroundColor={surface}
      labelVisibilityMode="labeled"
    >
      {TABS.map((name) => (
        // On iOS the page's safe area already includes the tab bar.
        <NativeTabs.Trigger
          key={name}
          name={name}
          disableAutomaticContentInsets={Platform.OS === "ios"}
        >
          <NativeTabs.Trigger.Label>{t.tabs[name]}</NativeTabs.Trigger.Label>
          <NativeTabs.Trigger.Icon {...SYMBOLS[name]} />
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
}

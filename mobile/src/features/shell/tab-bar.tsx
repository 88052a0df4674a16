import { NativeTabs } from "expo-router/unstable-native-tabs";
import type { ReactNode } from "react";
import { Platform } from "react-native";

import { ICONS } from "@/components/ui/icon-names";
import { usePalette } from "@/components/ui/theme";
import { useMessages } from "@/lib/messages";

import { TABS } from "./tabs";

export function TabBar(): ReactNode {
  const [t, { accent, accentWash, surface }] = [useMessages(), usePalette()];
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
          <NativeTabs.Trigger.Icon {...ICONS[name]} />
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
}

import { Tabs } from "expo-router/js-tabs";
import { useNavigationState } from "expo-router/react-navigation";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { COLUMN, usePalette } from "@/components/ui/theme";
import { useMessages } from "@/lib/messages";

import { TABS } from "./tabs";

/** A background tab stays mounted. `display: none` keeps the keyboard focus out of it. */
function WhileCurrent({
  routeKey,
  children,
}: {
  routeKey: string;
  children: ReactNode;
}): ReactNode {
  const isCurrent = useNavigationState(({ routes, index }) => routes[index]?.key === routeKey);
  return <View style={{ flex: 1, display: isCurrent ? "flex" : "none" }}>{children}</View>;
}

/** A browser gets JavaScript tabs, since native tabs would float over the content there. */
export function TabBar(): ReactNode {
  const t = useMessages();
  const { line } = usePalette();
  // The bar pads itself by the safe area, within the height that it is given.
  const { bottom } = useSafeAreaInsets();
  const toneOf = (focused: boolean): "accent" | "muted" => (focused ? "accent" : "muted");
  return (
    <Tabs
      screenLayout={({ children, route }) => (
        <WhileCurrent routeKey={route.key}>{children}</WhileCurrent>
      )}
      screenOptions={{
        headerShown: false,
        // Each page also pads itself by the safe area. Tuck that padding under the bar.
        sceneStyle: { marginBottom: -bottom },
        tabBarLabelPosition: "below-icon",
        tabBarStyle: { ...COLUMN, height: 58 + bottom, borderTopColor: line },
      }}
    >
      {TABS.map((name) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            tabBarIcon: ({ focused }) => <Icon name={name} tone={toneOf(focused)} />,
            tabBarLabel: ({ focused }) => (
              <AppText
                size="tiny"
                numberOfLines={1}
                tone={toneOf(focused)}
                style={focused && { fontWeight: "700" }}
              >
                {t.tabs[name]}
              </AppText>
            ),
          }}
        />
      ))}
    </Tabs>
  );
}

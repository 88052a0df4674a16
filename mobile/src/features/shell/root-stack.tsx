import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from "expo-router";
import type { ReactNode } from "react";

import { SHEET_ROUTE } from "@/components/ui/overlays/sheet";
import { usePalette } from "@/components/ui/theme";
import { isOwner } from "@/lib/store/selectors";
import { stageOf } from "@/lib/store/stage";
import { useDevice } from "@/lib/store/store";

/**
 * When a screen's guard closes, the stack falls back to the tabs, or else to `index`, which redirects.
 * A member has no `index`, so the app starts on Today without drawing itself again for a redirect.
 */
export function RootStack(): ReactNode {
  const { scheme, accent, canvas, surface, ink, line } = usePalette();
  const stage = useDevice(stageOf);
  const owner = useDevice(isOwner);
  const base = scheme === "dark" ? DarkTheme : DefaultTheme;
  const colors = {
    ...base.colors,
    primary: accent,
    background: canvas,
    card: surface,
    text: ink,
    border: line,
  };
  return (
    <ThemeProvider value={{ ...base, colors }}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={stage !== "home"}>
          <Stack.Screen name="index" />
        </Stack.Protected>
        <Stack.Protected guard={stage === "signedOut"}>
          <Stack.Screen name="onboarding/sign-in" />
        </Stack.Protected>
        <Stack.Protected guard={stage === "noHousehold"}>
          <Stack.Screen name="onboarding/household" />
        </Stack.Protected>
        <Stack.Protected guard={stage === "home"}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="day/[date]" options={SHEET_ROUTE} />
          <Stack.Screen name="pickup" options={{ presentation: "modal" }} />
          <Stack.Screen name="print" options={SHEET_ROUTE} />
          <Stack.Screen name="schedule/new" options={{ presentation: "modal" }} />
          <Stack.Screen name="schedule/[id]" options={{ presentation: "modal" }} />
          <Stack.Screen name="schedule/unsaved" options={{ presentation: "modal" }} />
          <Stack.Screen name="breaks/index" />
          <Stack.Screen name="breaks/edit" options={{ presentation: "modal" }} />
          <Stack.Screen name="household" />
          <Stack.Screen name="import" />
          <Stack.Screen name="feed" />
        </Stack.Protected>
        <Stack.Protected guard={owner}>
          <Stack.Screen name="voice" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}

import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useMessages } from "@/lib/messages";

import { BrandMarks } from "./brand-marks";
import { ActionButton } from "./ui/action-button";
import { Placeholder } from "./ui/placeholder";
import { SPACE } from "./ui/theme";

export function FirstTypePrompt(): ReactNode {
  const t = useMessages();
  return (
    <Placeholder picture={<BrandMarks />} title={t.today.addFirst} help={t.today.addFirstHelp}>
      <View style={{ gap: SPACE.sm }}>
        <ActionButton
          icon="add"
          label={t.schedules.add}
          onPress={() => router.navigate("/schedule/new")}
        />
        <ActionButton
          kind="secondary"
          label={t.leaflet.open}
          onPress={() => router.navigate("/import")}
        />
      </View>
    </Placeholder>
  );
}

import { router } from "expo-router";
import type { ReactNode } from "react";

import { useMessages } from "@/lib/messages";

import { ActionButton } from "./action-button";
import { BrandMarks } from "./brand-marks";
import { Placeholder } from "./placeholder";

export function FirstTypePrompt(): ReactNode {
  const t = useMessages();
  return (
    <Placeholder picture={<BrandMarks />} title={t.today.addFirst} help={t.today.addFirstHelp}>
      <ActionButton
        glyph="add"
        label={t.schedules.add}
        onPress={() => router.navigate("/schedule/new")}
      />
    </Placeholder>
  );
}

import { router } from "expo-router";
import type { ReactNode } from "react";

import { useMessages } from "@/lib/messages";

import { BrandMarks } from "./brand-marks";
import { ActionButton } from "./ui/action-button";
import { Placeholder } from "./ui/placeholder";

export function FirstTypePrompt(): ReactNode {
  const t = useMessages();
  return (
    <Placeholder picture={<BrandMarks />} title={t.today.addFirst} help={t.today.addFirstHelp}>
      <ActionButton
        icon="add"
        label={t.schedules.add}
        onPress={() => router.navigate("/schedule/new")}
      />
    </Placeholder>
  );
}

import { NAME_LIMITS, displayNameSchema } from "@garbage/protocol";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { OneFieldForm } from "@/components/one-field-form";
import { ActionButton } from "@/components/ui/action-button";
import { Row } from "@/components/ui/row";
import { SPACE } from "@/components/ui/theme";
import { renameUser } from "@/lib/account/sign-in";
import { useMessages } from "@/lib/messages";
import { textProblem } from "@/lib/messages/wording";
import { device, useDevice } from "@/lib/store/store";

export function UserName(): ReactNode {
  const t = useMessages();
  const name = useDevice((state) => state.account?.user.displayName);
  const [isOpen, setOpen] = useState(false);
  async function rename(typed: string): Promise<string | void> {
    return (
      textProblem(displayNameSchema, typed, t) ??
      renameUser(device, typed).then(() => setOpen(false))
    );
  }
  if (!isOpen) {
    return (
      <Row
        tone="accent"
        label={t.settings.changeName}
        detail={name}
        onPress={() => setOpen(true)}
      />
    );
  }
  return (
    <View style={{ padding: SPACE.lg, gap: SPACE.sm }}>
      <OneFieldForm
        label={t.signIn.yourName}
        help={t.signIn.yourNameHelp}
        initial={name}
        limit={NAME_LIMITS.displayName}
        input={{ autoFocus: true, autoComplete: "name" }}
        action={t.common.save}
        onSubmit={rename}
      />
      <ActionButton kind="quiet" label={t.common.cancel} onPress={() => setOpen(false)} />
    </View>
  );
}

import type { ReactNode } from "react";

import { KeyOffer } from "@/components/key-copy";
import { ActionButton } from "@/components/ui/action-button";
import { AppText } from "@/components/ui/app-text";
import { Panel } from "@/components/ui/panel";
import { SPACE } from "@/components/ui/theme";
import { useAction } from "@/components/use-action";
import { useMessages } from "@/lib/messages";

import { NameForm } from "./name-form";
import type { SignIn } from "./use-sign-in";

/** The browser's storage is empty, but its cookies hold an account: is this the same person? */
export function ReturningStep({ remembered, withRememberedKey, withName }: SignIn): ReactNode {
  const t = useMessages().signIn;
  const [carryOn, busy] = useAction(withRememberedKey);
  if (!remembered) return null;
  return (
    <>
      <ActionButton label={t.continueAs(remembered.displayName)} busy={busy} onPress={carryOn} />
      <Panel style={{ marginTop: SPACE.md }}>
        <AppText role="heading" aria-level={2} size="strong">
          {t.someoneElse}
        </AppText>
        <KeyOffer accountKey={remembered.key} text={t.replacesKey(remembered.displayName)} />
        <NameForm kind="secondary" onSubmit={withName} />
      </Panel>
    </>
  );
}

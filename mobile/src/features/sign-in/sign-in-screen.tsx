import { LIMITS } from "@garbage/recurrence";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/action-button";
import { BrandMarks } from "@/components/brand-marks";
import { Notice } from "@/components/notice";
import { CODE_INPUT, OneFieldForm } from "@/components/one-field-form";
import { Page } from "@/components/page";
import { SPACE } from "@/components/theme";
import { useAction } from "@/components/use-action";
import { Words } from "@/components/words";
import { SERVER_URL } from "@/lib/api/server-url";
import { useMessages } from "@/lib/messages";
import { useDevice } from "@/lib/this-device";

import { useSignIn } from "./use-sign-in";

export function SignInScreen(): ReactNode {
  const t = useMessages();
  const { step, goTo, failed, withStoredKey, withName, withTypedKey } = useSignIn();
  const wasTurnedAway = useDevice((state) => state.wasTurnedAway);
  const [start, busy] = useAction(withStoredKey);
  return (
    <Page>
      <View style={styles.intro}>
        <BrandMarks />
        <Words role="heading" size="display">
          {t.appName}
        </Words>
        <Words tone="muted">{t.signIn.intro}</Words>
      </View>
      {!SERVER_URL && <Notice kind="error" text={t.signIn.noServer} />}
      {wasTurnedAway && step === "start" && !failed && (
        <Notice text={t.failure.byCode.unauthenticated} />
      )}
      {failed && <Notice kind="error" text={t.signIn.failed} />}
      <View style={styles.actions}>
        {step === "name" && (
          <OneFieldForm
            label={t.signIn.yourName}
            help={t.signIn.yourNameHelp}
            limit={LIMITS.displayName}
            input={{ autoFocus: true, autoComplete: "name" }}
            action={t.signIn.continue}
            onSubmit={withName}
          />
        )}
        {step === "key" && (
          <OneFieldForm
            label={t.signIn.key}
            help={t.signIn.keyHelp}
            input={{ ...CODE_INPUT, autoFocus: true }}
            action={t.signIn.continue}
            onSubmit={withTypedKey}
          />
        )}
        {step === "start" ? (
          <>
            <Words size="small" tone="muted">
              {t.signIn.noPassword}
            </Words>
            <ActionButton label={t.signIn.button} busy={busy} onPress={start} />
            <ActionButton kind="quiet" label={t.signIn.haveKey} onPress={() => goTo("key")} />
          </>
        ) : (
          <ActionButton kind="quiet" label={t.common.cancel} onPress={() => goTo("start")} />
        )}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  intro: { flexGrow: 1, justifyContent: "center", gap: SPACE.md, paddingVertical: SPACE.xl },
  actions: { gap: SPACE.sm },
});

import { NAME_LIMITS } from "@garbage/protocol";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { BrandMarks } from "@/components/brand-marks";
import { CODE_INPUT, OneFieldForm } from "@/components/one-field-form";
import { ActionButton } from "@/components/ui/action-button";
import { AppText } from "@/components/ui/app-text";
import { Notice } from "@/components/ui/notice";
import { Page } from "@/components/ui/page";
import { SPACE } from "@/components/ui/theme";
import { useAction } from "@/components/use-action";
import { SERVER_URL } from "@/lib/api/server-url";
import { useMessages } from "@/lib/messages";
import { useDevice } from "@/lib/store/store";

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
        <AppText role="heading" size="display">
          {t.appName}
        </AppText>
        <AppText tone="muted">{t.signIn.intro}</AppText>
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
            limit={NAME_LIMITS.displayName}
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
            <AppText size="small" tone="muted">
              {t.signIn.noPassword}
            </AppText>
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

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { BrandMarks } from "@/components/brand-marks";
import { ActionButton } from "@/components/ui/action-button";
import { AppText } from "@/components/ui/app-text";
import { Notice } from "@/components/ui/notice";
import { Page } from "@/components/ui/page";
import { SPACE } from "@/components/ui/theme";
import { useMessages } from "@/lib/messages";

import { FormStep } from "./form-step";
import { StartStep } from "./start-step";
import { useSignIn } from "./use-sign-in";

export function SignInScreen(): ReactNode {
  const t = useMessages();
  const signIn = useSignIn();
  return (
    <Page>
      <View style={styles.intro}>
        <BrandMarks />
        <AppText role="heading" size="display">
          {t.appName}
        </AppText>
        {signIn.step === "start" && <AppText tone="muted">{t.signIn.intro}</AppText>}
      </View>
      {signIn.failed && <Notice kind="error" text={t.signIn.failed} />}
      <View style={styles.actions}>
        {signIn.step === "start" ? (
          <StartStep {...signIn} />
        ) : (
          <>
            <FormStep {...signIn} />
            <ActionButton
              kind="quiet"
              label={t.common.cancel}
              onPress={() => signIn.goTo("start")}
            />
          </>
        )}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  intro: { flexGrow: 1, justifyContent: "center", gap: SPACE.md, paddingVertical: SPACE.xl },
  actions: { gap: SPACE.sm },
});

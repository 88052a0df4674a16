import type { ReactNode } from "react";
import { Linking, View } from "react-native";

import { useAccountKey } from "@/components/key-copy";
import { ActionButton } from "@/components/ui/action-button";
import { AppText } from "@/components/ui/app-text";
import { Notice } from "@/components/ui/notice";
import { useAction } from "@/components/use-action";
import { dropInviteCode, serverName } from "@/lib/account/server";
import { CAN_CHOOSE_SERVER } from "@/lib/api/server-url";
import { useMessages } from "@/lib/messages";
import { device, useDevice, useServerUrl } from "@/lib/store/store";

import { SmallLink } from "./small-link";
import type { SignIn } from "./use-sign-in";

/** Shows a waiting invite. A self-hosted link cannot open the phone app, so a browser offers to. */
function InviteNotice(): ReactNode {
  const t = useMessages();
  const server = useServerUrl();
  const code = useDevice((state) => state.inviteCode);
  const [dismiss] = useAction(() => dropInviteCode(device));
  if (!code) return null;
  const inApp = `garbageday://join?${new URLSearchParams({ server, code }).toString()}`;
  return (
    <>
      <Notice
        text={t.join.signInFirst(code, serverName(server))}
        actions={[{ label: t.join.dismiss, onPress: dismiss }]}
      />
      {!CAN_CHOOSE_SERVER && (
        <SmallLink label={t.join.openInApp} onPress={() => void Linking.openURL(inApp)} />
      )}
    </>
  );
}

export function StartStep({ failed, goTo, withStoredKey }: SignIn): ReactNode {
  const t = useMessages();
  const server = useServerUrl();
  const key = useAccountKey();
  const last = useDevice((state) => state.lastSession);
  const isInvited = useDevice((state) => state.inviteCode !== null);
  // Beside an invite's notice, a second one would push Sign in off a small screen.
  const showsForgetNotice = Boolean(key) && last?.endedBy === "user" && !isInvited;
  const [start, busy] = useAction(withStoredKey);
  return (
    <>
      {last && last.endedBy !== "user" && !failed && (
        <Notice text={t.signIn.endedBy[last.endedBy]} />
      )}
      {showsForgetNotice && (
        <Notice
          text={t.signIn.stillHere}
          actions={[{ label: t.signIn.offerToForget, onPress: () => goTo("forget") }]}
        />
      )}
      <InviteNotice />
      <AppText size="small" tone="muted">
        {key ? t.signIn.opensAccount(last?.displayName) : t.signIn.noPassword}
      </AppText>
      <ActionButton label={t.signIn.button} busy={busy} onPress={start} />
      <View>
        {key && <SmallLink label={t.signIn.newAccount} onPress={() => goTo("name")} />}
        {server !== "" && <SmallLink label={t.signIn.haveKey} onPress={() => goTo("key")} />}
        {key && !showsForgetNotice && (
          <SmallLink label={t.signIn.offerToForget} onPress={() => goTo("forget")} />
        )}
        {CAN_CHOOSE_SERVER && (
          <SmallLink
            label={server ? t.server.current(serverName(server)) : t.server.choose}
            onPress={() => goTo("server")}
          />
        )}
      </View>
    </>
  );
}

import { readInvitation } from "@garbage/protocol";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { View } from "react-native";

import { openFirstScreen } from "@/components/open-first-screen";
import { ActionButton } from "@/components/ui/action-button";
import { AppText } from "@/components/ui/app-text";
import { Notice } from "@/components/ui/notice";
import { Page } from "@/components/ui/page";
import { Panel } from "@/components/ui/panel";
import { Loading, Placeholder } from "@/components/ui/placeholder";
import { useAction } from "@/components/use-action";
import {
  type ServerProblem,
  checkServer,
  holdInviteCode,
  isSameServer,
  serverName,
  switchServer,
  tidyAddress,
} from "@/lib/account/server";
import { CAN_CHOOSE_SERVER } from "@/lib/api/server-url";
import { useMessages } from "@/lib/messages";
import { device, useDevice, useServerUrl } from "@/lib/store/store";

/**
 * Asks before switching. Anyone can write a link, so its server is not contacted until the user
 * agrees.
 */
function SwitchServer({ url }: { url: string }): ReactNode {
  const t = useMessages();
  const current = useServerUrl();
  const isSignedIn = useDevice((state) => state.session !== null);
  const [problem, setProblem] = useState<ServerProblem>();
  const isOpen = useRef(true);
  useEffect(() => {
    isOpen.current = true;
    return () => void (isOpen.current = false);
  }, []);
  const [agree, busy] = useAction(async () => {
    const found = await checkServer(device, url);
    setProblem(found.problem);
    if (!found.problem && isOpen.current) await switchServer(device, found.url);
  });
  return (
    <>
      <Panel>
        <AppText role="heading" aria-level={2} size="strong">
          {t.join.switchTitle(serverName(url))}
        </AppText>
        <AppText size="small" tone="muted">
          {t.join.switchHelp}
        </AppText>
        {isSignedIn && <Notice text={t.join.leavingServer(serverName(current))} />}
      </Panel>
      {problem && <Notice kind="error" text={t.server.problems[problem]} />}
      <View>
        <ActionButton label={t.join.switch} busy={busy} onPress={agree} />
        <ActionButton kind="quiet" label={t.common.cancel} onPress={openFirstScreen} />
      </View>
    </>
  );
}

/** Stores the code for the Join form, which opens next or after sign-in. */
function PassCodeOn({ code }: { code: string }): ReactNode {
  useEffect(() => void holdInviteCode(device, code).then(openFirstScreen), [code]);
  return <Loading />;
}

/** Opened by `SERVER/join#CODE` in a browser, and by `garbageday://join?server=&code=` on a phone. */
export function JoinScreen(): ReactNode {
  const t = useMessages();
  const current = useServerUrl();
  const params = useLocalSearchParams<{ "#"?: string; code?: string; server?: string }>();
  const household = useDevice((state) => state.account?.household?.name);
  const code = readInvitation(String(params["#"] ?? params.code))?.code;
  const url = CAN_CHOOSE_SERVER && params.server ? tidyAddress(String(params.server)) : current;

  function content(): ReactNode {
    const carryOn = <ActionButton label={t.signIn.continue} onPress={openFirstScreen} />;
    if (!code || !url)
      return (
        <Placeholder title={t.join.broken} help={t.join.brokenHelp}>
          {carryOn}
        </Placeholder>
      );
    if (!isSameServer(url, current)) return <SwitchServer key={url} url={url} />;
    if (household === undefined) return <PassCodeOn code={code} />;
    return (
      <Placeholder title={t.join.alreadyIn(household)} help={t.join.alreadyInHelp}>
        {carryOn}
      </Placeholder>
    );
  }
  return <Page title={t.join.title}>{content()}</Page>;
}

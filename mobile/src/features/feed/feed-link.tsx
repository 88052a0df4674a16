import { openURL } from "expo-linking";
import type { ReactNode } from "react";
import { View } from "react-native";

import { ActionButton } from "@/components/ui/action-button";
import { AppText } from "@/components/ui/app-text";
import { Notice } from "@/components/ui/notice";
import { showDialog } from "@/components/ui/overlays/dialog";
import { Panel } from "@/components/ui/panel";
import { Loading } from "@/components/ui/placeholder";
import { showFailure, useAction } from "@/components/use-action";
import { useShareText } from "@/components/use-share-text";
import { useMessages } from "@/lib/messages";

import { type Alarms, asWebcal, withAlarms } from "./alarms";
import { useFeedLink } from "./use-feed-link";

type Props = {
  alarms: Alarms;
  /** Called when the user subscribes to the link or shares it. */
  onUse: () => void;
};

export function FeedLink({ alarms, onUse }: Props): ReactNode {
  const { feed: t, common } = useMessages();
  const link = useFeedLink();
  const url = link.url && withAlarms(link.url, alarms);

  const [create, isCreating] = useAction(link.create);
  const [subscribe] = useAction((address: string) =>
    openURL(asWebcal(address)).catch(() => showFailure(t.noCalendarApp)),
  );
  const share = useShareText(t.copied);
  const [replace, isReplacing] = useAction(async () => {
    const question = { title: t.replaceTitle, body: t.replaceBody, action: t.replaceAction };
    if (await showDialog({ ...question, cancel: common.cancel })) await link.replace();
  });
  const [end, isEnding] = useAction(async () => {
    const question = { title: t.endTitle, body: t.endBody, action: t.endAction };
    if (await showDialog({ ...question, cancel: common.cancel })) await link.end();
  });

  if (link.failed) {
    return <Notice text={t.unknown} actions={[{ label: common.retry, onPress: link.reload }]} />;
  }
  if (url === undefined) return <Loading />;
  if (url === null) {
    return (
      <Panel>
        <AppText size="small" tone="muted">
          {t.linkHelp}
        </AppText>
        <ActionButton label={t.create} busy={isCreating} onPress={create} />
      </Panel>
    );
  }
  const sendingTo = (send: (address: string) => void) => (): void => {
    onUse();
    send(url);
  };
  return (
    <Panel>
      <ActionButton label={t.subscribe} onPress={sendingTo(subscribe)} />
      <AppText size="small" tone="muted">
        {t.subscribeHelp}
      </AppText>
      <AppText size="small" tone="muted">
        {t.howTo}
      </AppText>
      <AppText selectable testID="feed-link" size="small">
        {url}
      </AppText>
      <View>
        <ActionButton kind="secondary" label={t.share} onPress={sendingTo(share)} />
        <ActionButton kind="quiet" label={t.replace} busy={isReplacing} onPress={replace} />
        <ActionButton kind="danger" label={t.end} busy={isEnding} onPress={end} />
      </View>
    </Panel>
  );
}

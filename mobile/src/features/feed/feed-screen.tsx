import type { ReactNode } from "react";

import { ActionButton } from "@/components/ui/action-button";
import { AppText } from "@/components/ui/app-text";
import { BackButton } from "@/components/ui/back-button";
import { Page } from "@/components/ui/page";
import { Panel, Section } from "@/components/ui/panel";
import { useAction } from "@/components/use-action";
import { useMessages } from "@/lib/messages";
import { saveFile } from "@/lib/platform/save-file";
import { device } from "@/lib/store/store";

import { fetchCalendar } from "./calendar-file";
import { FeedLink } from "./feed-link";

export function FeedScreen(): ReactNode {
  const t = useMessages().feed;
  const [save, isSaving] = useAction(async () =>
    saveFile("garbage.ics", "text/calendar", await fetchCalendar(device)),
  );
  return (
    <Page title={t.title} leading={<BackButton to="/settings" />}>
      <Section title={t.link}>
        <FeedLink />
      </Section>
      <Section title={t.file}>
        <Panel>
          <AppText size="small" tone="muted">
            {t.fileHelp}
          </AppText>
          <ActionButton kind="secondary" label={t.save} busy={isSaving} onPress={save} />
        </Panel>
      </Section>
    </Page>
  );
}

import { router } from "expo-router";
import type { ReactNode } from "react";

import { AccountActions } from "@/components/account-actions";
import { SyncNotices } from "@/components/sync-notices";
import { SyncedPage } from "@/components/synced-page";
import { RowPanel, Section } from "@/components/ui/panel";
import { Row } from "@/components/ui/row";
import { useMessages } from "@/lib/messages";
import { isOwner } from "@/lib/store/selectors";
import { useDevice } from "@/lib/store/store";
import { useRefreshOnFocus } from "@/lib/sync/refresh";

import { AccountKey, OwnerKeyOffer } from "./account-key";
import { LanguageChoice } from "./language-choice";
import { ReminderSection } from "./reminder-section";
import { UserName } from "./user-name";

export function SettingsScreen(): ReactNode {
  const t = useMessages();
  const householdName = useDevice((state) => state.account?.household?.name);
  const owner = useDevice(isOwner);
  useRefreshOnFocus();
  return (
    <SyncedPage title={t.tabs.settings}>
      <SyncNotices />
      <OwnerKeyOffer />
      <ReminderSection />
      <Section title={t.settings.sharing}>
        <RowPanel>
          <Row
            leadsOn
            label={t.household.title}
            detail={householdName}
            onPress={() => router.navigate("/household")}
          />
          <Row leadsOn label={t.feed.title} onPress={() => router.navigate("/feed")} />
          {owner && <Row leadsOn label={t.voice.title} onPress={() => router.navigate("/voice")} />}
        </RowPanel>
      </Section>
      <LanguageChoice />
      <Section title={t.settings.account}>
        <AccountKey>
          <UserName />
        </AccountKey>
        <AccountActions />
      </Section>
    </SyncedPage>
  );
}

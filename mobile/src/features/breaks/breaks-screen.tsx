import { type Break, LIMITS, isYearly } from "@garbage/recurrence";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { saveBreaks } from "@/components/save-breaks";
import { SyncedPage } from "@/components/synced-page";
import { ActionButton } from "@/components/ui/action-button";
import { AppText } from "@/components/ui/app-text";
import { BackButton } from "@/components/ui/back-button";
import { FieldNote } from "@/components/ui/fields/field-note";
import { SwitchRow } from "@/components/ui/fields/switch-row";
import { RowPanel } from "@/components/ui/panel";
import { Row } from "@/components/ui/row";
import { useAction } from "@/components/use-action";
import { coversNewYear, inOrder, isOver, withoutYears } from "@/lib/dates/break-list";
import { useToday } from "@/lib/dates/clock";
import { useMessages } from "@/lib/messages";
import { breakText } from "@/lib/messages/wording";
import { breaksOf } from "@/lib/store/selectors";
import { useDevice } from "@/lib/store/store";
import { useRefreshOnFocus } from "@/lib/sync/refresh";

export function BreaksScreen(): ReactNode {
  const t = useMessages();
  const today = useToday();
  const setting = useDevice(breaksOf);
  useRefreshOnFocus();
  const { breaks, collectsAtNewYear } = setting;
  const [setCollects] = useAction((value: boolean) =>
    saveBreaks(setting, { ...setting, collectsAtNewYear: value }, t),
  );
  const hasYearEnd = coversNewYear(breaks, today);

  function kindOf(period: Break): string {
    if (isYearly(period.from)) return t.breaks.yearly;
    const first = t.date.year(period.from);
    const last = t.date.year(period.to);
    const years = first === last ? first : t.date.range(first, last);
    return t.common.labelled(isOver(period, today) ? t.breaks.over : t.breaks.once, years);
  }

  return (
    <SyncedPage title={t.breaks.title} leading={<BackButton to="/schedules" />}>
      <AppText size="small" tone="muted">
        {t.breaks.help}
      </AppText>
      {breaks.length > 0 && (
        <RowPanel>
          {inOrder(breaks, today).map((period) => (
            <Row
              key={period.id}
              leadsOn
              label={breakText(withoutYears(period), t)}
              detail={kindOf(period)}
              tone={isOver(period, today) ? "muted" : "ink"}
              onPress={() =>
                router.navigate({
                  pathname: "/breaks/edit",
                  params: { from: period.from, to: period.to },
                })
              }
            />
          ))}
        </RowPanel>
      )}
      {breaks.length < LIMITS.breaksPerHousehold ? (
        <ActionButton
          kind={breaks.length === 0 ? "primary" : "secondary"}
          icon="add"
          label={t.breaks.add}
          onPress={() => router.navigate("/breaks/edit")}
        />
      ) : (
        <FieldNote kind="hint">{t.breaks.limit}</FieldNote>
      )}
      {(collectsAtNewYear || !hasYearEnd) && (
        <RowPanel>
          <SwitchRow
            label={t.conflicts.labels.collectsAtNewYear}
            detail={hasYearEnd ? t.breaks.goesOnDespiteBreak : t.breaks.goesOnHelp}
            value={collectsAtNewYear}
            onChange={setCollects}
          />
        </RowPanel>
      )}
    </SyncedPage>
  );
}

import { isYearly } from "@garbage/recurrence";
import type { ReactNode } from "react";

import { AppText } from "@/components/ui/app-text";
import { RowPanel, Section } from "@/components/ui/panel";
import { useMessages } from "@/lib/messages";
import { breakText } from "@/lib/messages/wording";

import { ReviewRow } from "./review-row";
import type { Review } from "./use-review";

type Props = Pick<Review, "plan" | "tick"> & { showsStatus: boolean };

/** The leaflet's breaks. */
export function BreakList({ plan, tick, showsStatus }: Props): ReactNode {
  const t = useMessages();
  const say = t.leaflet.review;
  const breaks = plan.breakItems.filter(({ status }) => status !== "absent");
  if (breaks.length === 0) return null;
  return (
    <Section title={say.breaks}>
      <RowPanel>
        {breaks.map(({ key, period, status, isChosen }) => (
          <ReviewRow
            key={key}
            name={breakText(period, t)}
            status={status === "unchanged" ? status : showsStatus ? "new" : undefined}
            choice={
              status === "new" ? { isOn: isChosen, toggle: () => tick(key, !isChosen) } : undefined
            }
          >
            {isYearly(period.from) && <AppText size="small">{say.yearly}</AppText>}
          </ReviewRow>
        ))}
      </RowPanel>
    </Section>
  );
}

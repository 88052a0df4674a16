import { nameWithKind } from "@garbage/protocol";
import { plusDays } from "@garbage/recurrence";
import type { ReactNode } from "react";

import { ActionButton } from "@/components/ui/action-button";
import { RowPanel, Section } from "@/components/ui/panel";
import { Row } from "@/components/ui/row";
import { SPACE } from "@/components/ui/theme";
import { useMessages } from "@/lib/messages";
import { breakText } from "@/lib/messages/wording";

import type { Review } from "./use-review";

/** What the household has and the leaflet does not. It stays unless the user says otherwise. */
export function AbsentList({ plan, tick }: Pick<Review, "plan" | "tick">): ReactNode {
  const t = useMessages();
  const say = t.leaflet.review;
  const eve = plan.startsOn && t.date.monthDayYear(plusDays(plan.startsOn, -1));
  const rows = [
    ...plan.absent.map((item) => ({
      ...item,
      name: nameWithKind(item.own.fields.name, t.language),
      end: item.fields && eve,
    })),
    ...plan.breakItems
      .filter(({ status }) => status === "absent")
      .map((item) => ({
        ...item,
        name: say.breakNamed(breakText(item.period, t)),
        end: undefined,
      })),
  ];
  if (rows.length === 0) return null;
  return (
    <Section title={say.absent}>
      <RowPanel>
        {rows.map(({ key, name, end, isChosen }) => {
          const remove = end ? say.end : say.delete;
          const outcome = end ? say.willEnd(end) : say.willDelete;
          const action = isChosen ? say.keep : remove;
          return (
            <Row
              key={key}
              label={name}
              tone={isChosen ? "error" : "ink"}
              detail={isChosen ? outcome : say.stays}
            >
              <ActionButton
                kind="quiet"
                label={action}
                spoken={say.act(action, name)}
                onPress={() => tick(key, !isChosen)}
                style={{ marginRight: -SPACE.lg }}
              />
            </Row>
          );
        })}
      </RowPanel>
    </Section>
  );
}

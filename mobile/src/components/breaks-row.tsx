import { router } from "expo-router";
import type { ReactNode } from "react";

import { inOrder } from "@/lib/dates/break-list";
import { useToday } from "@/lib/dates/clock";
import { useMessages } from "@/lib/messages";
import { breakText } from "@/lib/messages/wording";
import { breaksOf } from "@/lib/store/selectors";
import { useDevice } from "@/lib/store/store";

import { RowPanel } from "./ui/panel";
import { Row } from "./ui/row";

/** A row that shows the household's next break, and opens the list of breaks. */
export function BreaksRow(): ReactNode {
  const t = useMessages();
  const today = useToday();
  const { breaks, collectsAtNewYear } = useDevice(breaksOf);
  const [next, ...others] = inOrder(breaks, today).map((period) => breakText(period, t));
  const none = collectsAtNewYear ? t.conflicts.labels.collectsAtNewYear : t.breaks.none;
  return (
    <RowPanel>
      <Row
        leadsOn
        label={t.breaks.title}
        detail={next && others.length > 0 ? t.breaks.andMore(next, others.length) : (next ?? none)}
        onPress={() => router.navigate("/breaks")}
      />
    </RowPanel>
  );
}

import type { IsoDate } from "@garbage/recurrence";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { ActionButton } from "@/components/ui/action-button";
import { RowPanel, Section } from "@/components/ui/panel";
import { Row } from "@/components/ui/row";
import { SPACE } from "@/components/ui/theme";
import { useMessages } from "@/lib/messages";
import { shortDate } from "@/lib/messages/wording";

import type { DateChange } from "./date-changes";

const FIRST_ROWS = 4;
const MORE_ROWS = 20;

type Props = {
  changes: DateChange[];
  today: IsoDate;
  onUndo: (change: DateChange) => void;
  /** The lists' errors, if any. */
  children: ReactNode;
};

/** A type's one-off changes. There can be hundreds, so they come a few at a time. */
export function ChangeList({ changes, today, onUndo, children }: Props): ReactNode {
  const t = useMessages();
  const [count, setCount] = useState(FIRST_ROWS);
  return (
    <Section title={t.editor.changes}>
      {children}
      <RowPanel>
        {changes.slice(0, count).map((change) => {
          const [date, what] = [
            shortDate(change.date, today, t),
            t.editor.changeKinds[change.list],
          ];
          return (
            <Row
              key={`${change.list} ${change.date}`}
              label={date}
              detail={what}
              tone={change.date < today ? "muted" : "ink"}
            >
              <ActionButton
                kind="quiet"
                label={t.editor.undo}
                spoken={t.editor.undoChange(date, what)}
                onPress={() => onUndo(change)}
                style={styles.undo}
              />
            </Row>
          );
        })}
        {changes.length > count && (
          <Row
            label={t.editor.moreChanges(changes.length - count)}
            tone="accent"
            onPress={() => setCount(count + MORE_ROWS)}
          />
        )}
      </RowPanel>
    </Section>
  );
}

const styles = StyleSheet.create({ undo: { marginRight: -SPACE.lg } });

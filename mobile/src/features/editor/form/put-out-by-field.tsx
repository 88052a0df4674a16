import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/ui/action-button";
import { TimeField } from "@/components/ui/fields/time-field";
import { IconOnlyButton } from "@/components/ui/icon-only-button";
import { RowPanel } from "@/components/ui/panel";
import { Row } from "@/components/ui/row";
import { SPACE } from "@/components/ui/theme";
import { useMessages } from "@/lib/messages";
import { useTypes } from "@/lib/store/store";
import { usualPutOutBy } from "@/lib/store/usual-time";

const FIRST_TIME = "08:00";

type Props = { value: string | undefined; onChange: (time: string | undefined) => void };

/** One quiet line until the type has a time. */
export function PutOutByField({ value, onChange }: Props): ReactNode {
  const say = useMessages().today.putOutBy;
  const usual = usualPutOutBy(useTypes() ?? []) ?? FIRST_TIME;
  if (value === undefined) {
    return <ActionButton kind="quiet" icon="add" label={say.add} onPress={() => onChange(usual)} />;
  }
  return (
    <RowPanel>
      <Row label={say.label}>
        <View style={styles.controls}>
          <TimeField label={say.label} value={value} onChange={onChange} />
          <IconOnlyButton icon="close" label={say.remove} onPress={() => onChange(undefined)} />
        </View>
      </Row>
    </RowPanel>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: "row", alignItems: "center", marginRight: -SPACE.md },
});

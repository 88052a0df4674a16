import type { IsoDate } from "@garbage/recurrence";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/ui/action-button";
import { SPACE } from "@/components/ui/theme";

type Props = {
  dates: IsoDate[];
  labelOf: (date: IsoDate) => string;
  /** The whole action, for a screen reader. */
  spokenOf: (label: string) => string;
  onChoose: (date: IsoDate) => void;
  /** A last button in the row. */
  children?: ReactNode;
};

/** Likely dates, one tap each. */
export function DateOffers({ dates, labelOf, spokenOf, onChoose, children }: Props): ReactNode {
  return (
    <View style={styles.offers}>
      {dates.map((date) => (
        <ActionButton
          key={date}
          kind="secondary"
          label={labelOf(date)}
          spoken={spokenOf(labelOf(date))}
          onPress={() => onChoose(date)}
          style={OFFER}
        />
      ))}
      {children}
    </View>
  );
}

export const OFFER = { flexGrow: 1, paddingHorizontal: SPACE.sm } as const;

const styles = StyleSheet.create({
  offers: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
});

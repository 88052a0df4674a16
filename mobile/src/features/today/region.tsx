import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, type Tone } from "@/components/ui/app-text";
import { SPACE } from "@/components/ui/theme";

type Props = { title: string; tone?: Tone; detail?: ReactNode; children: ReactNode };

/** One part of Today, under a heading that a screen reader can jump to. */
export function Region({ title, tone, detail, children }: Props): ReactNode {
  return (
    <View role="region" aria-label={title} style={styles.region}>
      <View style={styles.heading}>
        <AppText role="heading" aria-level={2} size="strong" tone={tone}>
          {title}
        </AppText>
        {detail}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  region: { gap: SPACE.sm },
  heading: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: SPACE.sm },
});

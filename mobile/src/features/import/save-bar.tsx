import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/ui/action-button";
import { FieldNote } from "@/components/ui/fields/field-note";
import { HAIRLINE, SPACE, usePalette } from "@/components/ui/theme";
import { useMessages } from "@/lib/messages";

import { changesOf, excessOf } from "./merge/changes";
import type { Review } from "./use-review";

/** Save, or in its place what stands in the way. */
export function SaveBar({ plan, save, isSaving }: Review): ReactNode {
  const [t, { surface, line }] = [useMessages(), usePalette()];
  const say = t.leaflet.review;
  const { types, breaks } = excessOf(plan);
  const isIdle = changesOf(plan, "", "").length === 0;
  const read = [...plan.types, ...plan.breakItems].filter(({ status }) => status !== "absent");
  const isUpToDate = read.length > 0 && read.every(({ status }) => status === "unchanged");
  return (
    <View style={[styles.bar, { backgroundColor: surface, borderTopColor: line }]}>
      {types > 0 && <FieldNote kind="error">{say.tooManyTypes(types)}</FieldNote>}
      {breaks > 0 && <FieldNote kind="error">{say.tooManyBreaks(breaks)}</FieldNote>}
      {isIdle && <FieldNote kind="hint">{isUpToDate ? say.upToDate : say.nothingChosen}</FieldNote>}
      {types + breaks === 0 && (
        <ActionButton
          kind={isIdle ? "secondary" : "primary"}
          label={isIdle ? t.common.close : t.common.save}
          busy={isSaving}
          onPress={save}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderTopWidth: HAIRLINE,
  },
});

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/ui/action-button";
import { FieldNote } from "@/components/ui/fields/field-note";
import { HAIRLINE, SPACE, usePalette } from "@/components/ui/theme";
import { useMessages } from "@/lib/messages";

import { changesOf, excessOf } from "../merge/changes";
import type { Review } from "./use-review";

type Props = Review & {
  /** Given while nothing of a doubtful reading is ticked. */
  onCopyByHand: (() => void) | undefined;
};

/** Save, or in its place the next step or what stands in the way. */
export function SaveBar({ plan, edit, save, isSaving, onCopyByHand }: Props): ReactNode {
  const t = useMessages();
  const { surface, line } = usePalette();
  const say = t.leaflet.review;
  const { types, breaks } = excessOf(plan);
  const isIdle = changesOf(plan, "", "").length === 0;
  const read = [...plan.types, ...plan.breakItems].filter(({ status }) => status !== "absent");
  const isUpToDate = read.length > 0 && read.every(({ status }) => status === "unchanged");
  const drafts = plan.types.filter(({ isDraft }) => isDraft);
  const [draft] = drafts;
  const style = [styles.bar, { backgroundColor: surface, borderTopColor: line }];
  if (isIdle && onCopyByHand) {
    return (
      <View style={style}>
        {draft ? (
          <ActionButton label={say.checkDraft} onPress={() => edit(draft, "year")} />
        ) : (
          <ActionButton label={t.leaflet.copyByHand} onPress={onCopyByHand} />
        )}
      </View>
    );
  }
  return (
    <View style={style}>
      {draft && <FieldNote kind="hint">{say.draftsLeft(drafts.length)}</FieldNote>}
      {types > 0 && <FieldNote kind="error">{say.tooManyTypes(types)}</FieldNote>}
      {breaks > 0 && <FieldNote kind="error">{say.tooManyBreaks(breaks)}</FieldNote>}
      {isIdle && <FieldNote kind="hint">{isUpToDate ? say.upToDate : say.nothingChosen}</FieldNote>}
      {types + breaks === 0 && (
        <ActionButton
          kind={isIdle ? "secondary" : "primary"}
          label={isIdle ? t.common.close : plan.replacesAll ? say.saveReplacing : t.common.save}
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

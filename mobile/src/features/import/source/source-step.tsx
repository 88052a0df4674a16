import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/ui/action-button";
import { AppText } from "@/components/ui/app-text";
import { TextBox } from "@/components/ui/fields/text-box";
import { Notice } from "@/components/ui/notice";
import { Page } from "@/components/ui/page";
import { SPACE } from "@/components/ui/theme";
import { useMessages } from "@/lib/messages";
import { type Copied, usePaste } from "@/lib/platform/copied";

import { PdfProgress } from "./pdf-progress";
import type { Reading, Refusal } from "./reading";
import { type Way, useSource } from "./use-source";

/** The text box, and what was last pasted into it. */
export type Box = { text: string; isTyped: boolean; pasted?: Copied };

type Props = {
  back: ReactNode;
  box: Box;
  onBox: (changes: Partial<Box>) => void;
  onRead: (reading: Reading) => void;
  onCopyByHand: () => void;
};

/** Pasted text up to this length goes into the box, where it can be corrected. */
const LONGEST_EDITABLE = 20_000;

/** Failures that are not the file's fault. */
const WORTH_ANOTHER_TRY: Refusal["refusal"][] = [
  "pdf_offline",
  "pdf_busy",
  "pdf_too_often",
  "pdf_cancelled",
  "pdf_failed",
];

export const hasTypedText = ({ text, isTyped }: Box): boolean => isTyped && text.trim() !== "";

/** What to read: the pasted HTML, unless the user has edited the text since. */
function contentOf({ text, pasted }: Box): Copied {
  const plain = (value: string): string => value.replace(/\r/g, "").trim();
  return pasted && plain(pasted.text) === plain(text) ? pasted : { text };
}

export function SourceStep({ back, box, onBox, onRead, onCopyByHand }: Props): ReactNode {
  const t = useMessages();
  const say = t.leaflet.source;
  usePaste((pasted) => onBox({ pasted }));
  const { start, way, isBusy, refusal, upload, cancel } = useSource({
    boxed: contentOf(box),
    onPasteButton(pasted) {
      if (!hasTypedText(box) && pasted.text.length <= LONGEST_EDITABLE)
        onBox({ text: pasted.text, isTyped: false, pasted });
    },
    onRead,
  });
  if (upload) {
    return (
      <Page title={say.title} leading={back}>
        <PdfProgress {...upload} onCancel={cancel} />
      </Page>
    );
  }

  const button = (own: Way, label: string, isMain = false): ReactNode => (
    <ActionButton
      kind={isMain ? "primary" : "secondary"}
      label={label}
      busy={isBusy && way === own}
      onPress={() => start(own)}
    />
  );
  const again = { label: t.common.retry, onPress: () => start("sameFile") };
  const byHand = { label: t.leaflet.copyByHand, onPress: onCopyByHand };
  const failure = refusal && (
    <Notice
      kind="error"
      text={{ ...t.leaflet.problems, ...t.leaflet.refusals }[refusal]}
      actions={WORTH_ANOTHER_TRY.includes(refusal) ? [byHand, again] : [byHand]}
    />
  );
  const hasText = box.text.trim() !== "";

  return (
    <Page title={say.title} leading={back}>
      <AppText tone="muted">{say.intro}</AppText>
      <View style={styles.group}>
        {button("file", say.file, !hasText)}
        {button("paste", say.paste)}
        {button("photo", say.photo)}
        {way !== "box" && failure}
      </View>
      <View style={styles.group}>
        <TextBox
          multiline
          numberOfLines={5}
          label={say.text}
          placeholder={say.example}
          value={box.text}
          autoCorrect={false}
          autoCapitalize="none"
          onChangeText={(text) => onBox({ text, isTyped: true })}
        />
        {way === "box" && failure}
        {hasText && button("box", say.read, true)}
      </View>
      <AppText size="small" tone="muted">
        {say.private}
      </AppText>
    </Page>
  );
}

const styles = StyleSheet.create({ group: { gap: SPACE.sm } });

import { type Handled, type IsoDate, LIMITS } from "@garbage/recurrence";
import { router } from "expo-router";
import type { ReactNode, Ref } from "react";
import { StyleSheet, type TextInput, View } from "react-native";

import { ActionButton } from "@/components/ui/action-button";
import { ErrorViews } from "@/components/ui/fields/field-note";
import { SwitchRow } from "@/components/ui/fields/switch-row";
import { TextBox } from "@/components/ui/fields/text-box";
import { Page } from "@/components/ui/page";
import { RowPanel } from "@/components/ui/panel";
import { SPACE } from "@/components/ui/theme";
import { showFailure } from "@/components/use-action";
import { useToday } from "@/lib/dates/clock";
import { useMessages } from "@/lib/messages";
import { useTypes } from "@/lib/store/store";

import { CloseButton } from "../close-button";
import { CommonNames } from "../common-names";
import type { Draft } from "../draft/draft";
import { isTaken, rename } from "../names";
import { SaveButton } from "../save-button";
import type { Editor } from "../use-editor";
import { ColorPicker } from "./color-picker";
import { DaysFields } from "./days-fields";
import { PreviewBar } from "./preview-bar";
import { PutOutByField } from "./put-out-by-field";
import { StrandedQuestion } from "./stranded-question";
import type { FieldScroll } from "./use-field-scroll";

/** Fails to compile when a type gains a field, as a reminder to give it a control in this form. */
type ShownDraft = Handled<
  Draft,
  | "name"
  | "color"
  | "note"
  | "skipHolidays"
  | "rules"
  | "addedDates"
  | "skippedDates"
  | "movedDates"
  | "slips"
  | "knownUntil"
  | "putOutBy"
  | "earlierRules"
  | "answers"
  | "newBreaks"
>;

type Props = {
  editor: Editor;
  scroll: FieldScroll;
  nameRef: Ref<TextInput>;
  onOpenYear: (date?: IsoDate) => void;
};

export function EditorForm({ editor, scroll, nameRef, onOpenYear }: Props): ReactNode {
  const t = useMessages();
  const today = useToday();
  const types = useTypes() ?? [];
  const { scrollRef, contentRef, errorViews, places } = scroll;
  const { subject, schedule, questions, change, errorAt, remove } = editor;
  const draft: ShownDraft = editor.draft;
  const isNew = !subject.typeId && !subject.breaks;
  const taken = subject.others.map(({ name }) => name);

  function textError(path: string, limit: number): string | undefined {
    const code = errorAt(path);
    return code && t.textError(code, limit);
  }

  function duplicate(): void {
    if (types.length >= LIMITS.typesPerHousehold) showFailure(t.failure.byCode.type_limit);
    else router.replace({ pathname: "/schedule/new", params: { like: subject.typeId } });
  }

  return (
    <Page
      title={isNew ? t.editor.newTitle : t.editor.editTitle}
      leading={<CloseButton />}
      trailing={<SaveButton editor={editor} onPress={editor.save} />}
      footer={
        <PreviewBar draft={draft} schedule={schedule} today={today} onOpenYear={onOpenYear} />
      }
      scrollRef={scrollRef}
    >
      <ErrorViews value={errorViews}>
        <View ref={contentRef} collapsable={false} style={styles.form}>
          <View style={styles.name}>
            <TextBox
              ref={nameRef}
              label={t.editor.name}
              placeholder={t.editor.namePlaceholder}
              returnKeyType="done"
              limit={LIMITS.typeName}
              value={draft.name}
              error={textError("name", LIMITS.typeName)}
              help={isTaken(draft.name, taken) ? t.editor.nameTaken : undefined}
              onChangeText={(name) => change({ name })}
            />
            {draft.name === "" && (
              <CommonNames taken={taken} onChoose={(name, color) => rename(editor, name, color)} />
            )}
          </View>
          <ColorPicker
            value={draft.color}
            isInvalid={errorAt("color") !== undefined}
            onChange={(color) => change({ color })}
          />
          <DaysFields
            cards={draft.rules}
            schedule={schedule}
            today={today}
            errorAt={errorAt}
            onChange={(rules) => change({ rules })}
            onOpenYear={onOpenYear}
            places={places}
          />
          {questions.moves.length > 0 && (
            <View ref={places.place("stranded")} collapsable={false}>
              <StrandedQuestion
                {...questions}
                today={today}
                onAnswer={(answers) => change({ answers: { ...draft.answers, ...answers } })}
              />
            </View>
          )}
          {draft.rules.length > 0 && (
            <RowPanel>
              <SwitchRow
                label={t.editor.skipHolidays}
                detail={draft.skipHolidays ? t.editor.hintSkip : undefined}
                value={draft.skipHolidays}
                onChange={(skipHolidays) => change({ skipHolidays })}
              />
            </RowPanel>
          )}
          <TextBox
            multiline
            label={t.editor.note}
            placeholder={t.editor.notePlaceholder}
            limit={LIMITS.note}
            value={draft.note}
            error={textError("note", LIMITS.note)}
            onChangeText={(note) => change({ note })}
          />
          <PutOutByField value={draft.putOutBy} onChange={(putOutBy) => change({ putOutBy })} />
          {subject.remove && (
            <View>
              <ActionButton kind="quiet" label={t.editor.duplicate} onPress={duplicate} />
              <ActionButton kind="danger" label={t.editor.deleteType} onPress={remove} />
            </View>
          )}
        </View>
      </ErrorViews>
    </Page>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACE.lg },
  name: { gap: 2 },
});

import { type Handled, LIMITS } from "@garbage/recurrence";
import { router } from "expo-router";
import { type ReactNode, useRef, useState } from "react";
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
import { breaksOf } from "@/lib/store/selectors";
import { useDevice, useTypes } from "@/lib/store/store";

import { CloseButton } from "./close-button";
import { ColorPicker } from "./color-picker";
import { CommonNames } from "./common-names";
import { DaysFields } from "./days-fields";
import type { Draft } from "./draft";
import { isTaken } from "./names";
import { scheduleOf } from "./preview";
import { PreviewBar } from "./preview-bar";
import { type Subject, useEditor } from "./use-editor";
import { useFieldScroll } from "./use-field-scroll";

/** A type's new field needs a control in this form. */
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
>;

export function EditorForm({ title, subject }: { title: string; subject: Subject }): ReactNode {
  const [t, today, types] = [useMessages(), useToday(), useTypes() ?? []];
  const householdBreaks = useDevice(breaksOf);
  const { scrollRef, contentRef, errorViews, places, scrollToError } = useFieldScroll();
  const nameRef = useRef<TextInput>(null);
  const { change, errorAt, save, isSaving, remove, ...editor } = useEditor(subject, (paths) => {
    scrollToError();
    if (paths.includes("name")) nameRef.current?.focus();
  });
  const draft: ShownDraft = editor.draft;
  const schedule = scheduleOf(draft, subject.breaks ?? householdBreaks);
  const isStored = subject.breaks === undefined;
  // The types as the form found them: a save puts this very one among them while it is still open.
  const [taken] = useState(() =>
    isStored ? types.filter(({ id }) => id !== subject.typeId).map(({ name }) => name) : [],
  );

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
      title={title}
      leading={<CloseButton />}
      trailing={
        <ActionButton
          label={isStored ? t.common.save : t.editor.done}
          busy={isSaving}
          onPress={save}
          style={styles.save}
        />
      }
      footer={<PreviewBar draft={draft} schedule={schedule} today={today} />}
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
              <CommonNames taken={taken} onChoose={(name) => change({ name })} />
            )}
          </View>
          <ColorPicker
            value={draft.color}
            isInvalid={errorAt("color") !== undefined}
            onChange={(color) => change({ color })}
          />
          <DaysFields
            draft={draft}
            schedule={schedule}
            today={today}
            errorAt={errorAt}
            onChange={change}
            places={places}
          />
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
  save: { marginRight: SPACE.md, minHeight: 44 },
});

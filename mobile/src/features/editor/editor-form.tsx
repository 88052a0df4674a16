import { type FieldError, LIMITS } from "@garbage/recurrence";
import { type ReactNode, useRef } from "react";
import { StyleSheet, type TextInput, View } from "react-native";

import { ActionButton } from "@/components/ui/action-button";
import { SwitchRow } from "@/components/ui/fields/switch-row";
import { TextBox } from "@/components/ui/fields/text-box";
import { Page } from "@/components/ui/page";
import { RowPanel } from "@/components/ui/panel";
import { SPACE } from "@/components/ui/theme";
import { useToday } from "@/lib/dates/clock";
import { useMessages } from "@/lib/messages";

import { CloseButton } from "./close-button";
import { ColorPicker } from "./color-picker";
import { blankRule } from "./draft";
import { PreviewBar } from "./preview-bar";
import { RuleCard } from "./rule-card";
import { type Opened, useEditor } from "./use-editor";
import { useFieldScroll } from "./use-field-scroll";

export function EditorForm({ opened }: { opened: Opened }): ReactNode {
  const [t, today] = [useMessages(), useToday()];
  const { scrollRef, formRef, place, scrollTo } = useFieldScroll();
  const nameRef = useRef<TextInput>(null);

  function moveTo({ path }: FieldError): void {
    scrollTo(path.split(".").slice(0, 2).join("."));
    if (path === "name") nameRef.current?.focus();
  }
  const { draft, change, errorAt, save, isSaving, remove } = useEditor(opened, moveTo);
  const { rules } = draft;

  function textError(path: string, limit: number): string | undefined {
    const code = errorAt(path);
    return code && t.textError(code, limit);
  }

  function addRule(): void {
    change({ rules: [...rules, blankRule(rules)] });
    scrollTo(`rules.${rules.length}`);
  }

  return (
    <Page
      title={opened.typeId ? t.editor.editTitle : t.editor.newTitle}
      leading={<CloseButton />}
      trailing={
        <ActionButton label={t.common.save} busy={isSaving} onPress={save} style={styles.save} />
      }
      footer={<PreviewBar rules={rules} skipHolidays={draft.skipHolidays} today={today} />}
      scrollRef={scrollRef}
    >
      <View ref={formRef} collapsable={false} style={styles.form}>
        <View ref={place("name")} collapsable={false}>
          <TextBox
            ref={nameRef}
            label={t.editor.name}
            placeholder={t.editor.namePlaceholder}
            returnKeyType="done"
            limit={LIMITS.typeName}
            value={draft.name}
            error={textError("name", LIMITS.typeName)}
            onChangeText={(name) => change({ name })}
          />
        </View>
        <ColorPicker value={draft.color} onChange={(color) => change({ color })} />
        {rules.map((rule, index) => (
          <View key={rule.key} ref={place(`rules.${index}`)} collapsable={false}>
            <RuleCard
              rule={rule}
              position={index + 1}
              today={today}
              lacksDays={["weekdays", "monthDays", "nthPairs"].some((field) =>
                errorAt(`rules.${index}.${field}`),
              )}
              anchorError={errorAt(`rules.${index}.anchorDate`)}
              onChange={(next) =>
                change({ rules: rules.map((other) => (other === rule ? next : other)) })
              }
              onRemove={
                rules.length > 1
                  ? () => change({ rules: rules.filter((other) => other !== rule) })
                  : undefined
              }
            />
          </View>
        ))}
        {rules.length < LIMITS.rulesPerType && (
          <ActionButton
            kind="quiet"
            icon="add"
            label={t.editor.addRule}
            onPress={addRule}
            style={styles.addRule}
          />
        )}
        <RowPanel>
          <SwitchRow
            label={t.editor.skipHolidays}
            detail={draft.skipHolidays ? t.editor.hintSkip : undefined}
            value={draft.skipHolidays}
            onChange={(skipHolidays) => change({ skipHolidays })}
          />
        </RowPanel>
        <View ref={place("note")} collapsable={false}>
          <TextBox
            multiline
            label={t.editor.note}
            placeholder={t.editor.notePlaceholder}
            limit={LIMITS.note}
            value={draft.note}
            error={textError("note", LIMITS.note)}
            onChangeText={(note) => change({ note })}
          />
        </View>
        {opened.base && <ActionButton kind="danger" label={t.editor.deleteType} onPress={remove} />}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACE.lg },
  save: { marginRight: SPACE.md, minHeight: 44 },
  addRule: { marginVertical: -SPACE.md },
});

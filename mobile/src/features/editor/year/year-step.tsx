import { LIMITS, type MonthIndex } from "@garbage/recurrence";
import type { ReactNode, Ref } from "react";
import type { TextInput } from "react-native";

import { IconOnlyButton } from "@/components/ui/icon-only-button";
import { hideToast } from "@/components/ui/overlays/toast";
import type { YearInput } from "@/components/year/use-copying";
import { spanFrom } from "@/components/year/year-span";
import { YearView } from "@/components/year/year-view";
import { useMessages } from "@/lib/messages";

import { CloseButton } from "../close-button";
import { type Draft, withSchedule } from "../draft/draft";
import { rename } from "../names";
import { SaveButton } from "../save-button";
import type { Editor } from "../use-editor";
import { YearHeader } from "./year-header";

type Props = {
  editor: Editor;
  above: ReactNode;
  nameRef: Ref<TextInput>;
  first: MonthIndex;
  onStart: (first: MonthIndex) => void;
  isOverForm: boolean;
  onForm: () => void;
};

/** The year view on the editor's draft. */
export function YearStep({
  editor,
  above,
  nameRef,
  first,
  onStart,
  isOverForm,
  onForm,
}: Props): ReactNode {
  const t = useMessages();
  const { subject, round, draft, schedule, change, errorAt } = editor;
  const nameError = errorAt("name");
  const lacksDays = schedule.rules.length === 0 && errorAt("rules") !== undefined;
  const draftWith = (input: YearInput): Draft => ({
    ...withSchedule(draft, input.schedule),
    newBreaks: input.newBreaks,
  });
  const renderHeader = (save: () => void): ReactNode => (
    <>
      <YearHeader
        key={round}
        draft={draft}
        taken={subject.others.map(({ name }) => name)}
        nameError={nameError && t.textError(nameError, LIMITS.typeName)}
        nameRef={nameRef}
        onName={(name, color?: string) => {
          // The toast that says the last type was saved lies over the days to tap next.
          hideToast();
          rename(editor, name, color);
        }}
        leading={
          isOverForm ? (
            <IconOnlyButton icon="previous" label={t.common.back} onPress={onForm} />
          ) : (
            <CloseButton />
          )
        }
        trailing={
          <>
            {!isOverForm && <IconOnlyButton icon="more" label={t.year.toForm} onPress={onForm} />}
            <SaveButton editor={editor} onPress={save} />
          </>
        }
      />
      {above}
    </>
  );
  return (
    <YearView
      renderHeader={renderHeader}
      typeKey={round}
      color={draft.color}
      input={{ schedule, newBreaks: draft.newBreaks }}
      onChange={(input) => change(draftWith(input))}
      others={subject.others}
      offersBreak={subject.savesBreaks}
      first={first}
      onStart={onStart}
      error={lacksDays ? t.editor.datesRequired : undefined}
      onSave={editor.save}
      onNext={subject.next && ((input) => editor.saveAndGoOn(draftWith(input), spanFrom(first)))}
    />
  );
}

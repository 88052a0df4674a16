// An open editor: the form, or the year view on the same draft.
import { type IsoDate, type MonthIndex, monthIndexOf } from "@garbage/recurrence";
import { type ReactNode, useRef, useState } from "react";
import type { TextInput } from "react-native";

import { useLeaveGuard } from "@/components/use-leave-guard";
import { fiscalYearOf, yearStartingAt } from "@/components/year/year-span";
import { useToday } from "@/lib/dates/clock";
import type { YearOpening } from "@/lib/store/unsaved-type";

import { closeEditor } from "./close-button";
import { isBlank } from "./draft/rule-draft";
import { EditorForm } from "./form/editor-form";
import { useFieldScroll } from "./form/use-field-scroll";
import { type Subject, useEditor } from "./use-editor";
import { YearStep } from "./year/year-step";

type Props = { subject: Subject; opening: YearOpening | undefined };

/**
 * "yearOverForm" is the year view opened from the form. Only there does Back return to the form.
 */
type Step = "form" | "yearOverForm" | "year";

export function OpenEditor({ subject, opening }: Props): ReactNode {
  const today = useToday();
  const [step, setStep] = useState<Step>(opening ? "year" : "form");
  const [first, setFirst] = useState<MonthIndex>(() =>
    opening?.from ? yearStartingAt(opening.from, today) : fiscalYearOf(today),
  );
  const scroll = useFieldScroll();
  const nameRef = useRef<TextInput>(null);

  const editor = useEditor(subject, {
    onInvalid(paths, draft) {
      // The year view can show a bad name and "no days". Any other error needs the form.
      const isEmpty = draft.rules.every(isBlank) && !draft.addedDates?.length;
      const isInYear = (path: string): boolean =>
        path === "name" || (isEmpty && path.startsWith("rules"));
      if (!paths.every(isInYear)) setStep("form");
      scroll.scrollToError();
      if (paths.includes("name")) nameRef.current?.focus();
    },
    onUnanswered() {
      setStep("form");
      scroll.places.scrollNear("stranded");
    },
    onNext: () => setStep("year"),
  });
  const toForm = (): void => setStep("form");
  useLeaveGuard(
    { ...editor.progress, stepBack: step === "yearOverForm" ? toForm : undefined },
    editor.subject.leave,
    closeEditor,
  );

  function openYear(date?: IsoDate): void {
    if (!editor.requireAnswers()) return;
    if (date) setFirst(first + 12 * Math.floor((monthIndexOf(date) - first) / 12));
    setStep("yearOverForm");
  }

  if (step === "form") {
    return <EditorForm editor={editor} scroll={scroll} nameRef={nameRef} onOpenYear={openYear} />;
  }
  return (
    <YearStep
      editor={editor}
      above={opening?.above}
      nameRef={nameRef}
      first={first}
      onStart={setFirst}
      isOverForm={step === "yearOverForm"}
      onForm={toForm}
    />
  );
}

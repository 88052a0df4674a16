import type { IsoDate, Move } from "@garbage/recurrence";
import type { ReactNode } from "react";

import { Notice } from "@/components/ui/notice";
import { useMessages } from "@/lib/messages";
import { shortDate } from "@/lib/messages/wording";

import type { Answers } from "../draft/stranded";

type Props = {
  moves: Move[];
  today: IsoDate;
  /** The user has tried to go on without an answer. */
  isUrgent: boolean;
  onAnswer: (answers: Answers) => void;
};

export function StrandedQuestion({ moves, today, isUrgent, onAnswer }: Props): ReactNode {
  const t = useMessages();
  const answer = (choice: Answers[IsoDate]) => (): void =>
    onAnswer(Object.fromEntries(moves.map(({ from }) => [from, choice])));
  return (
    <Notice
      kind={isUrgent ? "error" : "caution"}
      text={t.editor.stranded(moves.length)}
      details={moves.map(({ from, to }) =>
        t.editor.strandedMove(shortDate(from, today, t), shortDate(to, today, t)),
      )}
      actions={[
        { label: t.editor.dropMoved, onPress: answer("drop") },
        { label: t.editor.keepMoved, onPress: answer("keep") },
      ]}
    />
  );
}

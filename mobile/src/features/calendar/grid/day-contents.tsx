// What stands under a day's number: its types as marks, or by name.
import { type ReactNode, memo } from "react";

import { TypeMark } from "@/components/type-mark";
import type { GarbageType } from "@/lib/store/garbage-type";

import type { CalendarView } from "../view-choice";
import { DayName } from "./day-name";
import { type GridLayout, markSize } from "./grid-layout";
import { UnknownMark } from "./unknown-mark";

type Props = {
  due: readonly GarbageType[];
  isUnknown: boolean;
  highlightId: string | undefined;
  view: CalendarView;
  layout: GridLayout;
};

/** Memoised: a month can hold hundreds, and most are unchanged from one month to the next. */
const Mark = memo(TypeMark);
const Name = memo(DayName);

/** Compares `due` item by item, since a cell often has the same weekly types in the next month. */
const isSame = (a: Props, b: Props): boolean =>
  a.isUnknown === b.isUnknown &&
  a.highlightId === b.highlightId &&
  a.view === b.view &&
  a.layout === b.layout &&
  a.due.length === b.due.length &&
  a.due.every((type, index) => type === b.due[index]);

export const DayContents = memo(function DayContents(props: Props): ReactNode {
  const { due, isUnknown, highlightId, view, layout } = props;
  const isFaded = (id: string): boolean => highlightId !== undefined && id !== highlightId;
  const count = due.length + (isUnknown ? 1 : 0);
  if (count === 0) return null;

  if (view === "names") {
    return (
      <>
        {due.map(({ id, name, color }) => (
          <Name key={id} name={name} color={color} fontSize={layout.nameFont} faded={isFaded(id)} />
        ))}
        {isUnknown && <UnknownMark size={markSize(1, layout.dayWidth)} />}
      </>
    );
  }
  const size = markSize(count, layout.dayWidth);
  return (
    <>
      {due.map(({ id, mark }) => (
        <Mark key={id} mark={mark} size={size} faded={isFaded(id)} />
      ))}
      {isUnknown && <UnknownMark size={size} />}
    </>
  );
}, isSame);

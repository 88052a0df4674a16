import type { ReactNode } from "react";

import { ActionButton } from "@/components/ui/action-button";
import { SwitchRow } from "@/components/ui/fields/switch-row";
import { Notice } from "@/components/ui/notice";
import { Page } from "@/components/ui/page";
import { RowPanel, Section } from "@/components/ui/panel";
import { useToday } from "@/lib/dates/clock";
import { useMessages } from "@/lib/messages";

import { LongList } from "../long-list";
import type { TypeItem } from "../merge/plan";
import { isAside } from "../source/reading";
import { AbsentList } from "./absent-list";
import { BreakList } from "./break-list";
import { FoldedLines, ProblemList } from "./problem-list";
import { ReviewHead } from "./review-head";
import { SaveBar } from "./save-bar";
import { SpanNote } from "./span-note";
import { TypeRow } from "./type-row";
import { type ReviewProps, useReview } from "./use-review";
import { dateList } from "./wording";

/** If little was understood, up to this many problem lines are shown. More are all folded away. */
const MOST_DOUBTFUL_LINES = 3;
const FIRST_DOUBTFUL_TYPES = 12;

type Props = ReviewProps & { back: ReactNode; onCopyByHand: () => void };

export function ReviewStep({ back, onCopyByHand, ...props }: Props): ReactNode {
  const t = useMessages();
  const say = t.leaflet.review;
  const today = useToday();
  const { reading, district, choices } = props;
  const { isLittleUnderstood } = district;
  const review = useReview(props);
  const { plan, tick, edit } = review;

  const ownCount = plan.absent.length + plan.types.filter(({ own }) => own).length;
  const showsStatus = ownCount > 0 && !plan.replacesAll;
  const isUntouchedDoubt = isLittleUnderstood && !plan.types.some(({ isChosen }) => isChosen);

  // `ReviewHead` reports a calendar that was not read, so it gets no line here.
  const lines = district.problems
    .map((problem, at) => ({ ...problem, key: `problem ${at}` }))
    .filter(({ key }) => !choices.entered.has(key) && !choices.absorbed.has(key))
    .filter(({ code }) => code !== "calendar_not_read");
  const open = lines.filter((line) => !isAside(line));
  const toCheck = isLittleUnderstood && open.length > MOST_DOUBTFUL_LINES ? [] : open;
  const lineProps = { form: reading.form, onFinish: review.finish };

  // A leaflet that is over, or yet to start, says so before its types.
  const { span } = district;
  const isCurrent = span && span.from <= today && today <= span.to;
  const spanNote = <SpanNote district={district} start={choices.start} {...review} />;

  const typeRow = (item: TypeItem): ReactNode => (
    <TypeRow
      key={item.key}
      item={item}
      breaks={plan.breaks.breaks}
      showsStatus={showsStatus}
      onToggle={() => (item.isDraft ? edit(item, "year") : tick(item.key, !item.isChosen))}
      onOpen={() => edit(item, item.isDraft || reading.pages ? "year" : "form")}
      onOpenYear={() => edit(item, "year")}
    />
  );

  return (
    <Page
      title={isLittleUnderstood && plan.types.length === 0 ? t.leaflet.source.title : say.title}
      leading={back}
      footer={<SaveBar {...review} onCopyByHand={isUntouchedDoubt ? onCopyByHand : undefined} />}
    >
      <ReviewHead reading={reading} district={district} hasTypes={plan.types.length > 0} />
      {plan.types.length > 0 && (
        <>
          {!isCurrent && spanNote}
          {toCheck.length > 0 && !isLittleUnderstood && (
            <Notice text={say.mayLack(toCheck.length)} />
          )}
          <Section title={say.types}>
            {isUntouchedDoubt ? (
              <LongList items={plan.types} first={FIRST_DOUBTFUL_TYPES} row={typeRow} />
            ) : (
              <RowPanel>{plan.types.map(typeRow)}</RowPanel>
            )}
            {(isLittleUnderstood || reading.pages) && (
              <ActionButton kind="quiet" icon="add" label={say.addType} onPress={review.addType} />
            )}
          </Section>
        </>
      )}
      <ProblemList problems={toCheck} {...lineProps} />
      {isCurrent && !isUntouchedDoubt && spanNote}
      <BreakList plan={plan} tick={tick} showsStatus={showsStatus} />
      {plan.overruled.length > 0 && (
        <Notice text={say.overruled(dateList(plan.overruled, today, t))} />
      )}
      {!isUntouchedDoubt && ownCount > 0 && (
        <RowPanel>
          <SwitchRow
            label={say.replaceAll}
            detail={plan.replacesAll ? say.replacesAll(ownCount) : say.replaceAllHelp}
            value={plan.replacesAll}
            onChange={(replacesAll) => review.rebase({ replacesAll })}
          />
        </RowPanel>
      )}
      {!isUntouchedDoubt && !plan.replacesAll && <AbsentList plan={plan} tick={tick} />}
      <FoldedLines problems={lines.filter((line) => !toCheck.includes(line))} {...lineProps} />
    </Page>
  );
}

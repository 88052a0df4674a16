import { isYearly } from "@garbage/recurrence";
import type { ReactNode } from "react";

import { AppText } from "@/components/ui/app-text";
import { FieldNote } from "@/components/ui/fields/field-note";
import { Notice } from "@/components/ui/notice";
import { Page } from "@/components/ui/page";
import { RowPanel, Section } from "@/components/ui/panel";
import { useToday } from "@/lib/dates/clock";
import { useMessages } from "@/lib/messages";
import { breakText } from "@/lib/messages/wording";
import { type Mark, withMarks } from "@/lib/store/marks";
import { useTypes } from "@/lib/store/store";

import { AbsentList } from "./absent-list";
import type { Plan, TypeItem } from "./merge/plan";
import { ProblemList, UnusedLines } from "./problem-list";
import { isAside } from "./read-source";
import { ReviewRow } from "./review-row";
import { SaveBar } from "./save-bar";
import { TypeRow } from "./type-row";
import { type ReviewProps, useReview } from "./use-review";
import { dateList, spanText } from "./wording";

/** By key: each type's mark as the calendar will draw it, where the household's types come first. */
function marksOf({ types, absent }: Plan, order: string[]): Map<string, Mark> {
  const rank = ({ own }: Pick<TypeItem, "own">): number =>
    own ? order.indexOf(own.id) : order.length;
  const all = [
    ...absent.map(({ key, own }) => ({ key, own, ...own.fields })),
    ...types.map(({ key, own, fields }) => ({ key, own, ...fields })),
  ].sort((a, b) => rank(a) - rank(b));
  return new Map(withMarks(all).map(({ key, mark }) => [key, mark]));
}

export function ReviewStep({ back, ...props }: ReviewProps & { back: ReactNode }): ReactNode {
  const [t, today, ownTypes] = [useMessages(), useToday(), useTypes()];
  const say = t.leaflet.review;
  const { district, choices } = props;
  const review = useReview(props);
  const { plan, toggle, edit, finish } = review;

  const marks = marksOf(
    plan,
    (ownTypes ?? []).map(({ id }) => id),
  );
  const showsStatus = plan.absent.length > 0 || plan.types.some(({ own }) => own);
  const breaks = plan.breakItems.filter(({ status }) => status !== "absent");
  const problems = district.problems
    .map((problem, at) => ({ ...problem, key: `problem ${at}` }))
    .filter(({ key }) => !choices.entered.has(key));
  const { span } = district;
  const reach = span && spanText(span, plan, today, t);

  return (
    <Page title={say.title} leading={back} footer={<SaveBar {...review} />}>
      {district.name !== "" && <AppText size="strong">{district.name}</AppText>}
      {reach &&
        (span.to < today ? <Notice text={reach} /> : <FieldNote kind="hint">{reach}</FieldNote>)}
      <ProblemList problems={problems.filter((problem) => !isAside(problem))} onFinish={finish} />
      {plan.types.length > 0 && (
        <Section title={say.types}>
          <RowPanel>
            {plan.types.map((item) => (
              <TypeRow
                key={item.key}
                item={item}
                mark={marks.get(item.key)}
                breaks={plan.breaks.breaks}
                showsStatus={showsStatus}
                onToggle={() => toggle(item.key)}
                onOpen={() => edit(item)}
              />
            ))}
          </RowPanel>
        </Section>
      )}
      {breaks.length > 0 && (
        <Section title={say.breaks}>
          <RowPanel>
            {breaks.map(({ key, period, status, isChosen }) => (
              <ReviewRow
                key={key}
                name={breakText(period, t)}
                status={status === "unchanged" ? status : showsStatus ? "new" : undefined}
                choice={
                  status === "new" ? { isOn: isChosen, toggle: () => toggle(key) } : undefined
                }
              >
                {isYearly(period.from) && <AppText size="small">{say.yearly}</AppText>}
              </ReviewRow>
            ))}
          </RowPanel>
        </Section>
      )}
      {plan.overruled.length > 0 && (
        <Notice text={say.overruled(dateList(plan.overruled, today, t))} />
      )}
      <AbsentList plan={plan} toggle={toggle} />
      <UnusedLines problems={problems.filter(isAside)} onFinish={finish} />
    </Page>
  );
}

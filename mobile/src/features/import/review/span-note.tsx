import type { District } from "@garbage/leaflet";
import type { IsoDate } from "@garbage/recurrence";
import type { ReactNode } from "react";

import { FieldNote } from "@/components/ui/fields/field-note";
import { Notice } from "@/components/ui/notice";
import { useToday } from "@/lib/dates/clock";
import { useMessages } from "@/lib/messages";

import { isDated } from "../merge/reach";
import { StartField } from "./start-field";
import type { Review } from "./use-review";
import { spanText } from "./wording";

type Props = Pick<Review, "plan" | "rebase"> & { district: District; start: IsoDate | undefined };

/** Which days the leaflet covers, and a way to have it start on another. */
export function SpanNote({ district, start, plan, rebase }: Props): ReactNode {
  const t = useMessages();
  const today = useToday();
  const { span } = district;
  if (!span) return null;
  const text = spanText(span, plan, today, t);
  if (span.to < today) return <Notice text={text} />;
  return (
    <>
      <FieldNote kind="hint">{text}</FieldNote>
      {isDated(district) && (
        <StartField
          start={start ?? span.from}
          latest={span.to}
          onChange={(chosen) => rebase({ start: chosen })}
        />
      )}
    </>
  );
}

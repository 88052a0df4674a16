import type { ReactNode } from "react";

import { Notice } from "@/components/ui/notice";
import { useMessages } from "@/lib/messages";
import type { Messages } from "@/lib/messages/en";

function roughly(milliseconds: number, { today: { clock } }: Messages): string {
  const minutes = Math.round(milliseconds / 60_000);
  const hours = Math.round(minutes / 60);
  if (minutes < 60) return clock.minutes(minutes);
  return hours < 24 ? clock.hours(hours) : clock.days(Math.round(hours / 24));
}

/** `error` is how far the device's clock is behind, in milliseconds. */
export function ClockNotice({ error }: { error: number }): ReactNode {
  const t = useMessages();
  return (
    error !== 0 && (
      <Notice kind="error" text={t.today.clock.wrong(roughly(Math.abs(error), t), error > 0)} />
    )
  );
}

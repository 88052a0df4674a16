import { useCalendars } from "expo-localization";
import type { ReactNode } from "react";

import { useMessages } from "@/lib/messages";
import { timeZoneOf } from "@/lib/store/selectors";
import { useDevice } from "@/lib/store/store";

import { FieldNote } from "./ui/fields/field-note";

/** Names the household's zone on a device that is in another. */
export function ZoneNote(): ReactNode {
  const t = useMessages();
  const timeZone = useDevice(timeZoneOf);
  const [calendar] = useCalendars();
  return (
    calendar.timeZone !== timeZone && <FieldNote kind="hint">{t.date.zone(timeZone)}</FieldNote>
  );
}

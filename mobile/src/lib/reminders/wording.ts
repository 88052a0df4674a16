import type { Reminder } from "@garbage/recurrence";

import type { Messages } from "../messages/en";
import type { ReceivedReminder } from "./push-gateway.types";

export function wordReminder({ body }: Reminder, t: Messages): ReceivedReminder {
  return { title: t.reminder.title, body: body || t.today.nothingToday };
}

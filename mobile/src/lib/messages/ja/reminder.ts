import type { Messages } from "../en";

export const reminder: Messages["reminder"] = {
  title: "今日のごみ",
  lastCall: { title: "通知を続けるには", body: "ごみの日を開くと、この先の通知が予約されます。" },
};

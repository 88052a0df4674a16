import type { Messages } from "../en";

export const reminder: Messages["reminder"] = {
  title: { daily: "今日のごみ", evening: "明日のごみ" },
  withYearEndCheck: (title) => `${title}（年末年始の休みを確認）`,
  unreadable: (names) => `${names}の収集日を知るには、アプリを更新してください。`,
  lastCall: { title: "通知を続けるには", body: "ごみの日を開くと、この先の通知が予約されます。" },
};

import type { Messages } from "../en";

export const reminder: Messages["reminder"] = {
  title: { daily: "今日のごみ", evening: "明日のごみ" },
  withYearEndCheck: (title) => `${title}（年末年始の休みを確認）`,
  unreadable: (names) => `${names}の収集日を知るには、アプリを更新してください。`,
  tooLate: (time, putOutBy) =>
    `ごみは${putOutBy}までに出すため、${time}の通知では間に合いません。もっと早い時刻を選んでください。`,
  offer: {
    title: "通知を受け取りますか？",
    daily: (time) => `収集日の${time}にお知らせします。`,
    evening: (time) => `収集日の前日、${time}にお知らせします。`,
    accept: "通知する",
    decline: "いいえ",
    isOn: "通知をオンにしました。時刻は「設定」で変更できます。",
    blocked: "このアプリは通知を許可されていません。",
    allow: "通知を許可する",
    notInBrowser: "このブラウザでは今は通知できません。カレンダーアプリなら届きます。",
    useCalendar: "カレンダーで通知",
  },
  lastCall: { title: "通知を続けるには", body: "ごみの日を開くと、この先の通知が予約されます。" },
};

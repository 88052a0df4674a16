import type { Messages } from "../en";

export const today: Messages["today"] = {
  nothingToday: "今日出せるごみはありません",
  nothingTomorrow: "明日出せるごみはありません",
  unknown: "自治体の案内で確認",
  nextCollection: (when) => `次の収集：${when}`,
  added: "臨時収集",
  notes: "メモ",
  putOutBy: {
    label: "出す期限",
    add: "何時までに出すかを追加",
    remove: "時刻を削除",
    passed: (time) => `${time}を過ぎました`,
  },
  comingUp: "この先の予定",
  furtherAhead: "さらに先",
  inDays: (days) => `${days}日後`,
  addFirst: "ごみの種類を登録しましょう",
  addFirstHelp: "自治体の収集案内をご用意ください。",
  yearEnd: {
    title: "年末年始の収集は休みですか？",
    body: (days) => `毎年${days}は収集なし`,
    help: "日付は自治体の案内でご確認ください。",
    change: "変更",
    goesOn: "年末年始も収集あり",
    later: "あとで",
    saved: "保存しました。「収集日」の「収集の休み」で変更できます。",
    answered: "ほかの端末で回答済みです。「収集日」の「収集の休み」をご覧ください。",
  },
  leaflet: {
    title: "新しい収集案内の時期です",
    enter: "新しい日程を入力",
    byType: "種類ごとに",
    pick: "収集日を選ぶ",
    ended: "収集終了",
    endedTitle: (name) => `「${name}」の収集は終了しましたか？`,
    endedBody: (day) => `世帯の全員の画面で、${day}以降は収集なしになります。`,
    compare: (day) =>
      `登録した案内は${day}までです。その先は同じルールで表示するので、新しい案内と見比べてください。`,
    dismiss: "閉じる",
  },
  clock: {
    days: (amount) => `${amount}日`,
    hours: (amount) => `${amount}時間`,
    minutes: (amount) => `${amount}分`,
    wrong: (by, isBehind) =>
      `この端末の時計が約${by}${isBehind ? "遅れて" : "進んで"}います。日付と通知がずれるため、端末の設定で直してください。`,
  },
};

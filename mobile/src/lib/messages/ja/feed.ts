import type { Messages } from "../en";

export const feed: Messages["feed"] = {
  title: "カレンダー連携",
  intro: "カレンダーアプリやHome Assistantに収集日を表示します。",
  alarms: "カレンダーアプリの通知",
  alarm: { morning: "当日の朝", evening: "前日の夜" },
  alarmTime: { morning: "朝の時刻", evening: "夜の時刻" },
  alarmsHelp:
    "登録する前に選んでください。あとで変えるには、カレンダーアプリから削除して登録し直します。",
  link: "リンク",
  linkHelp: "リンクで登録すると、その後の変更も反映されます。",
  create: "リンクを作成",
  howTo:
    "このURLをカレンダーアプリに入力しても登録できます。URLを知っている人は誰でも、ごみの種類とメモを見られます。",
  subscribe: "カレンダーに登録",
  subscribeHelp:
    "iPhoneでは、登録したカレンダーの通知をオンにしてください。Androidでは、ICSx⁵などの対応アプリが必要です。",
  noCalendarApp: "登録できるアプリがありません。対応アプリを入れるか、リンクを共有してください。",
  share: "リンクを共有",
  copied: "リンクをコピーしました",
  replace: "リンクを作り直す",
  replaceTitle: "リンクを作り直しますか？",
  replaceBody: "新しいリンクを登録するまで、カレンダーは更新されなくなります。",
  replaceAction: "作り直す",
  end: "リンクを無効にする",
  endTitle: "リンクを無効にしますか？",
  endBody: "登録したカレンダーは更新されなくなります。カレンダーアプリからも削除してください。",
  endAction: "無効にする",
  unknown: "リンクを確認できませんでした。接続してからお試しください。",
  file: "ファイル",
  fileHelp:
    "カレンダーアプリからサーバーに接続できないときに使います。13か月先までの収集日が入り、その後の変更は反映されません。",
  save: "ファイルに保存",
};

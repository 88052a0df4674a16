import type { Messages } from "../en";

export const settings: Messages["settings"] = {
  reminder: "通知",
  dailyReminder: "毎日の通知",
  time: "通知する時刻",
  eveningReminder: "前日の夜に通知",
  eveningTime: "前日の通知時刻",
  lateDailyTime: (time) =>
    `${time}では、収集が終わったその日のごみをお知らせします。翌日のごみを知るには「前日の夜に通知」をオンにしてください。`,
  remindWhenEmpty: "収集がない日も通知",
  blocked: "このアプリの通知がオフになっているため、お知らせできません。",
  openSettings: "端末の設定を開く",
  browserSettings: "ブラウザのサイト設定で通知を許可してから、戻ってください。",
  obstacles: {
    plainHttp:
      "ブラウザの通知はHTTPSでのみ使えます。サーバーの管理者に、https:// で始まるアドレスを確認してください。",
    notOnHomeScreen:
      "iPhoneやiPadでは、ブラウザのタブから通知できません。「共有」から「ホーム画面に追加」を選び、ホーム画面から開いて、アカウントキーでサインインしてください。",
    noNotifications:
      "このブラウザは通知に対応していません。別のブラウザか、スマートフォンのアプリをお使いください。",
  },
  onlyWhileOpen: "ブラウザの通知は、開いている間だけです。",
  openNowAndThen:
    "週に1回ほどアプリを開いてください。iOSがアプリを終了すると、次に開くまで家族の変更が通知に反映されません。",
  useCalendar: "カレンダーアプリで通知する",
  useCalendarHelp: "閉じていても届きます。",
  exactAlarms: "アラームとリマインダー",
  exactAlarmsHelp: "許可しないと、通知が最大1時間遅れることがあります。",
  exactAlarmsTitle: "通知を時刻どおりに受け取る",
  exactAlarmsBody:
    "このアプリに「アラームとリマインダー」を許可しないと、通知が最大1時間遅れることがあります。",
  notNow: "あとで",
  nextReminder: (when) => `次の通知：${when}`,
  noNextReminder: "60日以内に収集はありません",
  lastSync: (when) => `最終同期：${when}`,
  sharing: "共有",
  account: "アカウント",
  changeName: "自分の名前を変更",
  copyKey: "キーをコピー",
  keyCopied: "キーをコピーしました。人に見られない場所に貼り付けてください。",
  keyOffer:
    "アカウントキーを控えておきましょう。控えがないまま端末をなくすと、メンバーを招待したり外したりできなくなります。",
  showKey: "アカウントキーを表示",
  hideKey: "アカウントキーを隠す",
  keyHelp:
    "別の端末でのサインインに使います。アカウントに入る唯一の方法なので、人に見られない場所に控えてください。",
  keyMissing: "この端末にはキーが残っていません。",
  signOut: "サインアウト",
  signOutTitle: "同期せずにサインアウトしますか？",
  signOutUnreviewedTitle: "確認せずにサインアウトしますか？",
  reviewLost: (count) => `確認していない変更${count}件が消え、元に戻せなくなります。`,
  lossConcerns: (subjects) => `対象：${subjects}`,
  deleteAccount: "アカウントを削除",
  deleteTitle: "アカウントを削除しますか？",
  deleteBody:
    "アカウント、設定、世帯への参加が削除されます。ごみの種類は世帯に残ります。元に戻せません。",
  deleteAlone: "アカウントと設定が削除されます。元に戻せません。",
  deleteWithHousehold: (household) =>
    `アカウントと一緒に、「${household}」とすべてのごみの種類も削除されます。元に戻せません。`,
  ownerTitle: "世帯にはオーナーが必要です",
};

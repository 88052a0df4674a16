import type { Messages } from "../en";

export const signIn: Messages["signIn"] = {
  intro:
    "地域の収集日を一度登録するだけ。カレンダーで確認し、朝に通知を受け取り、家族と共有できます。",
  button: "サインイン",
  noPassword: "メールもパスワードも不要です。アカウントキーをこの端末に保存します。",
  failed: "サインインできませんでした。もう一度お試しください",
  opensAccount: (name) =>
    name
      ? `${name}さんのアカウントでサインインします。`
      : "この端末で前回使ったアカウントでサインインします。",
  newAccount: "新しいアカウントを作る",
  replacesKey: (name) =>
    `別のアカウントにすると、この端末にある${name ? `${name}さん` : "前回"}のアカウントのキーが置き換わります。先にコピーしてください。`,
  endedBy: {
    server:
      "サインアウトされました。サーバーがバックアップから復元された可能性があります。もう一度サインインしてください。未送信の変更はこの端末に残っています。",
    deletion: "アカウントは削除されました。この端末のデータも消去しました。",
  },
  accountGone:
    "この端末のキーのアカウントがサーバーにありません。削除されたか、サーバーが古いバックアップから復元されています。名前を入力すると、新しく作れます。",
  yourName: "あなたの名前",
  yourNameHelp: "世帯のメンバーに表示されます。",
  continue: "続ける",
  haveKey: "アカウントキーを持っている",
  key: "アカウントキー",
  keyHelp: "サインイン済みの端末の「設定」で確認できます。",
  keyMalformed: "アカウントキーは、数字と A〜F の32文字です",
  keyUnknown: "このキーのアカウントはありません。入力内容を確認してください",
  replaceKeyTitle: "この端末のキーを置き換えますか？",
  replaceKeyBody:
    "この端末には別のアカウントのキーがあります。控えがないと、そのアカウントは開けなくなります。",
  replaceKey: "置き換える",
};

export const server: Messages["server"] = {
  choose: "家族のサーバーを選ぶ",
  current: (name) => `サーバー：${name}`,
  backTo: (name) => `${name} に戻す`,
  address: "サーバーのアドレス",
  addressHelp: "サーバーの管理者に聞くか、招待メッセージを貼り付けてください。",
  problems: {
    malformed: "garbage.example.com のようなアドレスを入力してください",
    insecure:
      "HTTP ではアカウントキーを守れません。https:// のアドレスを使うか、管理者に HTTPS の設定を頼んでください。",
    unreachable:
      "サーバーが応答しません。アドレスと接続、サーバーが有効な HTTPS 証明書で動いているかを確認してください。",
    notOurs: "このアドレスは、ごみの日アプリのサーバーではありません。管理者に確認してください。",
    tooOld: "サーバーのバージョンが古すぎます。管理者に更新を頼んでください。",
  },
};

import type { Messages } from "../en";

export const signIn: Messages["signIn"] = {
  intro:
    "地域の収集日を一度登録するだけ。カレンダーで確認し、朝に通知を受け取り、家族と共有できます。",
  button: "サインイン",
  noPassword: "メールもパスワードも不要です。アカウントキーをこの端末に保存します。",
  failed: "サインインできませんでした。もう一度お試しください",
  noServer: "サーバーのアドレスが未設定です。EXPO_PUBLIC_SERVER_URL を設定してビルドしてください。",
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

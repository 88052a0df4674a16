import type { Messages } from "../en";

export const setup: Messages["setup"] = {
  title: "世帯の設定",
  createTitle: "新しく作る",
  name: "世帯の名前",
  create: "世帯を作成",
  joinTitle: "家族の世帯に参加する",
  code: "招待コード",
  codeHelp: "世帯のオーナーから受け取った8文字です。",
  join: "世帯に参加",
};

export const household: Messages["household"] = {
  title: "世帯",
  members: "メンバー",
  roles: { owner: "オーナー", member: "メンバー" },
  you: (name) => `${name}（あなた）`,
  rename: "名前を変更",
  renamed: "名前を変更しました",
  invite: "招待コードを作成",
  inviteHelp: (until) => `${until}まで、1回だけ使えます`,
  share: "コードを共有",
  copied: "コピーしました",
  inviteText: (household, code) =>
    `ごみの日アプリで「${household}」に参加してください。招待コード：${code}`,
  remove: "外す",
  removeTitle: (name) => `${name}さんを世帯から外しますか？`,
  removeBody: "すぐにアクセスできなくなります。未使用の招待コードも無効になります。",
  makeOwner: "オーナーにする",
  makeOwnerTitle: (name) => `${name}さんをオーナーにしますか？`,
  makeOwnerBody: "あなたはメンバーになります。元に戻せるのは新しいオーナーだけです。",
  leave: "世帯から抜ける",
  leaveTitle: "この世帯から抜けますか？",
  leaveBody: "戻るには新しい招待コードが必要です。",
  delete: "世帯を削除",
  deleteTitle: "この世帯を削除しますか？",
  deleteBody: "すべてのごみの種類、招待、スピーカー連携が全員分削除されます。元に戻せません。",
};

import type { Messages } from "../en";

export const setup: Messages["setup"] = {
  title: "世帯の設定",
  createTitle: "新しく作る",
  name: "世帯の名前",
  create: "世帯を作成",
  joinTitle: "家族の世帯に参加する",
  invitedTitle: (server) => `${server} での招待`,
  code: "招待コード",
  codeHelp: "世帯のオーナーから受け取った8文字です。メッセージ全体を貼り付けても使えます。",
  join: "世帯に参加",
};

export const join: Messages["join"] = {
  title: "招待",
  signInFirst: (code, server) =>
    `サインインすると、招待コード ${code} で参加できます（${server}）。`,
  dismiss: "この招待を使わない",
  openInApp: "アプリをお持ちの方は、アプリで開く",
  switchTitle: (server) => `招待先：${server}`,
  switchHelp:
    "送り主を知っている場合だけ使ってください。アカウントはサーバーごとに別で、ほかのサーバーのデータは送られません。",
  leavingServer: (server) =>
    `${server} の通知は止まります。アカウントと未送信の変更はこの端末に残り、戻せばまた使えます。`,
  switch: "このサーバーを使う",
  otherServer: (server) => `${server} への招待です。リンクを開くか、コードだけを入力してください。`,
  broken: "招待リンクが正しくありません",
  brokenHelp: "もう一度送ってもらうか、サインインして8文字のコードを入力してください。",
  alreadyIn: (household) => `すでに「${household}」に参加しています`,
  alreadyInHelp:
    "別の世帯に参加するには、「設定」でこの世帯から抜けてから、リンクをもう一度開いてください。",
};

export const household: Messages["household"] = {
  title: "世帯",
  members: "メンバー",
  roles: { owner: "オーナー", member: "メンバー" },
  you: (name) => `${name}（あなた）`,
  numbered: (name, number) => `${name}（${number}）`,
  roleSince: (role, when) => `${role}・${when}に参加`,
  rename: "名前を変更",
  renamed: "名前を変更しました",
  invite: "招待コードを作成",
  inviteHelp: (until) => `${until}まで、1回のみ有効`,
  share: "コードを共有",
  copied: "コピーしました",
  inviteText: (household, code, link) =>
    `ごみの日アプリで「${household}」に参加してください。招待コード：${code}\nこのリンクからも参加できます：\n${link}`,
  invitesUnknown: "有効な招待コードを確認できませんでした。",
  withdraw: "取り消す",
  withdrawTitle: (code) => `${code} を取り消しますか？`,
  withdrawBody: "このコードやリンクでは参加できなくなります。",
  remove: "外す",
  removeTitle: (name) => `${name}さんを世帯から外しますか？`,
  removeBody: "すぐにアクセスできなくなります。未使用の招待コードも無効になります。",
  alreadyGone: (name) => `${name}さんは、すでに世帯にいません。`,
  makeOwner: "オーナーにする",
  makeOwnerTitle: (name) => `${name}さんをオーナーにしますか？`,
  makeOwnerBody:
    "あなたはメンバーになります。スピーカー連携と有効な招待コードは引き継がれます。元に戻せるのは新しいオーナーだけです。",
  nowOwner: (household) =>
    `「${household}」のオーナーになりました。メンバーの管理は「設定」でできます。`,
  leave: "世帯から抜ける",
  leaveTitle: "この世帯から抜けますか？",
  leaveBody: "戻るには新しい招待コードが必要です。",
  delete: "世帯を削除",
  deleteTitle: "この世帯を削除しますか？",
  deleteBody: "すべてのごみの種類、招待、スピーカー連携が全員分削除されます。元に戻せません。",
};

import type { Messages } from "../en";

export const sync: Messages["sync"] = {
  offline: "オフラインです。保存済みの内容を表示中",
  offlineWithEdits: (count) => `オフラインです。${count}件の変更はあとで同期`,
  queued: "この端末に保存しました。オンラインになると同期します。",
  stale: "同期できません。収集日が古い可能性があります",
  toReview: (count) => `確認が必要な変更が${count}件あります`,
  undo: {
    action: "元に戻す",
    dismiss: "このお知らせを消す",
    partTitle: "残りを元に戻しますか？",
    part: (names) => `${names}はその後変更されたため、今のまま残します。`,
    partDone: (names) => `${names}を除いて、元に戻しました。`,
    nothing: (names) => `${names}はその後変更されたため、元に戻しませんでした。`,
  },
  updateApp: "アプリを更新してください",
  unreadable: (names) => `次の収集日を表示するには、アプリを更新してください：${names}`,
  notLoaded: "収集日を読み込めませんでした",
  notLoadedHelp: "一度インターネットに接続してください。その後はオフラインでも使えます。",
  removed: (household) => `「${household}」のメンバーではなくなりました。`,
  removedFromLast: "以前の世帯のメンバーではなくなりました。",
  departed: {
    left: (household) => `「${household}」から抜けました。`,
    deletedByUser: (household) => `「${household}」を削除しました。`,
    removed: (household) => `オーナーの操作により、「${household}」のメンバーではなくなりました。`,
    deletedByOwner: (household) => `オーナーが「${household}」を削除しました。`,
    unknown: (household) =>
      `「${household}」のメンバーではなくなりました。理由はサーバーに記録されていません。古いバックアップから復元された可能性があります。`,
  },
  removedEdits: (count) => `${count}件の変更は送信できませんでした。`,
  unsent: (count) => `この端末にある未送信の変更${count}件が失われます。`,
};

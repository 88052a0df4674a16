import type { Messages } from "../en";

export const sync: Messages["sync"] = {
  offline: "オフラインです。保存済みの内容を表示しています。",
  offlineWithEdits: (count) => `オフラインです。${count}件の変更はあとで同期します。`,
  queued: "この端末に保存しました。オンラインになると同期します。",
  lost: (name) => `「${name}」への変更は、より新しい変更で置き換えられました。`,
  refused: (name) => `「${name}」への変更は保存されませんでした。`,
  editDraft: "編集",
  notLoaded: "収集日を読み込めませんでした",
  notLoadedHelp: "一度インターネットに接続してください。その後はオフラインでも使えます。",
  removed: (household) =>
    `「${household}」のメンバーではなくなりました。メンバーから削除されたか、世帯が削除されました。`,
  removedEdits: (count) => `${count}件の変更は送信できませんでした。`,
  unsent: (count) => `この端末にある未送信の変更${count}件が失われます。`,
};

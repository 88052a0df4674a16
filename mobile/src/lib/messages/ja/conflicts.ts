import type { Messages } from "../en";

export const conflicts: Messages["conflicts"] = {
  subjects: { type: (name) => `「${name}」`, breaks: "収集の休み", reminder: "通知の設定" },
  refused: (what) => `${what}への変更は保存されませんでした。`,
  editDraft: "編集",
  lost: {
    create: (what) => `${what}はあとから削除されたため、変更は残っていません。入力した内容：`,
    update: (what) => `${what}への変更は、より新しい変更で置き換えられました。入力した内容：`,
    delete: (what) => `${what}はあとから変更されたため、削除されませんでした。`,
  },
  stranded: (what) => `${what}の収集日が変わったため、次の内容は反映できません：`,
  applyAgain: "もう一度反映",
  replaced: {
    create: (what) => `ほかのメンバーか端末が変更した${what}を削除しました。削除前の内容：`,
    update: (what) => `ほかのメンバーか端末による${what}への変更を上書きしました。上書き前の内容：`,
    delete: (what) =>
      `${what}はほかのメンバーか端末が削除していましたが、今回の変更で復活しました。`,
  },
  putBack: "元に戻す",
  deleteAgain: "もう一度削除",
  keepMine: "このままにする",
  doubled: (what) =>
    `${what}の同じ収集日を、ほかのメンバーか端末が別の日に振り替えていたため、両方の日が保存されました。あなたの振替先：`,
  confirm: {
    create: { title: "それでも削除しますか？", action: "削除" },
    update: { title: "新しい変更を上書きしますか？", action: "上書き" },
    delete: { title: "復活させますか？", action: "復活させる" },
  },
  changedMeanwhile: (what) => `ほかのメンバーか端末が${what}を変更しました。現在の内容：`,
  deletedMeanwhile: (what) => `ほかのメンバーか端末が${what}を削除しました。`,
  labels: {
    note: "メモ",
    rules: "収集日",
    added: "臨時収集",
    skipped: "収集なし",
    moved: "振替",
    slipped: "周期の移動",
    knownUntil: "登録済みの期限",
    usual: "通常どおり",
    breaks: "休みの期間",
    deletedBreaks: "削除した休み",
    collectsAtNewYear: "年末年始も収集あり",
  },
  on: "オン",
  off: "オフ",
  none: "なし",
  andMore: (count) => `ほか${count}日`,
};

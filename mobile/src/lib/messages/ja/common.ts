import { LIMITS } from "@garbage/recurrence";

import type { Messages } from "../en";

export const common: Messages["common"] = {
  cancel: "キャンセル",
  close: "閉じる",
  back: "戻る",
  save: "保存",
  delete: "削除",
  discard: "破棄",
  ok: "OK",
  retry: "再試行",
  loading: "読み込み中",
  copyByHand: "このブラウザではコピーできませんでした。画面の文字を選択してコピーしてください。",
  listSeparator: "、",
  labelled: (label, value) => `${label}：${value}`,
};

export const cancelled: Messages["cancelled"] = {
  holiday: "祝日のため収集なし",
  break: "休みの期間のため収集なし",
  skipped: "この日は収集なし",
};

export const checkYearEnd = "年末年始の休みを確認";

export const tabs: Messages["tabs"] = {
  today: "今日",
  calendar: "カレンダー",
  schedules: "収集日",
  settings: "設定",
};

export const textError: Messages["textError"] = (code, maxLength) =>
  ({
    required: "名前を入力してください",
    too_long: `${maxLength}文字以内にしてください`,
    line_break: "改行せずに入力してください",
  })[code as string] ?? "表示できない文字を取り除いてください";

export const failure: Messages["failure"] = {
  general: "うまくいきませんでした。接続を確認して、もう一度お試しください。",
  storage: "端末の空き容量がないため、保存できませんでした。容量を空けて、もう一度お試しください。",
  refused: "サーバーが受け付けませんでした。もう一度お試しください。",
  byCode: {
    unauthenticated: "サインアウトされました。もう一度サインインしてください。",
    account_deleted: "このアカウントは削除されました。",
    not_member: "この世帯のメンバーではなくなりました。",
    not_owner: "この操作ができるのはオーナーだけです。",
    already_in_household: "すでに世帯に参加しています。",
    household_limit:
      "このサーバーでは、これ以上世帯を作成できません。家族から招待コードをもらってください。",
    owner_cannot_leave: "先にほかのメンバーをオーナーにするか、世帯を削除してください。",
    not_confirmed:
      "削除していません。あなたが世帯のオーナーになったため、世帯も一緒に削除されることになります。",
    invite_used: "このコードは、すでに参加に使われています。",
    code_not_valid: "コードが無効です",
    type_limit: `登録できるごみは${LIMITS.typesPerHousehold}種類までです。追加するには、どれかを削除してください。`,
    update_required: "変更するには、アプリを更新してください。",
    rate_limited: "試行回数が多すぎます。数分待ってからお試しください。",
  },
};

export const recovery: Messages["recovery"] = {
  title: "問題が発生しました",
  help: "収集日と未送信の変更は、この端末に保存されています。",
  stillFailing: "直らないとき",
  reloadTitle: "サーバーから読み込み直しますか？",
  reloadHelp:
    "この端末の収集日を消して、取得し直します。接続が必要です。サインイン状態とアカウントキーはそのままです。未送信の変更と確認が必要な変更は、破棄を選ばない限り残ります。",
  reload: "読み込み直す",
  reloadAndDiscard: "未送信の変更を破棄して読み込み直す",
  notFound: "このページはありません",
  toToday: "今日の画面へ",
};

import { LIMITS } from "@garbage/recurrence";

import type { Messages } from "../en";

export const breaks: Messages["breaks"] = {
  title: "収集の休み",
  help: "年末年始など、収集がない期間です。すべてのごみに適用されます。",
  none: "未登録",
  andMore: (first, more) => `${first} ほか${more}件`,
  add: "休みを追加",
  newTitle: "休みを追加",
  editTitle: "休みを編集",
  repeat: "繰り返し",
  yearly: "毎年",
  once: "1回だけ",
  over: "終了",
  from: "開始日",
  to: "終了日",
  inBreak: "休みの期間",
  length: (days) => `${days}日間`,
  goesOnHelp: "年末年始の休みがない地域向け",
  goesOnDespiteBreak: "登録済みの休みが優先されます",
  required: "カレンダーで日付を選んでください",
  endBeforeStart: "終了日が開始日より前です",
  wholeYear: "毎年の休みは1年未満にしてください",
  outOfRange: "2000年から2099年の日付を選んでください",
  limit: `登録できる休みは${LIMITS.breaksPerHousehold}件までです。追加するには、どれかを削除してください。`,
  delete: "この休みを削除",
  deleteTitle: (days) => `${days}の休みを削除しますか？`,
  deleteBody: "世帯の全員の画面で、この期間が通常の収集に戻ります。",
};

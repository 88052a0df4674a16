import type { Messages } from "../en";

export const schedules: Messages["schedules"] = {
  add: "ごみの種類を追加",
  next: (date, near) => `次回：${near ? `${near} ` : ""}${date}`,
  ends: (date) => `最終回：${date}`,
  ended: (date) => `${date}で終了`,
  noDates: "収集される日がありません",
  mayBeHoliday: (year) => `${year}年の祝日を取得できないため、休みの可能性があります`,
  saved: (name) => `「${name}」を保存しました`,
  skipsHolidays: "祝日は休み",
  limitTitle: "これ以上追加できません",
  deleteNamed: (name) => `${name}を削除`,
  deleteTitle: (name) => `「${name}」を削除しますか？`,
  deleted: (name) => `「${name}」を削除しました`,
  pastPickups: (count) => `終わった収集（${count}件）`,
  deleteBody: "世帯の全員の画面から削除されます。",
};

import type { Messages } from "../en";

export const calendar: Messages["calendar"] = {
  previous: "前の月",
  next: "次の月",
  toToday: "今日",
  legend: "ごみの種類",
  holiday: "祝日",
  nothing: "収集はありません",
  highlighted: "強調表示中",
  noHolidays: (shown) => `${shown}年の祝日を取得できないため、祝日なしとして表示しています。`,
};

import type { Messages } from "../en";

export const today: Messages["today"] = {
  nothingToday: "今日出せるごみはありません",
  nothingTomorrow: "明日出せるごみはありません",
  addFirst: "ごみの種類を登録しましょう",
  addFirstHelp: "地域の収集カレンダーをご用意ください。",
};

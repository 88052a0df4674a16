import type { Messages } from "../en";

export const languageChoice: Messages["languageChoice"] = {
  title: "言語 / Language",
  device: "端末の設定に合わせる",
  en: "English",
  ja: "日本語",
};

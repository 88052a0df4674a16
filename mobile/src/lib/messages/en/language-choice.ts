// The title is in both languages, so that someone who cannot read the current one finds the way out.
export const languageChoice = {
  title: "Language / 言語",
  device: "Same as the device",
  en: "English",
  ja: "日本語",
};

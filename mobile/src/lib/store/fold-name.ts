const KATAKANA_TO_HIRAGANA = "ア".charCodeAt(0) - "あ".charCodeAt(0);

/** Normalises a name for comparison, ignoring width, case, katakana or hiragana, and spaces. */
export function foldName(name: string): string {
  // On iOS, NFKC widens ｺﾞ but leaves its voicing mark apart.
  const composed = name.normalize("NFKC").normalize("NFC");
  return composed
    .toLowerCase()
    .replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA))
    .replace(/[·•]/g, "・")
    .replace(/[\s\p{Default_Ignorable_Code_Point}]/gu, "");
}

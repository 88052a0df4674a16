import { expect, onTestFinished, test, vi } from "vitest";

import { foldName } from "./fold-name";

test("half-width kana fold where NFKC leaves their voicing marks apart, as on iOS", () => {
  const { normalize } = String.prototype;
  const asOnIos = vi.spyOn(String.prototype, "normalize").mockImplementation(function (form) {
    const parts = form === "NFKC" ? [...this] : [this];
    return parts.map((part) => normalize.call(part, form)).join("");
  });
  onTestFinished(() => asOnIos.mockRestore());
  expect(["ｺﾞﾐ", "ﾍﾟｯﾄﾎﾞﾄﾙ", "緑ｶﾞ丘"].map(foldName)).toEqual(["ごみ", "ぺっとぼとる", "緑が丘"]);
});

import { Fragment } from "react";
import type { TextProps } from "react-native";

import { wordsOf } from "./word-breaks";

/** Adds no character, so the text is found and copied as it was typed. */
export function wholeWords(text: string): Pick<TextProps, "children"> {
  return {
    children: (
      <span style={{ wordBreak: "keep-all", overflowWrap: "anywhere" }}>
        {wordsOf(text).map((word, at) => (
          <Fragment key={at}>
            {at > 0 && <wbr />}
            {word}
          </Fragment>
        ))}
      </span>
    ),
  };
}

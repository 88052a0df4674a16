import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

type Fit<T> = {
  choice: T;
  /** A key for the measured view. Remounting it fires `onLayout` even if its height is the same. */
  key: string;
  onLayout: (event: LayoutChangeEvent) => void;
};

/**
 * The first of the choices that the platform lays out within `room`, or else the last. It starts
 * over when `content` changes, and not when the user opens something inside the view.
 */
export function useFit<T>(choices: T[], room: number, content: string): Fit<T> {
  const subject = `${room} ${content}`;
  const start = { subject, index: 0, isSettled: false };
  const [search, setSearch] = useState(start);
  const { index, isSettled } = search.subject === subject ? search : start;

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // In a browser, a tab in the background has no height.
    if (isSettled || layout.height === 0) return;
    const fits = layout.height <= room || index === choices.length - 1;
    setSearch({ subject, index: fits ? index : index + 1, isSettled: fits });
  }

  return { choice: choices[index] as T, key: `${index} ${subject}`, onLayout };
}

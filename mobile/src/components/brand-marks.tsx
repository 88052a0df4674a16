import type { Kind } from "@garbage/recurrence";
import type { ReactNode } from "react";
import { View } from "react-native";

import { usualColorOf } from "@/lib/store/type-colors";

import { TypeMark } from "./type-mark";
import { SPACE } from "./ui/theme";

const SHOWN: Kind[] = ["burnable", "nonBurnable", "recyclables", "plastic", "pet"];

/** The app's only illustration: a row of garbage type dots. */
export function BrandMarks(): ReactNode {
  return (
    <View aria-hidden style={{ flexDirection: "row", gap: SPACE.sm, marginBottom: SPACE.sm }}>
      {SHOWN.map((kind) => (
        <TypeMark key={kind} mark={{ kind, color: usualColorOf(kind) }} size={32} />
      ))}
    </View>
  );
}

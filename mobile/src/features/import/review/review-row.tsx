import { selectionAsync } from "expo-haptics";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { TypeMark } from "@/components/type-mark";
import { TypeName } from "@/components/type-name";
import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { SPACE, TARGET, usePalette } from "@/components/ui/theme";
import { useMessages } from "@/lib/messages";
import type { Messages } from "@/lib/messages/en";
import type { Mark } from "@/lib/store/marks";

type Props = {
  name: string;
  mark?: Mark;
  /** Left out in a household's first import, where everything is new. */
  status?: keyof Messages["leaflet"]["review"]["status"];
  /** Absent where there is nothing to leave out. */
  choice?: { isOn: boolean; toggle: () => void };
  onOpen?: () => void;
  /** A button at the row's end. */
  trailing?: ReactNode;
  children?: ReactNode;
};

function Checkbox({
  name,
  isOn,
  toggle,
}: { name: string } & NonNullable<Props["choice"]>): ReactNode {
  const t = useMessages();
  const { accent, outline } = usePalette();
  const look = isOn ? { backgroundColor: accent, borderColor: accent } : { borderColor: outline };
  return (
    <AppPressable
      role="checkbox"
      aria-label={t.leaflet.review.include(name)}
      aria-checked={isOn}
      onPress={() => {
        void selectionAsync();
        toggle();
      }}
      style={styles.target}
    >
      <View style={[styles.box, look]}>
        {isOn && <Icon name="check" size={18} tone="onAccent" />}
      </View>
    </AppPressable>
  );
}

/** One of the leaflet's types or breaks. */
export function ReviewRow({
  name,
  mark,
  status,
  choice,
  onOpen,
  trailing,
  children,
}: Props): ReactNode {
  const t = useMessages();
  const { accentWash, cautionWash, well } = usePalette();
  const isLeftOut = choice?.isOn === false;
  const washes = {
    new: accentWash,
    extended: accentWash,
    changed: cautionWash,
    draft: cautionWash,
    unchanged: well,
  };
  const text = (
    <View style={styles.text}>
      <View style={styles.heading}>
        <View style={styles.title}>
          {mark && <TypeMark mark={mark} faded={isLeftOut} />}
          <TypeName name={name} size="strong" tone={isLeftOut ? "muted" : "ink"} />
        </View>
        {status && (!isLeftOut || status === "draft") && (
          <View style={[styles.badge, { backgroundColor: washes[status] }]}>
            <AppText size="tiny">{t.leaflet.review.status[status]}</AppText>
          </View>
        )}
      </View>
      {children}
    </View>
  );
  return (
    <View style={styles.row}>
      {choice ? (
        <Checkbox name={name} {...choice} />
      ) : (
        <View style={styles.target}>
          <Icon name={status === "unchanged" ? "check" : "error"} size={20} tone="muted" />
        </View>
      )}
      {onOpen ? (
        <AppPressable onPress={onOpen} style={styles.body}>
          {text}
        </AppPressable>
      ) : (
        <View style={styles.body}>{text}</View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  target: { width: TARGET, minHeight: TARGET, alignItems: "center", paddingTop: SPACE.md },
  box: {
    width: 22,
    height: 22,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
    borderRadius: 6,
  },
  body: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: SPACE.md,
    paddingRight: SPACE.sm,
  },
  text: { flex: 1, gap: 2 },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACE.sm,
    rowGap: SPACE.xs,
  },
  title: { flexShrink: 1, flexDirection: "row", alignItems: "flex-start", gap: SPACE.sm },
  badge: { paddingHorizontal: SPACE.sm, paddingVertical: 2, borderRadius: SPACE.sm },
});

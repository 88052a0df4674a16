import { type ReactNode, createContext, use, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../app-text";
import { Icon } from "../icon";
import { SPACE } from "../theme";
import { useAnnouncement } from "../use-announcement";

type Props = { kind: "error" | "hint"; children: string };

/** A form that provides this set collects its error views, so that it can scroll to the first. */
export const ErrorViews = createContext<Set<View> | undefined>(undefined);

/** One line under a field: an error, or a hint. */
export function FieldNote({ kind, children }: Props): ReactNode {
  const isError = kind === "error";
  const tone = isError ? "error" : "muted";
  useAnnouncement(isError ? children : undefined);
  const errorViews = use(ErrorViews);
  const ref = useRef<View>(null);
  useEffect(() => {
    const view = ref.current;
    if (!isError || !view) return;
    errorViews?.add(view);
    return () => void errorViews?.delete(view);
  }, [isError, errorViews]);
  return (
    <View ref={ref} collapsable={false} role={isError ? "alert" : undefined} style={styles.note}>
      <View style={styles.icon}>
        <Icon name={kind} size={16} tone={tone} />
      </View>
      <AppText size="small" tone={tone} style={styles.text}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: "row", gap: SPACE.xs + 2 },
  icon: { paddingTop: 2 },
  text: { flex: 1 },
});

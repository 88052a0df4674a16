import type { Problem, TypeDraft } from "@garbage/leaflet";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/ui/action-button";
import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { Section } from "@/components/ui/panel";
import { SPACE, TARGET, usePalette } from "@/components/ui/theme";
import { useMessages } from "@/lib/messages";

import { LongList } from "./long-list";
import { isAside } from "./read-source";

type KeyedProblem = Problem & { key: string };

type Props = { problems: KeyedProblem[]; onFinish: (key: string, draft: TypeDraft) => void };

function ProblemRow({
  problem,
  onFinish,
}: Omit<Props, "problems"> & { problem: KeyedProblem }): ReactNode {
  const [t, { cautionWash }] = [useMessages(), usePalette()];
  const { key, line, text, code, draft } = problem;
  const say = t.leaflet.review;
  return (
    <View style={[styles.problem, !isAside(problem) && { backgroundColor: cautionWash }]}>
      <AppText size="tiny" tone="muted">
        {say.line(line)}
      </AppText>
      <AppText size="label">{text}</AppText>
      <AppText size="small">{t.leaflet.problems[code]}</AppText>
      {draft && (
        <ActionButton
          kind="quiet"
          label={say.finish}
          spoken={say.finishLine(line)}
          onPress={() => onFinish(key, draft)}
          style={styles.finish}
        />
      )}
    </View>
  );
}

function ProblemRows({ problems, onFinish, first }: Props & { first: number }): ReactNode {
  return (
    <LongList
      items={problems}
      first={first}
      row={(problem) => <ProblemRow key={problem.key} problem={problem} onFinish={onFinish} />}
    />
  );
}

/** Lines that may hold days which the schedule now lacks. */
export function ProblemList(props: Props): ReactNode {
  const t = useMessages();
  if (props.problems.length === 0) return null;
  return (
    <Section title={t.leaflet.review.toCheck(props.problems.length)}>
      <ProblemRows {...props} first={3} />
    </Section>
  );
}

/** Advice, addresses and announcements: accounted for, and folded away. */
export function UnusedLines(props: Props): ReactNode {
  const t = useMessages();
  const [isOpen, setOpen] = useState(false);
  if (props.problems.length === 0) return null;
  return (
    <View>
      <AppPressable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} style={styles.fold}>
        <AppText size="label" tone="muted">
          {t.leaflet.review.unused(props.problems.length)}
        </AppText>
        <Icon name={isOpen ? "collapse" : "expand"} size={20} tone="muted" />
      </AppPressable>
      {isOpen && <ProblemRows {...props} first={20} />}
    </View>
  );
}

const styles = StyleSheet.create({
  problem: { gap: 2, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  finish: {
    alignSelf: "flex-start",
    marginLeft: -SPACE.lg,
    marginTop: -SPACE.xs,
    marginBottom: -SPACE.md,
  },
  fold: { minHeight: TARGET, flexDirection: "row", alignItems: "center", gap: SPACE.xs },
});

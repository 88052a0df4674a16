import type { Problem } from "@garbage/leaflet";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/ui/action-button";
import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { Section } from "@/components/ui/panel";
import { SPACE, TARGET, usePalette } from "@/components/ui/theme";
import { useMessages } from "@/lib/messages";

import { LongList } from "../long-list";
import { type Reading, isAside } from "../source/reading";
import type { DraftLine } from "./draft-opening";

type KeyedProblem = Problem & { key: string };

type Props = {
  problems: KeyedProblem[];
  form: Reading["form"];
  onFinish: (line: DraftLine) => void;
};

function ProblemRow({
  problem,
  form,
  onFinish,
}: Omit<Props, "problems"> & { problem: KeyedProblem }): ReactNode {
  const t = useMessages();
  const { cautionWash } = usePalette();
  const { key, line, text, code, draft } = problem;
  const say = t.leaflet.review;
  return (
    <View style={[styles.problem, !isAside(problem) && { backgroundColor: cautionWash }]}>
      {form !== "webPage" && (
        <AppText size="tiny" tone="muted">
          {form === "pdf" ? say.page(line) : say.line(line)}
        </AppText>
      )}
      {text !== "" && <AppText size="label">{text}</AppText>}
      <AppText size="small">{t.leaflet.problems[code]}</AppText>
      {draft && (
        <ActionButton
          kind="quiet"
          label={say.finish}
          spoken={form === "text" ? say.finishLine(line) : say.finishText(text)}
          onPress={() => onFinish({ key, code, draft })}
          style={styles.finish}
        />
      )}
    </View>
  );
}

function ProblemRows({ problems, first, ...rest }: Props & { first: number }): ReactNode {
  return (
    <LongList
      items={problems}
      first={first}
      row={(problem) => <ProblemRow key={problem.key} problem={problem} {...rest} />}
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

/** The lines that were not used, such as advice and addresses. They are folded away. */
export function FoldedLines(props: Props): ReactNode {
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

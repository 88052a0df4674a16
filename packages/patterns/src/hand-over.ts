import { type IsoDate, type Rule, plusDays } from "@garbage/recurrence";

/** Ends each old rule on the day before `from`, and follows it with a new rule that takes over. */
export function handOver(oldRules: Rule[], newRules: Rule[], from: IsoDate): Rule[] {
  const until = plusDays(from, -1);
  const paired = oldRules.flatMap((old, at): Rule[] => {
    const next = newRules[at];
    return next
      ? [
          { ...old, until },
          { ...next, from, takesOver: true },
        ]
      : [{ ...old, until }];
  });
  return [...paired, ...newRules.slice(oldRules.length).map((rule) => ({ ...rule, from }))];
}

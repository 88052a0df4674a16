import { type IsoDate, type Rule, plusDays } from "@garbage/recurrence";

/** "New days from" a date: each old rule ends on its eve, and is followed by a new one that takes over. */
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

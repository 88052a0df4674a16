/** The "Put out by" time that most of the types have, and of two as common the earlier. */
export function usualPutOutBy(types: readonly { putOutBy?: string }[]): string | undefined {
  const times = types.flatMap(({ putOutBy }) => putOutBy ?? []);
  const countOf = (time: string): number => times.filter((other) => other === time).length;
  const most = Math.max(...times.map(countOf));
  return times.sort().find((time) => countOf(time) === most);
}

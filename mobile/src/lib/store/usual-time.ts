/** The commonest "Put out by" time among the types. In a tie, the earlier one. */
export function usualPutOutBy(types: readonly { putOutBy?: string }[]): string | undefined {
  const times = types.flatMap(({ putOutBy }) => putOutBy ?? []);
  const countOf = (time: string): number => times.filter((other) => other === time).length;
  const most = Math.max(...times.map(countOf));
  return times.sort().find((time) => countOf(time) === most);
}

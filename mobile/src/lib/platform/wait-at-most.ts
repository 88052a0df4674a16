/** What `work` resolves to, or undefined once it has taken too long. The work itself goes on. */
export function waitAtMost<T>(milliseconds: number, work: Promise<T>): Promise<T | undefined> {
  return Promise.race([
    work,
    new Promise<undefined>((resolve) => setTimeout(resolve, milliseconds)),
  ]);
}

/**
 * Gives a function that adds `fields` to an object. Their values come from `work`, which runs when
 * the first of them is read. A town has up to thousands of districts, and a household needs one.
 */
export function deferring<Rest extends object>(
  fields: Record<keyof Rest, true>,
): <Known extends object>(known: Known, work: () => Rest) => Known & Rest {
  const state = Symbol("deferred");
  type Holder = { [state]: { work: () => Rest; done?: Rest } };
  // Objects that share their getters are many times cheaper to make.
  const getters: PropertyDescriptorMap = {};
  for (const field of Object.keys(fields) as (keyof Rest)[]) {
    getters[field] = {
      enumerable: true,
      get(this: Holder) {
        return (this[state].done ??= this[state].work())[field];
      },
    };
  }
  return (known, work) => {
    Object.defineProperty(known, state, { value: { work } });
    return Object.defineProperties(known, getters) as typeof known & Rest;
  };
}

/** `work` runs once for each text. A table's cells, and a calendar's titles, repeat. */
export function remembering<T>(work: (text: string) => T): (text: string) => T {
  const results = new Map<string, T>();
  return (text) => {
    if (!results.has(text)) results.set(text, work(text));
    return results.get(text) as T;
  };
}

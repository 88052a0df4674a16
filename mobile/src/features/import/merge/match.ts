import { foldName } from "@/lib/store/fold-name";

type Named = { name: string };

/**
 * For each incoming type, the household's type of that name, which no other gets. Where a name is
 * repeated, those that `agree` pair up first, and the rest in their order.
 */
export function matchByName<Own extends Named, New extends Named>(
  own: readonly Own[],
  incoming: readonly New[],
  agree: (own: Own, incoming: New) => boolean,
): (Own | undefined)[] {
  const free = own.map((type) => ({ type, name: foldName(type.name) }));
  function take(wanted: New, fits: (type: Own) => boolean): Own | undefined {
    const name = foldName(wanted.name);
    const at = free.findIndex((other) => other.name === name && fits(other.type));
    return at < 0 ? undefined : free.splice(at, 1)[0]?.type;
  }
  const agreeing = incoming.map((wanted) => take(wanted, (type) => agree(type, wanted)));
  return incoming.map((wanted, at) => agreeing[at] ?? take(wanted, () => true));
}

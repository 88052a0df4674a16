import type { Household } from "../storage/records";

type Member = Household["members"][number];

const spelling = ({ displayName }: Member): string =>
  displayName.normalize("NFKC").replace(/\s/g, "").toLowerCase();

/** Where several members have one name, this one's place among them by the time of joining. */
export function namesakeNumber(members: Member[], member: Member): number | undefined {
  const order = ({ joinedAt, userId }: Member): string => joinedAt + userId;
  const namesakes = members.filter((other) => spelling(other) === spelling(member));
  return namesakes.length > 1
    ? namesakes.filter((other) => order(other) <= order(member)).length
    : undefined;
}

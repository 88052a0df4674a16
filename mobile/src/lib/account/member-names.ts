import type { Household } from "../storage/records";
import { foldName } from "../store/fold-name";

type Member = Household["members"][number];

/** Where several members have one name, this one's place among them by the time of joining. */
export function namesakeNumber(members: Member[], member: Member): number | undefined {
  const order = ({ joinedAt, userId }: Member): string => joinedAt + userId;
  const name = foldName(member.displayName);
  const namesakes = members.filter((other) => foldName(other.displayName) === name);
  return namesakes.length > 1
    ? namesakes.filter((other) => order(other) <= order(member)).length
    : undefined;
}

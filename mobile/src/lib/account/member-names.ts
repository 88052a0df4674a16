import type { Household } from "../storage/records";
import { foldName } from "../store/fold-name";

type Member = Household["members"][number];

/** Numbers the members who share a name, in the order they joined. Undefined for a unique name. */
export function namesakeNumber(members: Member[], member: Member): number | undefined {
  const order = ({ joinedAt, userId }: Member): string => joinedAt + userId;
  const name = foldName(member.displayName);
  const namesakes = members.filter((other) => foldName(other.displayName) === name);
  return namesakes.length > 1
    ? namesakes.filter((other) => order(other) <= order(member)).length
    : undefined;
}

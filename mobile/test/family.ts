import { ownerAndMember } from "../../backend/test/setup";
import { newPhone } from "./phone";

/** Two members' phones, and one type, "Cans" on Mon & Thu, that both have seen. */
export async function family({ skew = 0 } = {}) {
  const { backend, owner, member } = await ownerAndMember();
  await owner.put({ name: "Cans" }, "cans");
  const mine = await (await newPhone(backend, { skew })).signIn(member);
  const theirs = await (await newPhone(backend)).signIn(owner);
  const onServer = async () => (await owner.types()).map(({ name }) => name);
  const remove = (phone) => phone.edit("cans", null);
  /** Edits the type, so that the next refresh has something to fetch. */
  const makeNews = () => theirs.edit("cans", { note: `Note ${backend.clock.now}` });
  return { makeNews, backend, owner, member, mine, theirs, onServer, remove };
}

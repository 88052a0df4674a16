import { inviteLink } from "@garbage/protocol";
import { expect, test } from "vitest";

import { backendForTest } from "../../../test/setup";

const invitesOf = (owner) => `/households/${owner.householdId}/invites`;
const openCodes = async (owner) =>
  (await owner.call("GET", invitesOf(owner))).body.map(({ code }) => code);
const withdraw = (owner, code) => owner.call("POST", `${invitesOf(owner)}/withdraw`, { code });

test("the owner sees the codes that still work, and withdraws one", async () => {
  const backend = await backendForTest();
  const owner = await backend.newOwner();
  const neighbour = await backend.newOwner();
  await owner.invite();
  backend.clock.now += 7 * 86_400_000 - 1;
  const used = await owner.invite();
  const withdrawn = await owner.invite();
  const open = await owner.invite();
  backend.clock.now += 1;
  await (await backend.signUp()).join(used);

  expect((await withdraw(owner, withdrawn)).status).toBe(204);
  expect((await withdraw(owner, withdrawn)).status).toBe(204);
  expect((await withdraw(owner, used)).body.code).toBe("invite_used");
  await withdraw(neighbour, open);
  expect(await openCodes(owner)).toEqual([open]);
  expect((await (await backend.signUp()).join(withdrawn)).body.code).toBe("code_not_valid");
  expect(backend.logs.join()).not.toContain(withdrawn);
});

test("a join that is sent again succeeds, but only for that member and while they are one", async () => {
  const backend = await backendForTest();
  const owner = await backend.newOwner();
  const member = await backend.signUp();
  const other = await backend.newMember(owner);
  const remove = ({ id }) => owner.call("DELETE", `/households/${owner.householdId}/members/${id}`);
  const code = await owner.invite();
  const first = await member.join(`Join us: ${inviteLink(backend.url, code)}`);
  expect((await member.join(code)).body).toEqual(first.body);
  expect((await other.join(code)).body.code).toBe("code_not_valid");
  await remove(other);
  expect((await member.join(code)).status).toBe(200);
  await remove(member);
  expect((await member.join(code)).body.code).toBe("code_not_valid");
});

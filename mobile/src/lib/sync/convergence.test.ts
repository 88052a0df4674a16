import fc from "fast-check";
import { expect, test } from "vitest";

import { backendForTest } from "../../../../backend/test/setup";
import { NETWORK, newPhone } from "../../../test/phone";
import { deleteType } from "./edits";

const HOUR = 3_600_000;

const step = fc.record({
  phone: fc.nat(2),
  action: fc.constantFrom("save", "save", "delete", "sync", "restart"),
  id: fc.constantFrom("a", "b", "c"),
  /** What happens to each request of this step, in turn. */
  faults: fc.array(fc.constantFrom("up", "down", "losesReplies"), { minLength: 1, maxLength: 3 }),
});

test("three phones on a bad network end up agreeing, and the newest write stands", async () => {
  const backend = await backendForTest({ rates: { signIns: { count: 1000, seconds: 60 } } });
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 5, maxLength: 30, size: "max" }),
    async (steps) => {
      const owner = await backend.newOwner();
      const people = [owner, await backend.newMember(owner), await backend.newMember(owner)];
      const phones = [];
      for (const [index, person] of people.entries()) {
        phones.push(
          await (await newPhone(backend, { skew: (index - 1) * 5 * HOUR })).signIn(person),
        );
      }

      const newest = new Map();
      for (const [index, { action, faults, ...chosen }] of steps.entries()) {
        const [phone, id, name] = [
          phones[chosen.phone],
          `${owner.id}-${chosen.id}`,
          `Version ${index}`,
        ];
        let requests = 0;
        phone.network = (request) => NETWORK[faults[requests++ % faults.length]](request);
        backend.clock.now += 1000;
        if (action === "save") await phone.save(id, name).then(() => newest.set(id, name));
        if (action === "delete")
          await deleteType(phone.device, { id, name }).then(() => newest.delete(id));
        if (action === "sync") await phone.sync().catch(() => {});
        if (action === "restart") await phone.restart();
        await phone.device.lastPush.catch(() => {});
      }

      for (const phone of [...phones, ...phones]) await phone.reconnect();
      const onServer = (await owner.types()).map(({ name }) => name);
      expect([...onServer].sort()).toEqual([...newest.values()].sort());
      for (const phone of phones) {
        expect(phone.names()).toEqual(onServer);
        expect(phone.outbox().filter((edit) => !edit.endsWith("lost"))).toEqual([]);
      }
    },
  );
  await fc.assert(property, { seed: 20270106, numRuns: 40 });
});

import fc from "fast-check";
import { expect, test } from "vitest";

import { backendForTest } from "../../../../backend/test/setup";
import { NETWORK, newPhone } from "../../../test/phone";

const HOUR = 3_600_000;
const IDS = ["a", "b"];

const stepsOf = (...actions) =>
  fc.array(
    fc.record({
      phone: fc.nat(2),
      action: fc.constantFrom(...actions),
      id: fc.constantFrom(...IDS),
      field: fc.nat(2),
      /** What happens to each request of this step, in turn. */
      faults: fc.array(fc.constantFrom("up", "down", "losesReplies"), {
        minLength: 1,
        maxLength: 3,
      }),
    }),
    { minLength: 5, maxLength: 30, size: "max" },
  );

/** Each gives one field a value that no other step gives it. */
const FIELDS = [
  (step) => ({ name: `Version ${step}` }),
  (step) => ({ note: `Note ${step}` }),
  (step) => ({ rules: [{ kind: "monthlyDate", monthDays: [step + 1] }] }),
];

const holds = (fields, changes) =>
  Object.entries(changes).every(
    ([key, value]) => JSON.stringify(fields?.[key]) === JSON.stringify(value),
  );

/** Plays the steps on three phones whose clocks are hours apart, then lets them all sync. */
async function play(backend, steps, fieldOf) {
  const owner = await backend.newOwner();
  const people = [owner, await backend.newMember(owner), await backend.newMember(owner)];
  for (const id of IDS) await owner.put({}, `${owner.id}-${id}`);
  const phones = [];
  for (const [index, person] of people.entries()) {
    phones.push(await (await newPhone(backend, { skew: (index - 1) * 5 * HOUR })).signIn(person));
  }

  const edits = [];
  const notices = [];
  const collect = (phone) =>
    notices.push(...phone.notices().map((notice) => ({ ...notice, phone })));
  for (const [index, step] of steps.entries()) {
    const phone = phones[step.phone];
    const id = `${owner.id}-${step.id}`;
    let requests = 0;
    phone.network = (request) => NETWORK[step.faults[requests++ % step.faults.length]](request);
    const base = phone.shown(id);
    if (step.action === "save" || (step.action === "delete" && base)) {
      const changes = step.action === "save" ? FIELDS[fieldOf(step)](index) : null;
      // Whoever is still waiting to create the type again knows that it was deleted.
      const isRecreating = phone.device.state.outbox.some(
        (edit) => edit.id === id && edit.status === "queued" && !edit.base,
      );
      edits.push({ phone, id, seen: isRecreating ? [base, null] : [base], changes });
      await phone.edit(id, changes);
    }
    if (step.action === "sync") await phone.sync().catch(() => {});
    if (step.action === "restart") await phone.restart();
    await phone.device.lastPush.catch(() => {});
    collect(phone);
  }

  for (const phone of [...phones, ...phones]) await phone.reconnect();
  const types = await owner.types();
  for (const phone of phones) {
    collect(phone);
    expect(phone.names()).toEqual(types.map(({ name }) => name));
    for (const type of types) expect(type).toMatchObject(phone.shown(type.id));
    expect(phone.outbox().filter((edit) => /queued|refused/.test(edit))).toEqual([]);
  }
  return { edits, notices, standing: (id) => types.find((type) => type.id === id) };
}

async function check(steps, run, numRuns) {
  const backend = await backendForTest({ rates: { signIns: { count: 10_000, seconds: 60 } } });
  await fc.assert(
    fc.asyncProperty(steps, (chosen) => run((fieldOf) => play(backend, chosen, fieldOf))),
    { seed: 20270106, numRuns },
  );
}

const WITH_DELETES = stepsOf("save", "save", "save", "delete", "sync", "restart");

test("three phones on a bad network end up agreeing, and the newest write stands", () =>
  check(
    WITH_DELETES,
    async (playWith) => {
      const { edits, standing } = await playWith(() => 0);
      for (const { id, changes } of new Map(edits.map((edit) => [edit.id, edit])).values()) {
        expect(standing(id)?.name).toBe(changes?.name);
      }
    },
    30,
  ));

test("edits to different fields all survive, with nobody to tell", () =>
  check(
    stepsOf("save", "save", "sync", "restart"),
    async (playWith) => {
      const { edits, notices, standing } = await playWith((step) => step.phone);
      const lastOfEach = new Map(edits.map((edit) => [edit.id + Object.keys(edit.changes), edit]));
      for (const { id, changes } of lastOfEach.values())
        expect(standing(id)).toMatchObject(changes);
      expect(notices).toEqual([]);
    },
    20,
  ));

test("no edit is lost in silence", () =>
  check(
    WITH_DELETES,
    async (playWith) => {
      const { edits, notices, standing } = await playWith((step) => step.field);
      for (const [index, { phone, id, changes }] of edits.entries()) {
        const shows = (fields) => (changes ? holds(fields, changes) : !fields);
        const overwrites = (later) =>
          !changes || !later.changes || Object.keys(changes)[0] in later.changes;
        const fates = {
          survives: shows(standing(id)),
          changedKnowingly: edits
            .slice(index + 1)
            .some((later) => later.id === id && later.seen.some(shows) && overwrites(later)),
          told: notices.some(
            (notice) =>
              notice.id === id &&
              shows(notice.fields) &&
              (notice.status === "replaced" || notice.phone === phone),
          ),
        };
        expect(Object.values(fates), `edit ${index}`).toContain(true);
      }
    },
    60,
  ));

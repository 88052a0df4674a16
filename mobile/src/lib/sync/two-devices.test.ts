import { changedKeys } from "@garbage/protocol";
import {
  isNamed,
  occurrencesBetween,
  oneOffOn,
  oneOffsOf,
  plusDays,
  undoOneOff,
  weekdayOf,
} from "@garbage/recurrence";
import fc from "fast-check";
import { expect, test } from "vitest";

import { backendForTest } from "../../../../backend/test/setup";
import { ACTIONS, HOLIDAYS, TYPES, keepingMovedDays } from "../../../test/day-actions";
import { NETWORK, newPhone } from "../../../test/phone";
import { withEdit } from "../dates/break-list";
import { shownOf } from "../store/selectors";
import { inverseOf, keysOf, overwrittenBy, rebase, stands } from "./changes";
import { submit } from "./edits";
import { dropEdit } from "./outbox";

const BREAKS = [
  { from: "12-31", to: "01-05" },
  { from: "2027-01-18", to: "2027-01-19" },
];
const FREE_DAYS = Array.from({ length: 90 }, (_, at) => plusDays("2027-01-06", at)).filter(
  (day) => ![1, 2, 4].includes(weekdayOf(day)),
);

const daysOf = (type) => occurrencesBetween(type, "2027-01-01", "2027-06-30", HOLIDAYS);
const switched = (before, after) =>
  [...daysOf(before), ...daysOf(after)]
    .filter((day, _, all) => all.indexOf(day) === all.lastIndexOf(day))
    .sort();
const agreeOn = (key, a, b) => !changedKeys(a, b).includes(key);

/** One household with one type and two phones, and a record of all that the two people did. */
class Household {
  /** Each saved change, with the last that its author had heard from the server. */
  saves = [];
  /** Each notice, and each question before an overwrite, that someone was shown. */
  told = [];
  /** The original day of each day that a collection was ever moved to. */
  originals = new Map();
  /** Changes that stand alone on their days, and so have an Undo that the model can predict. */
  undoable = [];
  counts = { undone: 0 };
  usedDays = 0;

  constructor(backend, id, phones) {
    Object.assign(this, { backend, id, phones });
  }

  typeOn(phone) {
    return { ...phone.shown(this.id), breaks: phone.shown("", "breaks").breaks };
  }

  /** As the screens save, with a yes to every question. */
  async save(phone, change) {
    const shown = phone.shown(change.id, change.kind);
    const asked = overwrittenBy(change, shown);
    if (asked) this.told.push({ ...asked, status: "replaced" });
    const real = rebase(change, shown);
    const heard = shownOf({ ...phone.device.state, outbox: [] }, change);
    this.saves.push({ ...real, phone, heard });
    this.backend.clock.now += 1000;
    await submit(phone.device, [real]);
    return real;
  }

  saveType(phone, { breaks: _, ...fields }) {
    return this.save(phone, { kind: "type", id: this.id, base: phone.shown(this.id), fields });
  }

  async act(phone, name, pick, keeps) {
    const type = this.typeOn(phone);
    const day = daysOf(type)[pick];
    const changedDay = [...oneOffsOf(type).keys()][pick];
    const action =
      day && ACTIONS[name]({ type, day, changedDay, fresh: FREE_DAYS[this.usedDays++] });
    if (!action?.result?.ok) return;

    const { kept = [], fields } = keeps
      ? keepingMovedDays(type, action.result.fields)
      : action.result;
    if (action.switches) expect(switched(type, fields)).toEqual(action.switches.toSorted());
    if (action.movedTo) this.originals.set(action.movedTo, this.originals.get(day) ?? day);
    for (const extra of kept) this.originals.delete(extra);

    const isFirstChange = action.undoOn && (name === "add" || !oneOffOn(type, day));
    if (isFirstChange)
      expect(daysOf(undoOneOff(fields, action.undoOn).fields)).toEqual(daysOf(type));
    const change = await this.saveType(phone, fields);
    if (action.switches) this.undoable.push({ phone, change, type, ...action, isFirstChange });
  }

  /** Takes back an earlier action, after whatever has happened to other days since. */
  async undo(phone, pick) {
    const now = this.typeOn(phone);
    const context = ({ rules, slips, skipHolidays, breaks }) => ({
      all: { rules, slips, skipHolidays, breaks },
    });
    const open = this.undoable.filter(
      (one) =>
        one.phone === phone &&
        stands(one.change, phone.shown(this.id)) &&
        agreeOn("all", context(one.type), context(now)),
    );
    const one = open[pick % open.length];
    if (!one) return;
    const byNotice = {
      ...rebase(inverseOf(one.change), phone.shown(this.id)).fields,
      breaks: now.breaks,
    };
    const ways = one.isFirstChange ? [byNotice, undoOneOff(now, one.undoOn).fields] : [byNotice];
    for (const undone of ways) expect(switched(now, undone)).toEqual(one.switches.toSorted());
    this.counts.undone += 1;
    await this.saveType(phone, byNotice);
  }

  async changeBreaks(phone, pick) {
    const base = phone.shown("", "breaks");
    const period = BREAKS[pick % 2];
    const has = base.breaks.some(({ from }) => from === period.from);
    const fields =
      pick === 2 && !has
        ? { ...base, collectsAtNewYear: !base.collectsAtNewYear }
        : withEdit(base, has ? { old: period } : { next: period });
    await this.save(phone, {
      kind: "breaks",
      id: phone.device.state.account.household.id,
      base,
      fields,
    });
  }

  /** "Apply again" or "Put it back". */
  async answerNotice(phone) {
    const [notice] = phone.notices();
    if (!notice) return;
    await this.save(phone, notice);
    await dropEdit(phone.device, notice);
  }

  look(phone) {
    this.told.push(...phone.notices().map((notice) => ({ ...notice, phone })));
    const type = this.typeOn(phone);
    const due = daysOf(type);
    const collected = due.map((day) => this.originals.get(day) ?? day);
    expect(collected, "one collection for each original day").toEqual([...new Set(collected)]);
    const fromPattern = collected.filter((day, at) => day !== due[at] && !FREE_DAYS.includes(day));
    if (type.rules.length > 0)
      expect(
        fromPattern.filter((day) => !isNamed(type, day)),
        "moves of days that have gone",
      ).toEqual([]);
  }

  expectNothingLostInSilence() {
    for (const [at, save] of this.saves.entries()) {
      for (const key of keysOf(save)) {
        const shows = (fields) => agreeOn(key, fields, save.fields);
        const isAbout = (change) => change.kind === save.kind && keysOf(change).includes(key);
        const fates = {
          survives: shows(this.phones[0].shown(save.id, save.kind)),
          changedKnowingly: this.saves
            .slice(at + 1)
            .some(
              (later) =>
                isAbout(later) && shows(later.phone === save.phone ? later.base : later.heard),
            ),
          told: this.told.some(
            (notice) =>
              isAbout(notice) &&
              shows(notice.fields) &&
              (notice.status === "replaced" || notice.phone === save.phone),
          ),
          // The edit and the one that it undid were joined, and cancelled out.
          tookOwnBack: this.saves
            .slice(0, at)
            .some(
              (earlier) => earlier.phone === save.phone && isAbout(earlier) && shows(earlier.base),
            ),
        };
        expect(Object.values(fates), `save ${at}, ${key}`).toContain(true);
      }
    }
  }
}

const step = fc.record({
  phone: fc.nat(1),
  name: fc.constantFrom(
    ...Object.keys(ACTIONS),
    "move",
    "move",
    "undo",
    "undo",
    "breaks",
    "notice",
    "sync",
    "sync",
    "restart",
  ),
  pick: fc.nat(2),
  keeps: fc.boolean(),
  line: fc.constantFrom("up", "up", "up", "down", "losesReplies"),
});

async function play(backend, kind, steps) {
  const owner = await backend.newOwner();
  const id = `type-${owner.id}`;
  await owner.put(TYPES[kind], id);
  const phones = [];
  for (const person of [owner, await backend.newMember(owner)])
    phones.push(await (await newPhone(backend)).signIn(person));
  const home = new Household(backend, id, phones);

  for (const { name, pick, keeps, line, ...rest } of steps) {
    const phone = phones[rest.phone];
    phone.network = NETWORK[line];
    if (name in ACTIONS) await home.act(phone, name, pick, keeps);
    if (name === "undo") await home.undo(phone, pick);
    if (name === "breaks") await home.changeBreaks(phone, pick);
    if (name === "notice") await home.answerNotice(phone);
    if (name === "sync") await phone.sync().catch(() => {});
    if (name === "restart") await phone.restart();
    await phone.device.lastPush.catch(() => {});
    home.look(phone);
  }

  for (const phone of [...phones, ...phones]) {
    await phone.reconnect();
    home.look(phone);
    expect(phone.outbox().filter((edit) => /queued|refused/.test(edit))).toEqual([]);
  }
  expect(home.typeOn(phones[0])).toEqual(home.typeOn(phones[1]));
  home.expectNothingLostInSilence();
  return home;
}

test.each(Object.keys(TYPES))(
  "on two devices and a bad line, a %s type undoes exactly, doubles no day and loses nothing in silence",
  async (kind) => {
    const backend = await backendForTest({ rates: { signIns: { count: 10_000, seconds: 60 } } });
    const seen = new Set();
    await fc.assert(
      fc.asyncProperty(
        fc.array(step, { minLength: 4, maxLength: 30, size: "max" }),
        async (steps) => {
          const { told, counts } = await play(backend, kind, steps);
          for (const { status } of told) seen.add(status);
          if (counts.undone > 0) seen.add("undone");
        },
      ),
      { seed: 20270109, numRuns: 60 },
    );
    expect(seen).toEqual(new Set(["lost", "replaced", "undone"]));
  },
  300_000,
);

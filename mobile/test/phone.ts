// The app's real data layer on a stand-in for AsyncStorage, with a network that tests can break.
import { TYPE_COLORS } from "@garbage/recurrence";

import { signIn } from "../src/lib/account/sign-in";
import { Device } from "../src/lib/store/device";
import { load } from "../src/lib/store/load";
import { noticesOf, shownOf, typesOf } from "../src/lib/store/selectors";
import { submit } from "../src/lib/sync/edits";
import { dropEdit } from "../src/lib/sync/outbox";
import { sync } from "../src/lib/sync/sync";

const fieldsOf = (name: string) => ({
  name,
  color: TYPE_COLORS[0],
  skipHolidays: false,
  rules: [{ kind: "weekly", weekdays: [1] }],
});

export const NETWORK = {
  up: (request) => fetch(request),
  down: () => Promise.reject(new TypeError("Network request failed")),
  losesReplies: (request) =>
    fetch(request)
      .then((response) => response.text())
      .then(NETWORK.down),
  answers: (status, body) => async () => new Response(body, { status }),
};

export async function newPhone(backend, { skew = 0, items = new Map(), secrets = new Map() } = {}) {
  const phone = {
    items,
    secrets,
    /** The address that the app was built with. */
    builtInUrl: backend.url,
    network: NETWORK.up,
    device: undefined,
    storage: {
      getItem: async (key) => items.get(key) ?? null,
      multiSet: async (pairs) => pairs.forEach(([key, value]) => items.set(key, value)),
      getAllKeys: async () => [...items.keys()].reverse(),
      multiRemove: async (keys) => keys.forEach((key) => items.delete(key)),
    },
    async restart() {
      await phone.device?.lastPush.catch(() => {});
      phone.device = new Device({
        storage: phone.storage,
        secrets: {
          read: async (name) => secrets.get(name) ?? null,
          write: async (name, value) => void secrets.set(name, value),
          remove: async (name) => void secrets.delete(name),
        },
        serverUrl: phone.builtInUrl,
        fetch: (request) => phone.network(request),
        now: () => backend.clock.now + skew,
      });
      await load(phone.device);
    },
    async signIn(person) {
      await signIn(phone.device, person.key);
      await sync(phone.device);
      return phone;
    },
    accountKeys: () => [...secrets].filter(([name]) => name !== "first-server"),
    shown: (id, kind = "type") => shownOf(phone.device.state, { kind, id }),
    /** Each edit happens a second after whatever came before. Null deletes. */
    edit(id, changes, { kind = "type", base = phone.shown(id, kind) } = {}) {
      backend.clock.now += 1000;
      const fields = changes && { ...(base ?? fieldsOf("New")), ...changes };
      return submit(phone.device, [{ kind, id, base, fields }]);
    },
    save: (id, name) => phone.edit(id, { name }),
    setReminder: (changes) => phone.edit(phone.device.userId, changes, { kind: "reminder" }),
    notices: () => noticesOf(phone.device.state),
    /** "Apply again" or "Put it back" on the first notice. */
    async actOnNotice() {
      const [notice] = phone.notices();
      backend.clock.now += 1000;
      await submit(phone.device, [notice]);
      await dropEdit(phone.device, notice);
    },
    sync: () => sync(phone.device),
    reconnect() {
      phone.network = NETWORK.up;
      return phone.sync();
    },
    names: () => typesOf(phone.device.state)?.map(({ name }) => name),
    outbox: () =>
      phone.device.state.outbox.map(
        ({ kind, base, fields, status }) => `${(fields ?? base)?.name ?? kind} ${status}`,
      ),
  };
  await phone.restart();
  return phone;
}

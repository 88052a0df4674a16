// The app's real data layer on a stand-in for AsyncStorage, with a network that tests can break.
import { TYPE_COLORS } from "@garbage/recurrence";

import { signIn } from "../src/lib/account/sign-in";
import { Device } from "../src/lib/store/device";
import { load } from "../src/lib/store/load";
import { typesOf } from "../src/lib/store/selectors";
import { saveType } from "../src/lib/sync/edits";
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

export async function newPhone(backend, { skew = 0, items = new Map() } = {}) {
  const phone = {
    items,
    network: NETWORK.up,
    device: undefined,
    storage: {
      getItem: async (key) => items.get(key) ?? null,
      setItem: async (key, value) => void items.set(key, value),
      getAllKeys: async () => [...items.keys()].reverse(),
      multiRemove: async (keys) => keys.forEach((key) => items.delete(key)),
    },
    async restart() {
      await phone.device?.lastPush.catch(() => {});
      phone.device = new Device({
        storage: phone.storage,
        serverUrl: backend.url,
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
    /** Each edit happens a second after whatever came before. */
    save(id, name) {
      backend.clock.now += 1000;
      return saveType(phone.device, id, fieldsOf(name));
    },
    sync: () => sync(phone.device),
    reconnect() {
      phone.network = NETWORK.up;
      return phone.sync();
    },
    names: () => typesOf(phone.device.state)?.map(({ name }) => name),
    outbox: () => phone.device.state.outbox.map(({ name, status }) => `${name} ${status}`),
  };
  await phone.restart();
  return phone;
}

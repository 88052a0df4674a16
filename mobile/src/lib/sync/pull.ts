import { NOT_MODIFIED, request } from "../api/request";
import { STORAGE_KEYS } from "../storage/keys";
import { accountRecord, holidaysRecord, storedTypeRecord } from "../storage/records";
import type { Device } from "../store/device";
import { adoptAccount, adoptTypes } from "./adopt";

/** The last pull's ETag, unless the device's data has changed since. */
function tagOf({ lastPull, state }: Device): string | undefined {
  const isHeld = lastPull?.account === state.account && lastPull?.types === state.snapshot?.types;
  // Send no tag while "offline". Leaving that state takes the two answers of a full pull.
  return isHeld && !state.offline ? lastPull?.tag : undefined;
}

/**
 * Fetches the account and the types, unless the server says that neither has changed. It starts
 * over if this device wrote something meanwhile, since the reply may be out of date.
 */
export async function pull(device: Device): Promise<void> {
  const { revision } = device;
  const headers = { "if-none-match": tagOf(device) };
  const { data, response } = await device.call(async (api) => {
    const reply = await api.GET("/me", { headers });
    return { ...reply, data: reply };
  });
  if (revision !== device.revision) return pull(device);
  if (response.status === NOT_MODIFIED) {
    const { account, snapshot } = device.state;
    if (account?.household && snapshot)
      await adoptTypes(device, account.household.id, snapshot.types);
    return;
  }

  await adoptAccount(device, accountRecord.parse(data));
  const { account } = device.state;
  if (account?.household) {
    const path = { id: account.household.id };
    const types = await device.call((api) =>
      api.GET("/households/{id}/types", { params: { path } }),
    );
    if (revision !== device.revision) return pull(device);
    await adoptTypes(device, path.id, storedTypeRecord.array().parse(types));
  }
  const tag = response.headers.get("etag") ?? undefined;
  if (revision === device.revision)
    device.lastPull = { tag, account, types: device.state.snapshot?.types };
}

/** If it fails, the year stays as it was: cached, or unavailable. */
export async function pullHolidays(device: Device, year: number): Promise<void> {
  // A missing year has a note of its own, and does not make the app "offline".
  const connection = { ...device.connection, onReachable: () => {} };
  const holidays = holidaysRecord.parse(
    await request(connection, undefined, (api) =>
      api.GET("/holidays", { params: { query: { year } } }),
    ),
  );
  const known = device.state.holidaysByYear;
  if (JSON.stringify(known[year]) === JSON.stringify(holidays)) return;
  device.set({ holidaysByYear: { ...known, [year]: holidays } });
  await device.storage.cache(STORAGE_KEYS.holidays(year), holidays);
}

import { request } from "../api/request";
import { STORAGE_KEYS } from "../storage/keys";
import { accountRecord, holidaysRecord, storedTypeRecord } from "../storage/records";
import type { Device } from "../store/device";
import { adoptAccount, adoptTypes } from "./adopt";

/** Fetches the account and the types. It starts over if one of this device's writes overtook it. */
export async function pull(device: Device): Promise<void> {
  const { revision } = device;
  const account = accountRecord.parse(await device.call((api) => api.GET("/me")));
  if (revision !== device.revision) return pull(device);
  await adoptAccount(device, account);
  if (!account.household) return;

  const path = { id: account.household.id };
  const types = await device.call((api) => api.GET("/households/{id}/types", { params: { path } }));
  if (revision !== device.revision) return pull(device);
  await adoptTypes(device, path.id, storedTypeRecord.array().parse(types));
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

/** The feed's alarms, as "HH:mm" on the household's clock. One that is left out is off. */
export type Alarms = { morning?: string; evening?: string };

/** The times are part of the address, so each device can subscribe with its own. */
export function withAlarms(url: string, { morning, evening }: Alarms): string {
  const query = [morning && `morning=${morning}`, evening && `evening=${evening}`].filter(Boolean);
  return query.length > 0 ? `${url}?${query.join("&")}` : url;
}

/**
 * A calendar app subscribes to a webcal: address. From https: it would import the days only once.
 */
export const asWebcal = (url: string): string => url.replace(/^https?:/, "webcal:");

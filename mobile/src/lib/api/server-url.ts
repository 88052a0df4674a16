/** The default server, fixed when the app is built. Undefined in a build without the setting. */
export const SERVER_URL: string | undefined =
  process.env.EXPO_PUBLIC_SERVER_URL?.trim().replace(/\/+$/, "") || undefined;

export const CAN_CHOOSE_SERVER: boolean = true;

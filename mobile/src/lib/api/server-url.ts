/** Fixed when the app is built. Undefined in a build that was made without the setting. */
export const SERVER_URL: string | undefined =
  process.env.EXPO_PUBLIC_SERVER_URL?.trim().replace(/\/+$/, "") || undefined;

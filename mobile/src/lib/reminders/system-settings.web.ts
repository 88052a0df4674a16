import type { SystemSettings } from "./system-settings";

export const systemSettings: SystemSettings = { openNotifications: null, openExactAlarms: null };

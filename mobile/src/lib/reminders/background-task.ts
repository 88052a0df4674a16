import * as BackgroundTask from "expo-background-task";
import * as TaskManager from "expo-task-manager";
import { Platform } from "react-native";

import { loadLanguage } from "../messages";
import { load } from "../store/load";
import { device } from "../store/store";
import { pullHolidays } from "../sync/pull";
import { sync } from "../sync/sync";
import { reconcileReminders } from "./local-schedule";

const TASK = "refresh-reminders";
const INTERVAL_MINUTES = 6 * 60;

/**
 * iOS starts JavaScript only when the app has a window, so the task stops once the app is ended.
 */
export const TASK_ENDS_WITH_APP: boolean = Platform.OS === "ios";

// While the app is not in use, fetches other members' edits and schedules further reminders.
TaskManager.defineTask(TASK, async () => {
  await loadLanguage();
  await load(device);
  const year = new Date().getFullYear();
  if (device.state.session) {
    await Promise.allSettled([
      sync(device),
      pullHolidays(device, year),
      pullHolidays(device, year + 1),
    ]);
  }
  await reconcileReminders();
  return BackgroundTask.BackgroundTaskResult.Success;
});

export function registerBackgroundTask(): Promise<void> {
  return BackgroundTask.registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES });
}

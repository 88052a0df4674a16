import { applicationId } from "expo-application";
import { ActivityAction, startActivityAsync } from "expo-intent-launcher";
import { Linking, Platform } from "react-native";

export type SystemSettings = {
  /** Null where an app cannot open them. */
  openNotifications: (() => Promise<unknown>) | null;
  /** Null where alarms are exact without asking. */
  openExactAlarms: (() => Promise<unknown>) | null;
};

const ANDROID_12 = 31;

export const systemSettings: SystemSettings = {
  openNotifications: () => Linking.openSettings(),
  openExactAlarms:
    Platform.OS === "android" && Platform.Version >= ANDROID_12
      ? // Without the package, Android opens the list of all apps.
        () =>
          startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
            data: `package:${applicationId}`,
          })
      : null,
};

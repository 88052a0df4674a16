import { kindsOn } from "@garbage/protocol";
import { skipToken, useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { useEffect } from "react";
import { useShallow } from "zustand/react/shallow";

import { showToast } from "@/components/ui/overlays/toast";
import { useMessages } from "@/lib/messages";
import { onForeground } from "@/lib/platform/foreground";
import { registerBackgroundTask } from "@/lib/reminders/background-task";
import { sendDeviceToken } from "@/lib/reminders/device-token";
import { reconcileReminders } from "@/lib/reminders/local-schedule";
import { pushGateway } from "@/lib/reminders/push-gateway";
import { checkRegistration, markBlocked, useRegistration } from "@/lib/reminders/registration";
import { reminderOf } from "@/lib/store/selectors";
import { device, useDevice, useTypes } from "@/lib/store/store";

const RETRY_MS = 5000;

function openToday(): void {
  if (router.canDismiss()) router.dismissTo("/today");
  else router.navigate("/today");
}

/** Keeps this device's reminders in step with the schedule, the setting and the permission. */
export function useReminders(): void {
  const t = useMessages();
  const types = useTypes();
  const setting = useDevice(useShallow(reminderOf));
  const holidays = useDevice((state) => state.holidaysByYear);
  const registration = useRegistration();
  const token = registration.status === "registered" ? registration.token : undefined;
  const isActive = kindsOn(setting).length > 0 && token !== undefined;
  const serverLacksToken = useDevice(
    ({ account }) =>
      token !== undefined && account?.reminder.deviceTokens.includes(token) === false,
  );

  useEffect(() => {
    void checkRegistration();
    // Where the system allows no background work, opening the app still renews the reminders.
    registerBackgroundTask().catch(() => {});
    return onForeground(() => void checkRegistration());
  }, []);

  // `registration` is a new object at launch and at each resume, so this also runs then.
  useEffect(() => {
    if (registration.status !== "unknown") reconcileReminders().catch(markBlocked);
  }, [types, setting, holidays, registration, t]);

  useQuery({
    queryKey: ["device-token", token],
    queryFn:
      isActive && serverLacksToken
        ? () => sendDeviceToken(device, token).then(() => null)
        : skipToken,
    refetchInterval: RETRY_MS,
    notifyOnChangeProps: [],
  });

  useEffect(() => {
    if (isActive) return pushGateway.onReceive(({ title, body }) => showToast(`${title}\n${body}`));
  }, [isActive]);

  useEffect(() => pushGateway.onOpen(openToday), []);
}

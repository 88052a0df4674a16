import type { ReactNode } from "react";
import { Alert } from "react-native";

import { noteSystemTap } from "../stray-tap";
import type { DialogOptions } from "./dialog-options";

/** Resolves to true when the user chooses the action. */
export function showDialog({ title, body, action, cancel }: DialogOptions): Promise<boolean> {
  return new Promise((resolve) => {
    const answering = (isYes: boolean) => (): void => {
      noteSystemTap();
      resolve(isYes);
    };
    const yes = { text: action, onPress: answering(true) };
    const no = { text: cancel, onPress: answering(false) };
    Alert.alert(
      title,
      body,
      cancel
        ? [
            { ...no, style: "cancel" },
            { ...yes, style: "destructive" },
          ]
        : [yes],
      {
        cancelable: true,
        onDismiss: no.onPress,
      },
    );
  });
}

/** The system draws a phone's dialogs. */
export function DialogHost(): ReactNode {
  return null;
}

import { type ReactNode, useState } from "react";
import { Keyboard, Platform, type TextInputProps, View } from "react-native";

import { ActionButton } from "./ui/action-button";
import { TextBox } from "./ui/fields/text-box";
import { SPACE } from "./ui/theme";
import { useAction } from "./use-action";

type Props = {
  label: string;
  action: string;
  kind?: "primary" | "secondary";
  /** The stored value. The field follows it, except while it holds something that the user typed. */
  initial?: string;
  help?: string;
  limit?: number;
  input?: Omit<TextInputProps, "style" | "value">;
  /** Resolves to what is wrong with the text, if anything. A rejection becomes a toast. */
  onSubmit: (text: string) => Promise<string | undefined | void>;
};

/** For codes and keys: no suggestions, no corrections, and a Latin keyboard. */
export const CODE_INPUT = {
  autoCapitalize: "characters",
  autoComplete: "off",
  autoCorrect: false,
  keyboardType: Platform.OS === "android" ? "visible-password" : "ascii-capable",
} as const;

export function OneFieldForm({
  action,
  kind,
  initial,
  input,
  onSubmit,
  ...field
}: Props): ReactNode {
  const [typed, setTyped] = useState<string>();
  const text = typed ?? initial ?? "";
  const [error, setError] = useState<string>();
  const [submit, busy] = useAction(async () => {
    // The keyboard would cover a toast.
    Keyboard.dismiss();
    const problem = (await onSubmit(text)) ?? undefined;
    setError(problem);
    if (!problem && initial !== undefined) setTyped((now) => (now === text ? undefined : now));
  });
  return (
    <View style={{ gap: SPACE.md }}>
      <TextBox
        {...field}
        {...input}
        value={text}
        error={error}
        returnKeyType="go"
        onSubmitEditing={() => submit()}
        onChangeText={(next) => {
          setTyped(next === initial ? undefined : next);
          setError(undefined);
        }}
      />
      <ActionButton label={action} kind={kind} busy={busy} onPress={submit} />
    </View>
  );
}

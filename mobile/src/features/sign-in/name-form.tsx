import { NAME_LIMITS } from "@garbage/protocol";
import type { ReactNode } from "react";

import { OneFieldForm } from "@/components/one-field-form";
import { useMessages } from "@/lib/messages";

import type { SignIn } from "./use-sign-in";

type Props = { onSubmit: SignIn["withName"]; kind?: "primary" | "secondary" };

/** Asks for the name of a new account. */
export function NameForm({ onSubmit, kind = "primary" }: Props): ReactNode {
  const t = useMessages().signIn;
  return (
    <OneFieldForm
      kind={kind}
      label={t.yourName}
      help={t.yourNameHelp}
      limit={NAME_LIMITS.displayName}
      input={{ autoFocus: kind === "primary", autoComplete: "name" }}
      action={t.continue}
      onSubmit={onSubmit}
    />
  );
}

import { NAME_LIMITS } from "@garbage/protocol";
import type { ReactNode } from "react";

import { KeyOffer, useAccountKey } from "@/components/key-copy";
import { CODE_INPUT, OneFieldForm } from "@/components/one-field-form";
import { Notice } from "@/components/ui/notice";
import { useAction } from "@/components/use-action";
import { serverName } from "@/lib/account/server";
import { useMessages } from "@/lib/messages";
import { device, useDevice, useServerUrl } from "@/lib/store/store";

import { SmallLink } from "./small-link";
import type { SignIn } from "./use-sign-in";

function ServerForm({ chooseServer }: SignIn): ReactNode {
  const [t, current, { builtInUrl }] = [useMessages(), useServerUrl(), device];
  const [chooseBuiltIn] = useAction(() => chooseServer(builtInUrl));
  const key = useAccountKey();
  return (
    <>
      {key && <KeyOffer accountKey={key} text={t.server.keyStays} />}
      <OneFieldForm
        label={t.server.address}
        help={t.server.addressHelp}
        input={{
          autoFocus: true,
          autoCapitalize: "none",
          autoCorrect: false,
          inputMode: "url",
          placeholder: "garbage.example.com",
        }}
        action={t.signIn.continue}
        onSubmit={chooseServer}
      />
      {builtInUrl !== "" && builtInUrl !== current && (
        <SmallLink
          label={t.server.backTo(serverName(builtInUrl))}
          onPress={() => chooseBuiltIn()}
        />
      )}
    </>
  );
}

export function FormStep(signIn: SignIn): ReactNode {
  const { step, withName, withTypedKey } = signIn;
  const [{ signIn: t }, key] = [useMessages(), useAccountKey()];
  const holder = useDevice((state) => state.lastSession?.displayName);
  if (step === "server") return <ServerForm {...signIn} />;
  return (
    <>
      {step === "renew" ? (
        <Notice text={t.accountGone} />
      ) : (
        key && <KeyOffer accountKey={key} text={t.replacesKey(holder)} />
      )}
      {step === "key" ? (
        <OneFieldForm
          label={t.key}
          help={t.keyHelp}
          input={{ ...CODE_INPUT, autoFocus: true }}
          action={t.continue}
          onSubmit={withTypedKey}
        />
      ) : (
        <OneFieldForm
          label={t.yourName}
          help={t.yourNameHelp}
          limit={NAME_LIMITS.displayName}
          input={{ autoFocus: true, autoComplete: "name" }}
          action={t.continue}
          onSubmit={withName}
        />
      )}
    </>
  );
}

// Picks the form for each step of sign-in after the first.
import type { ReactNode } from "react";

import { KeyOffer, useAccountKey } from "@/components/key-copy";
import { CODE_INPUT, OneFieldForm } from "@/components/one-field-form";
import { useAction } from "@/components/use-action";
import { serverName } from "@/lib/account/server";
import { useMessages } from "@/lib/messages";
import { device, useDevice, useServerUrl } from "@/lib/store/store";

import { ForgetStep } from "./forget-step";
import { NameForm } from "./name-form";
import { ReturningStep } from "./returning-step";
import { SmallLink } from "./small-link";
import type { SignIn } from "./use-sign-in";

function ServerForm({ chooseServer }: SignIn): ReactNode {
  const t = useMessages();
  const current = useServerUrl();
  const { builtInUrl } = device;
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
  const t = useMessages().signIn;
  const key = useAccountKey();
  const holder = useDevice((state) => state.lastSession?.displayName);
  if (step === "server") return <ServerForm {...signIn} />;
  if (step === "returning") return <ReturningStep {...signIn} />;
  if (step === "forget") return <ForgetStep {...signIn} />;
  return (
    <>
      {key && (
        <KeyOffer
          accountKey={key}
          text={step === "renew" ? t.accountGone : t.replacesKey(holder)}
        />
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
        <NameForm onSubmit={withName} />
      )}
    </>
  );
}

import { accountKeySchema, displayNameSchema } from "@garbage/protocol";
import { useState } from "react";

import { showDialog } from "@/components/ui/overlays/dialog";
import { signIn } from "@/lib/account/sign-in";
import { isApiError } from "@/lib/api/request";
import { useMessages } from "@/lib/messages";
import { textProblem } from "@/lib/messages/wording";
import { randomId } from "@/lib/platform/random-id";
import { accountKey } from "@/lib/storage/account-key";
import { device } from "@/lib/store/store";

type Step = "start" | "name" | "key";

type SignIn = {
  step: Step;
  goTo: (step: Step) => void;
  failed: boolean;
  withStoredKey: () => Promise<void>;
  /** These two resolve to what is wrong with the text, if anything. */
  withName: (name: string) => Promise<string | undefined>;
  withTypedKey: (key: string) => Promise<string | undefined>;
};

/** The key is stored before it is sent, so that a lost reply cannot orphan the account. */
async function signUp(displayName: string): Promise<void> {
  const key = (await accountKey.read()) ?? (await randomId());
  await accountKey.write(key);
  await signIn(device, key, displayName);
}

export function useSignIn(): SignIn {
  const t = useMessages();
  const [step, setStep] = useState<Step>("start");
  const [failed, setFailed] = useState(false);

  /** Resolves to false if no account has the key. Any other failure is shown on the screen. */
  function attempt(work: () => Promise<void>): Promise<boolean> {
    setFailed(false);
    return work().then(
      () => true,
      (error: unknown) => {
        const isUnknown = isApiError(error, "unknown_key");
        setFailed(!isUnknown);
        return !isUnknown;
      },
    );
  }

  async function withStoredKey(): Promise<void> {
    const key = await accountKey.read();
    if (!key || !(await attempt(() => signIn(device, key)))) setStep("name");
  }

  async function withName(name: string): Promise<string | undefined> {
    const problem = textProblem(displayNameSchema, name, t);
    if (!problem) await attempt(() => signUp(name));
    return problem;
  }

  async function withTypedKey(typed: string): Promise<string | undefined> {
    const key = accountKeySchema.safeParse(typed).data;
    if (!key) return t.signIn.keyMalformed;
    const stored = await accountKey.read();
    const question = {
      title: t.signIn.replaceKeyTitle,
      body: t.signIn.replaceKeyBody,
      action: t.signIn.replaceKey,
      cancel: t.common.cancel,
    };
    if (stored && stored !== key && !(await showDialog(question))) return undefined;
    const known = await attempt(() => signIn(device, key).then(() => accountKey.write(key)));
    return known ? undefined : t.signIn.keyUnknown;
  }

  function goTo(next: Step): void {
    setFailed(false);
    setStep(next);
  }

  return { step, goTo, failed, withStoredKey, withName, withTypedKey };
}

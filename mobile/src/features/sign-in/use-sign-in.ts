import { accountKeySchema, displayNameSchema, readInvitation } from "@garbage/protocol";
import { useEffect, useRef, useState } from "react";

import { showDialog } from "@/components/ui/overlays/dialog";
import { showToast } from "@/components/ui/overlays/toast";
import { checkServer, holdInviteCode, switchServer } from "@/lib/account/server";
import { type Attempt, signIn, signUp } from "@/lib/account/sign-in";
import { isApiError } from "@/lib/api/request";
import { useMessages } from "@/lib/messages";
import { textProblem } from "@/lib/messages/wording";
import { randomId } from "@/lib/platform/random-id";
import { STORAGE_KEYS } from "@/lib/storage/keys";
import { device } from "@/lib/store/store";

/** "renew" asks for a name too, for a stored key that the server has no account for. */
type Step = "start" | "name" | "renew" | "key" | "server";

export type SignIn = {
  step: Step;
  /** Cancels whatever is under way. */
  goTo: (step: Step) => void;
  failed: boolean;
  withStoredKey: () => Promise<void>;
  /** These resolve to what is wrong with the text, if anything. */
  withName: (name: string) => Promise<string | undefined>;
  withTypedKey: (key: string) => Promise<string | undefined>;
  chooseServer: (address: string) => Promise<string | undefined>;
};

export function useSignIn(): SignIn {
  const t = useMessages();
  const [step, setStep] = useState<Step>("start");
  const [failed, setFailed] = useState(false);
  const underWay = useRef<AbortController>(undefined);
  useEffect(() => () => underWay.current?.abort(), []);

  function goTo(next: Step): void {
    underWay.current?.abort();
    setFailed(false);
    setStep(next);
  }

  function begin(): Required<Attempt> {
    underWay.current?.abort();
    underWay.current = new AbortController();
    setFailed(false);
    return { server: device.state.server, signal: underWay.current.signal };
  }

  /** Resolves to true if no account has the key. Any other failure is shown on the screen. */
  async function isUnknownKey(
    { signal }: Required<Attempt>,
    work: Promise<void>,
  ): Promise<boolean> {
    const wasInvited = device.state.inviteCode !== null;
    try {
      await work;
      if (wasInvited && device.state.account?.household)
        showToast(t.failure.byCode.already_in_household);
    } catch (error) {
      if (signal.aborted) return false;
      if (isApiError(error, "unknown_key")) return true;
      setFailed(true);
    }
    return false;
  }

  async function mayReplaceKey({ server }: Attempt, next?: string): Promise<boolean> {
    const stored = await server.accountKey.read();
    const question = {
      title: t.signIn.replaceKeyTitle,
      body: t.signIn.replaceKeyBody,
      action: t.signIn.replaceKey,
      cancel: t.common.cancel,
    };
    return !stored || stored === next || showDialog(question);
  }

  async function withStoredKey(): Promise<void> {
    const attempt = begin();
    if (!attempt.server.connection.serverUrl) return setStep("server");
    const key = await attempt.server.accountKey.read();
    if (!key) setStep("name");
    else if (await isUnknownKey(attempt, signIn(device, key, undefined, attempt))) setStep("renew");
  }

  async function withName(name: string): Promise<string | undefined> {
    const problem = textProblem(displayNameSchema, name, t);
    if (problem) return problem;
    const attempt = begin();
    // The key is kept, since a newer backup may yet bring its account back.
    const kept = step === "renew" ? await attempt.server.accountKey.read() : null;
    if (kept) await isUnknownKey(attempt, signIn(device, kept, name, attempt));
    else if (await mayReplaceKey(attempt))
      await isUnknownKey(attempt, signUp(device, await randomId(), name, attempt));
    return undefined;
  }

  async function withTypedKey(typed: string): Promise<string | undefined> {
    const key = accountKeySchema.safeParse(typed).data;
    if (!key) return t.signIn.keyMalformed;
    const attempt = begin();
    if (!(await mayReplaceKey(attempt, key))) return undefined;
    if (await isUnknownKey(attempt, signIn(device, key, undefined, attempt)))
      return t.signIn.keyUnknown;
    const { session, server } = device.state;
    if (session) await server.storage.cache(STORAGE_KEYS.keySeenBy, session.userId);
    return undefined;
  }

  async function chooseServer(address: string): Promise<string | undefined> {
    const { signal } = begin();
    const found = await checkServer(device, address);
    if (signal.aborted) return undefined;
    if (found.problem) return t.server.problems[found.problem];
    await switchServer(device, found.url);
    const invitation = readInvitation(address);
    if (invitation?.serverUrl) await holdInviteCode(device, invitation.code);
    setStep("start");
    return undefined;
  }

  return { step, goTo, failed, withStoredKey, withName, withTypedKey, chooseServer };
}

import { accountKeySchema, displayNameSchema, readInvitation } from "@garbage/protocol";
import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";

import { ACCOUNT_KEY_QUERY } from "@/components/key-copy";
import { showDialog } from "@/components/ui/overlays/dialog";
import { showToast } from "@/components/ui/overlays/toast";
import { type RememberedAccount, readKeyCookie } from "@/lib/account/key-cookie";
import { checkServer, holdInviteCode, switchServer } from "@/lib/account/server";
import { type Attempt, signIn, signUp } from "@/lib/account/sign-in";
import { forgetAccount } from "@/lib/account/sign-out";
import { isApiError } from "@/lib/api/request";
import { useMessages } from "@/lib/messages";
import { textProblem } from "@/lib/messages/wording";
import { randomId } from "@/lib/platform/random-id";
import { STORAGE_KEYS } from "@/lib/storage/keys";
import { foldName } from "@/lib/store/fold-name";
import { device } from "@/lib/store/store";

/**
 * Besides "name", two steps ask for a name. "renew" follows a stored key that the server has no
 * account for. "returning" first offers the account that the browser's cookies still hold.
 */
type Step = "start" | "name" | "renew" | "returning" | "key" | "server" | "forget";

export type SignIn = {
  step: Step;
  /** Cancels whatever is under way. */
  goTo: (step: Step) => void;
  failed: boolean;
  remembered?: RememberedAccount;
  withStoredKey: () => Promise<void>;
  withRememberedKey: () => Promise<void>;
  forget: () => Promise<void>;
  /** These resolve to what is wrong with the text, if anything. */
  withName: (name: string) => Promise<string | undefined>;
  withTypedKey: (key: string) => Promise<string | undefined>;
  chooseServer: (address: string) => Promise<string | undefined>;
};

export function useSignIn(): SignIn {
  const t = useMessages();
  const [step, setStep] = useState<Step>("start");
  const [failed, setFailed] = useState(false);
  const [remembered, setRemembered] = useState<RememberedAccount>();
  const queryClient = useQueryClient();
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

  /** The account in the browser's cookies, or null. Undefined, with the error shown, on failure. */
  async function recall({
    server,
    signal,
  }: Required<Attempt>): Promise<RememberedAccount | null | undefined> {
    const account = await readKeyCookie(server).catch(() => undefined);
    if (signal.aborted) return undefined;
    if (account === undefined) setFailed(true);
    return account;
  }

  async function mayReplaceKey(stored: string | null | undefined, next?: string): Promise<boolean> {
    const question = {
      title: t.signIn.replaceKeyTitle,
      body: t.signIn.replaceKeyBody,
      action: t.signIn.replaceKey,
      cancel: t.common.cancel,
    };
    return !stored || stored === next || showDialog(question);
  }

  async function openAccount(attempt: Required<Attempt>, key: string): Promise<void> {
    if (await isUnknownKey(attempt, signIn(device, key, undefined, attempt))) setStep("renew");
  }

  async function withStoredKey(): Promise<void> {
    const attempt = begin();
    if (!attempt.server.connection.serverUrl) return setStep("server");
    const key = await attempt.server.accountKey.read();
    if (key) return openAccount(attempt, key);

    const account = await recall(attempt);
    if (account === undefined) return;
    if (account === null) return setStep("name");
    // Sign an owner straight in. A member who makes a second account by mistake can be invited
    // again, but an owner cannot.
    if (account.isOwner) return openAccount(attempt, account.key);
    setRemembered(account);
    setStep("returning");
  }

  async function withRememberedKey(): Promise<void> {
    if (remembered) await openAccount(begin(), remembered.key);
  }

  async function withName(name: string): Promise<string | undefined> {
    const problem = textProblem(displayNameSchema, name, t);
    if (problem) return problem;
    if (step === "returning" && remembered && foldName(name) === foldName(remembered.displayName)) {
      await withRememberedKey();
      return undefined;
    }
    const attempt = begin();
    // Always with a new key: whoever had the old one may have kept a copy.
    if (step === "renew" || (await mayReplaceKey(await attempt.server.accountKey.read())))
      await isUnknownKey(attempt, signUp(device, await randomId(), name, attempt));
    return undefined;
  }

  async function forget(): Promise<void> {
    await forgetAccount(device);
    await queryClient.invalidateQueries({ queryKey: [ACCOUNT_KEY_QUERY] });
    goTo("start");
    showToast(t.signIn.forgotten);
  }

  async function withTypedKey(typed: string): Promise<string | undefined> {
    const key = accountKeySchema.safeParse(typed).data;
    if (!key) return t.signIn.keyMalformed;
    const attempt = begin();
    const stored = await attempt.server.accountKey.read();
    const inCookies = stored ? null : await recall(attempt);
    if (inCookies === undefined) return undefined;
    if (!(await mayReplaceKey(stored ?? inCookies?.key, key))) return undefined;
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

  return {
    step,
    goTo,
    failed,
    remembered,
    withStoredKey,
    withRememberedKey,
    forget,
    withName,
    withTypedKey,
    chooseServer,
  };
}

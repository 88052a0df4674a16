import { tidyCode } from "./code";

/** Without the look-alikes 0, O, 1, I and L. */
export const INVITE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";
export const INVITE_CODE_LENGTH = 8;

export type Invitation = { code: string; serverUrl?: string };

const CODE = `[${INVITE_ALPHABET}]{${INVITE_CODE_LENGTH}}`;
const WHOLE_CODE = new RegExp(`^${CODE}$`);
const LINK = new RegExp(
  `(https?://[\\w.:/~%[\\]-]{1,300})/join/?(?:\\?[\\w.=&%-]{0,300})?#(${CODE})`,
  "gi",
);

/**
 * The code is in the fragment, which a browser never sends, so no server or proxy logs it. The
 * query makes LINE open the phone's browser, since an account made in LINE's built-in one is stuck
 * there.
 */
export function inviteLink(serverUrl: string, code: string): string {
  return `${serverUrl}/join?openExternalBrowser=1#${code}`;
}

/**
 * Finds the invitation in a typed code, a link, or a whole shared message. The last match counts,
 * since a message starts with the household's name, which can look like a code or a link.
 */
export function readInvitation(text: string): Invitation | undefined {
  const typed = tidyCode(text);
  if (WHOLE_CODE.test(typed)) return { code: typed };
  const plain = text.normalize("NFKC");
  const [, serverUrl, linked] = [...plain.matchAll(LINK)].at(-1) ?? [];
  if (linked) return { code: linked.toUpperCase(), serverUrl };
  const code = plain.split(/[^a-z\d]+/i).findLast((word) => WHOLE_CODE.test(word));
  return code ? { code } : undefined;
}

import { expect, test } from "vitest";

import { inviteLink, readInvitation } from ".";

const code = "AB23CD45";
const serverUrl = "https://home.example:8443/garbage";
const link = inviteLink(serverUrl, code);

test("a link asks LINE for the phone's own browser, and keeps the code out of the query", () => {
  expect(new URL(link)).toMatchObject({ search: "?openExternalBrowser=1", hash: `#${code}` });
});

test.each([
  [" ａｂ２３-cd45\n", { code }],
  [link, { code, serverUrl }],
  [`Join “HAPPY234” with the code ${code}, or open ${link}.\nSent at 7`, { code, serverUrl }],
  [`「http://a.b/join#22222222」に参加。招待コード：${code}${link}よろしく`, { code, serverUrl }],
  [`${serverUrl}/join/?openExternalBrowser=1&utm_source=line#${code}`, { code, serverUrl }],
  [`${serverUrl}/join#${code}`, { code, serverUrl }],
  // Messages without a link.
  [`Join “HAPPY234” in Garbage Day with the invite code ${code}`, { code }],
  [`ごみの日アプリで「わが家」に参加してください。招待コード：${code}`, { code }],
  ["Saturday is the day", undefined],
  [`${code}6`, undefined],
  ["", undefined],
])("%j is read as %j", (text, invitation) => {
  expect(readInvitation(text)).toEqual(invitation);
});

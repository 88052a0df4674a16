import { setStringAsync } from "expo-clipboard";
import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import * as SecureStore from "expo-secure-store";
import { Alert, Share } from "react-native";

import * as dayAgenda from "@/lib/dates/day-agenda";
import { STORAGE_KEYS } from "@/lib/storage/keys";
import { device } from "@/lib/store/store";

import { ACCOUNT, answer, launch, press, resumeAt, settle, typeOf, weekly } from "./app";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));

const KEY = "ab12".repeat(8);
const signingIn = {
  "GET /health": { status: "ok", apiLevel: 3 },
  "POST /auth/session": { token: "new", user: ACCOUNT.user },
  "GET /me": { ...ACCOUNT, household: null },
};
const sentTo = (host) =>
  fetch.mock.calls.map(([request]) => request).filter(({ url }) => new URL(url).host === host);

async function enter(label, text, action = "Continue") {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await press(action);
}

beforeEach(() => SecureStore.setItemAsync("account-key", KEY));

test("the first sign-in keeps a new key in secure storage, and sends that", async () => {
  await SecureStore.deleteItemAsync("account-key");
  const app = await launch({
    signedIn: false,
    replies: {
      "POST /auth/session": { token: "new", user: ACCOUNT.user },
      "GET /me": { ...ACCOUNT, household: null },
    },
  });
  await press("Sign in");
  fireEvent.changeText(screen.getByLabelText("Your name"), "Owner");
  await press("Continue");
  const [request] = fetch.mock.calls.find(([{ method }]) => method === "POST");
  const key = await SecureStore.getItemAsync("account-key");
  expect(key).toMatch(/^[0-9a-f]{32}$/);
  expect([request.url, await request.json()]).toEqual([
    "http://backend.test/api/v1/auth/session",
    { credential: key, displayName: "Owner" },
  ]);
  expect(app.getPathname()).toBe("/onboarding/household");
});

test("Sign-in checks another server's address, and goes back to the built-in one", async () => {
  const replies = { "GET /health": { status: "ok" } };
  await launch({ signedIn: false, replies });
  await press("Server: http://backend.test");
  // A server that has moved cannot be switched back to, so this is the last chance.
  await press("Copy key");
  expect(setStringAsync).toHaveBeenLastCalledWith("AB12 ".repeat(8).trim());
  await enter("Server address", "http://chosen.test");
  expect(screen.getByText(/Plain HTTP/)).toBeOnTheScreen();
  await enter("Server address", "chosen.test");
  expect(screen.getByText(/too old/)).toBeOnTheScreen();
  Object.assign(replies, signingIn);
  await press("Continue");
  expect(screen.getByText(/No email or password/)).toBeOnTheScreen();
  expect(sentTo("chosen.test").some(({ url }) => url.includes("/holidays"))).toBe(true);

  await press("Server: chosen.test");
  await press("Go back to http://backend.test");
  expect(screen.getByText(/Sign in opens the account that was last used/)).toBeOnTheScreen();
});

test("a link to another server asks first, and its code waits through sign-in", async () => {
  const link = "/join?server=https%3A%2F%2Finvited.test&code=AB23CD45";
  const replies = { "GET /health": signingIn["GET /health"] };
  const app = await launch({ path: link, replies });
  expect(screen.getByText("This invite is for invited.test")).toBeOnTheScreen();
  await press("Cancel");
  expect([app.getPathname(), sentTo("invited.test")]).toEqual(["/today", []]);

  await act(async () => router.navigate(link));
  await press("Use this server");
  await settle();
  expect(screen.getByText(/invite code AB23CD45 on invited.test/)).toBeOnTheScreen();
  Object.assign(replies, signingIn);
  await press("Sign in");
  await enter("Your name", "Owner");
  expect(screen.getByLabelText("Invite code")).toHaveDisplayValue("AB23CD45");
  const sent = await Promise.all(
    sentTo("invited.test").map(
      async (request) => `${request.headers.get("authorization")} ${await request.text()}`,
    ),
  );
  expect(sent.join()).toContain("credential");
  expect(sent.join()).not.toMatch(new RegExp(`${KEY}|Bearer token`));
  expect(await SecureStore.getItemAsync("account-key")).toBe(KEY);

  await enter("Invite code", "Join us: https://third.test/join#22223333", "Join household");
  expect(screen.getByText("This invite is for third.test")).toBeOnTheScreen();
  await press("Cancel");
  expect([app.getPathname(), sentTo("third.test"), router.canGoBack()]).toEqual([
    "/onboarding/household",
    [],
    false,
  ]);
});

test("an owner is offered their key once, and again before another account replaces it", async () => {
  const replies = {};
  await launch({ path: "/settings", replies });
  await press("Copy key");
  expect(setStringAsync).toHaveBeenLastCalledWith("AB12 ".repeat(8).trim());
  expect(screen.queryByText(/Keep a copy of your account key/)).toBeNull();

  await press("Sign out");
  expect(screen.getByText("Sign in opens the account of Owner.")).toBeOnTheScreen();
  await press("Make a new account");
  expect(screen.getByRole("button", { name: "Copy key" })).toBeOnTheScreen();
  Object.assign(replies, signingIn);
  await enter("Your name", "Owner");
  expect(Alert.alert.mock.lastCall[0]).toBe("Replace this device's key?");
  await answer("Cancel");
  expect(await SecureStore.getItemAsync("account-key")).toBe(KEY);
  await press("Continue");
  await answer("Replace");
  expect(await SecureStore.getItemAsync("account-key")).not.toBe(KEY);
});

test("Sign out offers to forget the account, which takes its key out of secure storage", async () => {
  await launch({ path: "/settings" });
  await press("Sign out");
  await press("Forget this account here");
  await press("Forget the account");
  await answer("Cancel");
  expect(await SecureStore.getItemAsync("account-key")).toBe(KEY);
  await press("Forget the account");
  await answer("Forget");
  expect(await SecureStore.getItemAsync("account-key")).toBeNull();
  expect(screen.queryByText(/Owner/)).toBeNull();
  await press("Sign in");
  expect(screen.getByLabelText("Your name")).toBeOnTheScreen();
});

test("a spent invite shows its error, and is not kept for the next launch", async () => {
  await launch({ replies: signingIn });
  await act(async () => router.navigate("/join?code=AB23CD45"));
  await settle();
  expect(await device.storage.read(STORAGE_KEYS.inviteCode)).toBe("AB23CD45");
  fetch.mockResolvedValueOnce(new Response('{"code":"code_not_valid"}', { status: 422 }));
  await press("Join household");
  expect(screen.getByText("Code not valid")).toBeOnTheScreen();
  expect(await device.storage.read(STORAGE_KEYS.inviteCode)).toBeNull();
});

test("a user who has no household is told of none when deleting the account", async () => {
  await launch({ replies: signingIn });
  await press("Delete account");
  expect(Alert.alert.mock.lastCall[1]).toBe(
    "Your account and settings are deleted. This cannot be undone.",
  );
});

test("an invite code goes to the system share sheet", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({});
  const invite = { code: "AB23CD45", expiresAt: "2027-01-12T21:00:00.000Z" };
  await launch({ path: "/household", replies: { "POST /households/home/invites": invite } });
  await press("Create invite code");
  await press("Share code");
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining("AB23CD45") });
  expect(screen.getByText("Works once, until Wed, Jan 13 06:00")).toBeOnTheScreen();
});

test("an open code comes with the sentence that links a speaker", async () => {
  const codeExpiresAt = "2027-01-05T21:10:00.000Z";
  const links = [{ id: "new", status: "pending", linkCode: "123456", codeExpiresAt }];
  await launch({ path: "/voice", replies: { "GET /voice-links": links } });
  expect(screen.getByText("“link garbage code 123456”")).toBeOnTheScreen();
});

test("speakers are named so that they can be told apart", async () => {
  const ids = ["living-room-speaker", "grandmas-room-speaker", `amzn1.ask.${"A".repeat(200)}4XQ7`];
  const linked = { status: "linked", linkedAt: ACCOUNT.user.createdAt };
  const links = ids.map((id) => ({ ...linked, id, assistantUserId: id }));
  await launch({ path: "/voice", replies: { "GET /voice-links": links } });
  expect(screen.getAllByText(/^Speaker /).map(({ props }) => props.children)).toEqual([
    "Speaker living-room-speaker",
    "Speaker grandmas-room-speaker",
    "Speaker amzn1.as…AAAA4XQ7",
  ]);
});

test("Settings does not take a schedule that has not loaded for one with nothing due", async () => {
  await launch({ path: "/settings", reminder: { enabled: true } });
  expect(screen.getByText(/Nothing is due in the next 60 days/)).toBeOnTheScreen();
  await act(async () => device.set({ snapshot: null }));
  expect(screen.queryByText(/Nothing is due/)).toBeNull();
});

test("the recovery screen gets past stored data that breaks the app, and keeps the edit and the key", async () => {
  const replies = {};
  const types = [typeOf("Cans", weekly(4))];
  await launch({ path: "/schedule/Cans", types, replies });
  await enter("Name", "Tins", "Save");

  const quiet = jest.spyOn(console, "error").mockImplementation(() => {});
  const { account } = device.state;
  const broken = { ...account, household: { ...account.household, timezone: "Nowhere/Land" } };
  await device.storage.write(STORAGE_KEYS.account("me"), broken);
  await act(async () => device.set({ account: broken }));
  await resumeAt("2027-01-07 06:00");
  await press("Try again");
  await press("It keeps happening");
  Object.assign(replies, { "GET /me": ACCOUNT, "GET /households/home/types": types });
  await press("Reload");
  await settle();
  quiet.mockRestore();
  expect(screen.getByLabelText("Today")).toHaveTextContent(/Tins/);
  expect(device.state.outbox).toMatchObject([{ fields: { name: "Tins" }, status: "queued" }]);
  expect(await SecureStore.getItemAsync("account-key")).toBe(KEY);
});

test("a rendering error shows the recovery screen and keeps the outbox", async () => {
  await launch({ path: "/schedule/Cans", types: [typeOf("Cans", weekly(4))] });
  await enter("Name", "Tins", "Save");

  const quiet = jest.spyOn(console, "error").mockImplementation(() => {});
  const broken = jest.spyOn(dayAgenda, "agendaOn").mockImplementation(() => {
    throw new Error("broken");
  });
  await resumeAt("2027-01-07 06:00");
  expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
  broken.mockRestore();
  quiet.mockRestore();
  await press("Try again");
  expect(screen.getByLabelText("Today")).toHaveTextContent(/Tins/);
  expect(device.state.outbox).toMatchObject([{ fields: { name: "Tins" }, status: "queued" }]);
});

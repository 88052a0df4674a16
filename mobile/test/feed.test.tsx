import { File } from "expo-file-system";
import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { shareAsync } from "expo-sharing";
import { Linking, Share } from "react-native";

import { device } from "@/lib/store/store";

import { ACCOUNT, answer, launch, press, settle, typeOf, weekly } from "./app";
import { chooseTime, flip } from "./reminding";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const CALENDAR = "BEGIN:VCALENDAR\r\nSUMMARY:びん\r\nEND:VCALENDAR\r\n";
const cans = typeOf("Cans", weekly(4));

/** Answers the feed's routes, and leaves the others to `replies`. */
function serveFeed() {
  const server = { path: null, made: 0, losesReplies: false, file: CALENDAR };
  const others = fetch.getMockImplementation();
  fetch.mockImplementation(async (request) => {
    if (request.url.endsWith("/me/calendar.ics")) return new Response(server.file);
    if (!request.url.endsWith("/me/calendar-feed")) return others(request);
    if (request.method === "POST") server.path = `/feed-${(server.made += 1)}`;
    if (request.method === "DELETE") server.path = null;
    if (request.method !== "GET" && server.losesReplies) throw new TypeError("Network failed");
    return new Response(JSON.stringify({ path: server.path }));
  });
  return server;
}

const shownLink = () => screen.queryByTestId("feed-link")?.props.children;

test("a link is made, shared, and replaced or ended only after a question", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({});
  await launch({ path: "/settings" });
  const server = serveFeed();
  await press("Calendar feed");
  expect(server.path).toBeNull();
  await press("Create link");
  await press("Share link");
  expect(share).toHaveBeenCalledWith({ message: "http://backend.test/feed-1" });

  await press("Replace link");
  await answer("Cancel");
  await press("End link");
  await answer("Cancel");
  expect(server.path).toBe("/feed-1");
  await press("Replace link");
  await answer("Replace");
  expect(shownLink()).toBe("http://backend.test/feed-2");
  await press("End link");
  await answer("End");
  expect([server.path, shownLink()]).toEqual([null, undefined]);
});

test("Subscribe opens a webcal link with the chosen alarms, and an evening is after noon", async () => {
  const open = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  const replies = { "GET /me/calendar-feed": { path: "/secret" } };
  await launch({ path: "/feed", replies, reminder: { time: "06:45", eveningTime: "05:00" } });
  await flip("In the morning", true);
  await flip("The evening before", true);
  expect(shownLink()).toBe("http://backend.test/secret?morning=06:45&evening=20:00");
  await chooseTime(9, 30, /^Evening alarm/);
  await flip("In the morning", false);
  await press("Subscribe");
  expect(open).toHaveBeenLastCalledWith("webcal://backend.test/secret?evening=21:30");

  open.mockRejectedValue(new Error("No Activity found to handle Intent"));
  await press("Subscribe");
  expect(screen.getByText(/^No app on this phone takes subscriptions/)).toBeOnTheScreen();
});

test("the link shown is the server's, with another device at work or a reply lost", async () => {
  await launch({ path: "/feed" });
  expect(screen.getByText(/^Could not check your link/)).toBeOnTheScreen();
  const server = serveFeed();
  await press("Try again");
  server.path = "/from-the-tablet";
  await press("Create link");
  expect([server.made, shownLink()]).toEqual([0, "http://backend.test/from-the-tablet"]);

  server.losesReplies = true;
  await press("Replace link");
  await answer("Replace");
  expect(shownLink()).toBe("http://backend.test/feed-1");
  expect(screen.queryByText(/did not work/)).toBeNull();

  fetch.mockRejectedValue(new TypeError("Network failed"));
  await press("End link");
  await answer("End");
  expect(screen.getByText(/did not work/)).toBeOnTheScreen();
});

test("the file goes to the share sheet only once it can hold this device's edits", async () => {
  const replies = {};
  await launch({ path: "/schedule/Cans", types: [cans], replies });
  const server = serveFeed();
  fireEvent.changeText(screen.getByLabelText("Name"), "Tins");
  await press("Save");
  act(() => router.navigate("/feed"));
  await settle();
  await press("Save as a file");
  expect(shareAsync).not.toHaveBeenCalled();

  replies["GET /me"] = ACCOUNT;
  replies["GET /households/home/types"] = [cans];
  replies["PUT /types/Cans"] = { applied: true, type: { ...cans, name: "Tins" } };
  server.file = "<html>Sign in to the Wi-Fi</html>";
  await press("Save as a file");
  expect(shareAsync).not.toHaveBeenCalled();

  server.file = CALENDAR;
  await press("Save as a file");
  await press("Save as a file");
  expect([shareAsync.mock.calls.length, server.path, device.state.outbox]).toEqual([2, null, []]);
  const [uri, options] = shareAsync.mock.lastCall;
  expect([uri, options]).toEqual([expect.stringMatching(/\.ics$/), { mimeType: "text/calendar" }]);
  expect(await new File(uri).text()).toBe(CALENDAR);
});

test("a share sheet that is closed says nothing, and one that fails says so", async () => {
  const share = jest
    .spyOn(Share, "share")
    .mockClear()
    .mockResolvedValue({ action: "dismissedAction" });
  await launch({ path: "/feed", replies: { "GET /me/calendar-feed": { path: "/secret" } } });
  await press("Share link");
  expect(share).toHaveBeenCalledTimes(1);
  expect(screen.queryByText(/copied|try again/i)).toBeNull();
  share.mockRejectedValue(new Error("No activity"));
  await press("Share link");
  expect(screen.getByText(/try again/i)).toBeOnTheScreen();
});

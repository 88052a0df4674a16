import { getLocales } from "expo-localization";
import * as Notifications from "expo-notifications";
import { act, screen } from "expo-router/testing-library";
import { defineTask } from "expo-task-manager";
import { ScrollView } from "react-native";

import { shownOf } from "@/lib/store/selectors";
import { device } from "@/lib/store/store";
import { submit } from "@/lib/sync/edits";

import { ACCOUNT, japan, launch, press, resumeAt, settle, typeOf, weekly } from "./app";
import { chooseTime, firstOf, flip, launchReminding, pending, types } from "./reminding";

const { system } = Notifications;

async function edit(kind, id, changes) {
  const base = shownOf(device.state, { kind, id });
  await act(async () => void submit(device, [{ kind, id, base, fields: { ...base, ...changes } }]));
  await settle();
}

test("reminding on empty days fills all 60, which stays under iOS's 64", async () => {
  await launchReminding();
  await flip("Remind even when nothing is due", true);
  expect(pending()).toHaveLength(61);
  expect(firstOf(2)[1]).toEqual([japan("2027-01-07 07:00"), "Nothing to put out today"]);
  await resumeAt("2027-02-20 06:00");
  expect(pending().length).toBeLessThanOrEqual(64);
  expect(pending().at(-1).trigger.date).toBe(japan("2027-04-21 07:00"));
});

test("an offline edit changes the reminders at once", async () => {
  await launchReminding();
  await edit("type", "Cans", { name: "Tins", rules: weekly(4) });
  expect(firstOf(2)).toEqual([
    [japan("2027-01-06 07:00"), "Plastic"],
    [japan("2027-01-07 07:00"), "Tins"],
  ]);
});

test("a time that has passed is not scheduled", async () => {
  await launchReminding();
  await chooseTime(5, 55);
  expect(firstOf(1)).toEqual([[japan("2027-01-13 05:55"), "Plastic・Cans"]]);
});

test("a day that has had its reminder gets no second one", async () => {
  await launchReminding();
  system.pending.delete("2027-01-06");
  await resumeAt("2027-01-06 07:10");
  await chooseTime(8, 0);
  await flip("Daily reminder", false);
  expect(pending()).toEqual([]);
  await flip("Daily reminder", true);
  expect(firstOf(1)).toEqual([[japan("2027-01-13 08:00"), "Plastic・Cans"]]);
});

test("an alarm that the system is still holding back is not cancelled", async () => {
  await launchReminding();
  await resumeAt("2027-01-06 07:10");
  expect(firstOf(1)).toEqual([[japan("2027-01-06 07:00"), "Plastic・Cans"]]);
});

test("the background task brings in another member's edit", async () => {
  const replies = {};
  await launchReminding({ replies });
  replies["GET /me"] = { ...ACCOUNT, reminder: { ...ACCOUNT.reminder, enabled: true } };
  replies["GET /households/home/types"] = [typeOf("Glass", weekly(5))];
  screen.unmount();
  const [[, task]] = defineTask.mock.calls;
  await task();
  expect(firstOf(1)).toEqual([[japan("2027-01-08 07:00"), "Glass"]]);
});

test("a session that the server loses while the app is closed asks to open it, at the next reminder's time", async () => {
  await launchReminding();
  const [next] = pending();
  screen.unmount();
  fetch.mockImplementation(async () => new Response('{"code":"unauthenticated"}', { status: 401 }));
  const [[, task]] = defineTask.mock.calls;
  await task();
  await task();
  expect(device.state.session).toBeNull();
  expect(pending()).toMatchObject([
    { trigger: next.trigger, content: { title: "Keep your reminders coming" } },
  ]);
});

test("signing out cancels them all", async () => {
  await launchReminding();
  expect(pending()).not.toEqual([]);
  await press("Sign out");
  expect(pending()).toEqual([]);
});

test("being removed cancels them all", async () => {
  const replies = {};
  await launchReminding({ replies });
  replies["GET /me"] = {
    ...ACCOUNT,
    household: null,
    reminder: { ...ACCOUNT.reminder, enabled: true },
  };
  await act(() => jest.advanceTimersByTimeAsync(6000));
  expect(pending()).toEqual([]);
  expect(screen.getByText(/You are no longer in “Home”/)).toBeOnTheScreen();
});

test.each(["/settings", "/household"])("tapping a reminder opens Today from %s", async (path) => {
  const app = await launchReminding({ path });
  await act(async () => system.tapListeners.forEach((listener) => listener({})));
  await settle();
  expect(app.getPathname()).toBe("/today");
});

test("Today goes to its top from a reminder, on a new day and on a second tap of its tab", async () => {
  await launchReminding({ path: "/today" });
  const { scrollTo } = ScrollView.prototype;
  const [tabs] = screen.UNSAFE_root.findAll(({ props }) => props.onTabSelected);
  const { selectedScreenKey } = tabs.props.navStateRequest;
  const tap = { nativeEvent: { selectedScreenKey, provenance: 1, actionOrigin: "user" } };
  for (const [step, scrolls] of [
    [() => resumeAt("2027-01-06 21:00"), 0],
    [() => resumeAt("2027-01-07 06:00"), 1],
    [() => act(async () => system.tapListeners.forEach((listener) => listener({}))), 1],
    [() => act(async () => tabs.props.onTabSelected(tap)), 1],
  ]) {
    scrollTo.mockClear();
    await step();
    await settle();
    expect(scrollTo.mock.calls.filter(([{ y }]) => y === 0)).toHaveLength(scrolls);
  }
});

test.each([
  ["08:00", "2027-01-06 07:00"],
  ["06:30", "2027-01-12 20:00"],
])("with garbage out by %s, Today offers a reminder at %s, once", async (putOutBy, first) => {
  await launch({ types: [typeOf("缶", weekly(3), { putOutBy })] });
  await press("Remind me");
  expect(firstOf(1)).toEqual([[japan(first), `缶 (Cans)\nPut out by ${putOutBy.slice(1)}`]]);
  await edit("reminder", "me", { enabled: false, eveningEnabled: false });
  expect(screen.queryByText("Get a reminder?")).toBeNull();
});

test("Settings warns when the daily reminder comes after a type must be out", async () => {
  await launchReminding({ types: [typeOf("Cans", weekly(3), { putOutBy: "08:00" })] });
  expect(screen.queryByText(/too late/)).toBeNull();
  await chooseTime(8, 30);
  expect(screen.getByText(/out by 8:00, so a reminder at 8:30 comes too late/)).toBeOnTheScreen();
});

test("a reminder that goes off while the app is open shows in it, until it is switched off", async () => {
  await launchReminding();
  const toast = /^Today's garbage\sPlastic・Cans$/;
  expect(screen.queryByText(toast)).toBeNull();
  await act(async () => system.deliver("2027-01-06"));
  expect(screen.getByText(toast)).toBeOnTheScreen();
  await flip("Daily reminder", false);
  expect(system.receivedListeners.size).toBe(0);
});

test("a launch and a resume each renew the reminders once", async () => {
  const renewals = Notifications.getAllScheduledNotificationsAsync.mockClear();
  await launchReminding();
  expect(renewals).toHaveBeenCalledTimes(1);
  await resumeAt("2027-01-06 06:05");
  expect(renewals).toHaveBeenCalledTimes(2);
});

test("an evening that has had its reminder gets no second one, and the morning still comes", async () => {
  await launchReminding({ reminder: { enabled: true, eveningEnabled: true } });
  system.pending.delete("2027-01-06");
  await resumeAt("2027-01-12 20:10");
  // The system is still holding it back.
  expect(firstOf(1)).toEqual([[japan("2027-01-12 20:00"), "Plastic・Cans"]]);
  await act(async () => system.deliver("evening-2027-01-13"));
  await chooseTime(21, 0, /^Evening time/);
  expect(firstOf(2)).toEqual([
    [japan("2027-01-13 07:00"), "Plastic・Cans"],
    [japan("2027-01-17 21:00"), "Plastic"],
  ]);
});

test("a day that was announced while the clock ran ahead is announced when it comes", async () => {
  await launchReminding();
  system.pending.delete("2027-01-13");
  await resumeAt("2027-01-13 08:00");
  await resumeAt("2027-01-12 08:00");
  expect(firstOf(1)).toEqual([[japan("2027-01-13 07:00"), "Plastic・Cans"]]);
});

test("both reminders on every day stay under 64, and end by asking to open the app", async () => {
  await launchReminding({
    reminder: { enabled: true, eveningEnabled: true, remindWhenEmpty: true },
  });
  expect(firstOf(2)[1]).toEqual([japan("2027-01-06 20:00"), "Nothing to put out tomorrow"]);
  await resumeAt("2027-01-06 20:10");
  expect(pending()).toHaveLength(63);
  expect(pending().at(-1)).toMatchObject({
    content: { title: "Keep your reminders coming" },
    trigger: { date: japan("2027-02-06 07:00") },
  });
});

test("a break and a moved date, entered offline, change both reminders", async () => {
  await launchReminding({ reminder: { enabled: true, eveningEnabled: true } });
  await edit("breaks", "home", { breaks: [{ from: "2027-01-06", to: "2027-01-13" }] });
  await edit("type", "Plastic", { skippedDates: ["2027-01-18"], addedDates: ["2027-01-08"] });
  expect(firstOf(3)).toEqual([
    [japan("2027-01-07 20:00"), "Plastic"],
    [japan("2027-01-08 07:00"), "Plastic"],
    [japan("2027-01-19 20:00"), "Plastic・Cans"],
  ]);
});

test("the title asks to check the year-end break until the household has answered", async () => {
  await launchReminding({ reminder: { enabled: true, eveningEnabled: true } });
  await resumeAt("2027-12-27 06:00");
  const titles = () =>
    pending()
      .filter(({ identifier }) => /12-2[79]$/.test(identifier))
      .map(({ content }) => content.title);
  expect(titles()).toEqual([
    "Today's garbage",
    "Tomorrow's garbage: check the year-end break",
    "Today's garbage: check the year-end break",
  ]);
  await edit("breaks", "home", { collectsAtNewYear: true });
  expect(titles()).toEqual(["Today's garbage", "Tomorrow's garbage", "Today's garbage"]);
});

test("a type that this release cannot read is never passed off as not due", async () => {
  await launchReminding({ types: [...types, typeOf("Glass", [{ kind: "fullMoon" }])] });
  expect(firstOf(2)).toEqual([
    [japan("2027-01-06 07:00"), "Plastic・Cans\nUpdate the app to see the days for Glass."],
    [japan("2027-01-07 07:00"), "Update the app to see the days for Glass."],
  ]);
});

test("what the server sent to a browser does not stand for the phone's own reminder", async () => {
  const announced = { daily: "2027-01-06", evening: null };
  await launchReminding({ reminder: { enabled: true, announced } });
  expect(screen.getByText(/Next reminder: Wed, Jan 6 07:00/)).toBeOnTheScreen();
  expect(firstOf(1)).toEqual([[japan("2027-01-06 07:00"), "Plastic・Cans"]]);
});

test("the system is told to show a notification that arrives while the app is open", async () => {
  await launch();
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

test("reminders follow the device's language", async () => {
  await launchReminding();
  getLocales.mockReturnValue([{ languageCode: "fr" }, { languageCode: "ja" }]);
  await resumeAt("2027-01-06 06:05");
  getLocales.mockReturnValue([{ languageCode: "en" }]);
  expect(pending()[0].content).toMatchObject({ title: "今日のごみ", body: "Plastic・Cans" });
});

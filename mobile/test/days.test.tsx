// Today and the calendar on a phone.
import { notificationAsync } from "expo-haptics";
import { addNetworkStateListener } from "expo-network";
import { printAsync } from "expo-print";
import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { RefreshControl } from "react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { SHARED_KEYS } from "@/lib/storage/keys";
import { breaksOf } from "@/lib/store/selectors";
import { device } from "@/lib/store/store";

import { ACCOUNT, answer, launch, press, resumeAt, settle, typeOf, weekly } from "./app";

const types = [typeOf("Plastic", weekly(3))];
const TWO_TYPES = [
  typeOf("Plastic", weekly(1, 3), { skipHolidays: true, note: "Rinse" }),
  typeOf("Cans", weekly(4)),
];
const MARKUP = [typeOf("<Cans>", weekly(4), { note: "Rinse & crush" })];
const online = () => ({ "GET /me": ACCOUNT, "GET /households/home/types": types });

test("Today shows the household's day from storage, and turns on resume", async () => {
  await launch({ types: TWO_TYPES });
  expect(screen.getByRole("heading", { name: "Wednesday, January 6" })).toBeOnTheScreen();
  expect(screen.getByLabelText("Today")).toHaveTextContent(/Plastic.*Rinse/);
  expect(screen.getByLabelText("Tomorrow")).toHaveTextContent(/Cans/);
  expect(router.canGoBack()).toBe(false);
  await resumeAt("2027-01-11 00:00");
  expect(screen.getByLabelText("Today")).toHaveTextContent(
    /Nothing to put out today.*Skipped for the holiday: Plastic/,
  );
});

test.each(["/today", "/calendar", "/schedules"])(
  "a pull on %s syncs, and its spinner stops",
  async (path) => {
    const replies = online();
    await launch({ path, types, replies });
    replies["GET /households/home/types"] = [typeOf("Cans", weekly(3))];
    const control = () =>
      screen.UNSAFE_getAllByType(RefreshControl)[
        ["/today", "/calendar", "/schedules"].indexOf(path)
      ];
    act(() => control().props.onRefresh());
    expect(control().props.refreshing).toBe(true);
    await settle();
    expect(control().props.refreshing).toBe(false);
    expect(device.state.snapshot.types).toMatchObject([{ name: "Cans" }]);
  },
);

test("losing the network shows the banner at once, and losing only the internet does not", async () => {
  await launch({ types, replies: online() });
  const [report] = addNetworkStateListener.mock.lastCall;
  act(() => report({ isConnected: true, isInternetReachable: false }));
  expect(screen.queryByText(/You are offline/)).toBeNull();
  act(() => report({ isConnected: false }));
  expect(screen.getAllByText(/You are offline/)).not.toEqual([]);
  // The server still answers, so the app does not count as offline.
  await settle();
  expect(screen.queryByText(/You are offline/)).toBeNull();
});

test("a break is entered and deleted offline, with a haptic for each save and for a failure", async () => {
  const app = await launch({ types });
  notificationAsync.mockClear();
  await press("No thanks");
  await press("Does collection stop at New Year?");
  await press("Change");
  await press("Wednesday, December 29, 2027", "checkbox");
  jest.spyOn(device.storage, "writeAll").mockRejectedValueOnce(new Error("The disk is full"));
  await press("Save");
  expect([app.getPathname(), notificationAsync.mock.calls]).toEqual(["/breaks/edit", [["error"]]]);
  await press("Save");
  expect([app.getPathname(), notificationAsync.mock.lastCall]).toEqual(["/today", ["success"]]);
  expect(breaksOf(device.state).breaks).toMatchObject([{ from: "12-29", to: "01-03" }]);

  act(() => router.navigate("/breaks"));
  await press(/^Dec 29 – Jan 3/);
  await press("Delete break");
  await answer("Delete");
  expect([app.getPathname(), breaksOf(device.state).breaks]).toEqual(["/breaks", []]);
});

test("Today takes smaller chips until the platform says that they fit", async () => {
  await launch({ types: TWO_TYPES });
  const name = () => screen.getAllByText("Plastic")[0];
  const layOut = (height) => fireEvent(name(), "layout", { nativeEvent: { layout: { height } } });
  expect(name()).toHaveStyle({ fontSize: 24 });
  // The last is a note that the user has opened.
  for (const height of [5000, 300, 5000]) layOut(height);
  expect(name()).toHaveStyle({ fontSize: 19 });
});

test("the calendar turns on a swipe, and a day opens its sheet", async () => {
  const app = await launch({ path: "/calendar", types: TWO_TYPES });
  const drag = { translationX: -400, velocityX: 0 };
  act(() =>
    fireGestureHandler(getByGestureTestId("month-swipe"), [
      { state: State.ACTIVE, ...drag },
      { state: State.END, ...drag },
    ]),
  );
  await settle();
  await press("Wednesday, February 3, 2027, Plastic");
  expect(app.getPathname()).toBe("/day/2027-02-03");
  await press("Rinse");
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Plastic");
});

test("a date is moved from the sheet without a network, and the sheet says so", async () => {
  await launch({ path: "/calendar", types: MARKUP });
  await press("Names", "radio");
  expect(await device.sharedStorage.read(SHARED_KEYS.calendarView)).toBe("names");
  await press("Thursday, January 7, 2027, <Cans>");
  await press("Change this day");
  await press("Move to another day");
  await press("Friday, January 8, 2027", "radio");
  expect(screen.getByText("“<Cans>” moved to Fri, Jan 8.")).toBeOnTheScreen();
  expect(screen.getByText(/^Saved on this device/)).toBeOnTheScreen();
  expect(device.state.outbox).toMatchObject([
    { fields: { movedDates: { "2027-01-07": "2027-01-08" } } },
  ]);
});

test("Print gives the system A4 pages. Closing its dialog is no failure, and a fault is", async () => {
  await launch({ path: "/calendar", types: MARKUP });
  await press("Next month");
  await press("Print");
  await press("February 2027");
  const [{ html, ...paper }] = printAsync.mock.lastCall;
  expect(paper).toMatchObject({ width: 595, height: 842, textZoom: 100 });
  expect(html.match(/<h1>.*?<\/h1>/g)).toEqual(["<h1>February 2027</h1>"]);
  expect(html).toContain("&lt;Cans&gt;</b>&ensp;Rinse &amp; crush");

  printAsync.mockRejectedValueOnce({ code: "ERR_PRINT_INCOMPLETE" });
  await press(/^The next 12 months/);
  expect(printAsync.mock.lastCall[0].html.match(/<h1>/g)).toHaveLength(12);
  expect(screen.queryByText(/^Could not/)).toBeNull();

  printAsync.mockRejectedValueOnce({ code: "ERR_PRINTING_JOB_FAILED" });
  await press("February 2027");
  expect(screen.getByText("Could not open the print dialog. Try again.")).toBeOnTheScreen();
});

test("a calendar that is opened anew starts on today's month", async () => {
  await launch({ path: "/calendar", types });
  await press("Next month");
  expect(screen.getByText(/^Feb\w* 2027$/)).toBeOnTheScreen();
  await screen.unmount();
  await launch({ path: "/calendar", types });
  expect(screen.getByText(/^Jan\w* 2027$/)).toBeOnTheScreen();
});

import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import * as SecureStore from "expo-secure-store";
import { Alert, Platform, Share } from "react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import * as dayAgenda from "@/lib/dates/day-agenda";
import { typesOf } from "@/lib/store/selectors";
import { device } from "@/lib/store/store";

import { ACCOUNT, answer, launch, press, resumeAt, settle, typeOf, weekly } from "./app";

const types = [
  typeOf("Plastic", weekly(1, 3), { skipHolidays: true, note: "Rinse" }),
  typeOf("Cans", weekly(4)),
];

test("the first sign-in keeps a new key in secure storage, and sends that", async () => {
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

test("Today shows the household's day from storage, and turns on resume", async () => {
  await launch({ types });
  expect(screen.getByRole("heading", { name: "Wednesday, January 6" })).toBeOnTheScreen();
  expect(screen.getByLabelText("Today")).toHaveTextContent(/Plastic.*Rinse/);
  expect(screen.getByLabelText("Tomorrow")).toHaveTextContent(/Cans/);
  expect(router.canGoBack()).toBe(false);
  await resumeAt("2027-01-11 00:00");
  expect(screen.getByLabelText("Today")).toHaveTextContent(
    /Nothing to put out today.*Skipped for the holiday: Plastic/,
  );
});

test("the calendar turns on a swipe, and a day opens its sheet", async () => {
  const app = await launch({ path: "/calendar", types });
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

test("the native picker's day is the start date, whatever its time of day", async () => {
  const app = await launch({ path: "/schedule/new" });
  async function pick(date) {
    const picker =
      Platform.OS === "android"
        ? DateTimePickerAndroid.open.mock.lastCall[0]
        : screen.UNSAFE_getByProps({ mode: "date" }).props;
    await act(async () => picker.onValueChange({}, date));
  }
  fireEvent.changeText(screen.getByLabelText("Name"), "Paper");
  await press("Biweekly", "radio");
  await press("Friday", "radio");
  await press("Start date, Choose a date");
  await pick(new Date(2027, 0, 11, 0, 0));
  await press("Save");
  expect(screen.getByText("Jan 11 is a Monday. Choose a Friday.")).toBeOnTheScreen();
  expect(typesOf(device.state)).toEqual([]);

  await pick(new Date(2027, 0, 15, 23, 59));
  expect(screen.getByLabelText("Fri, Jan 29")).toBeOnTheScreen();
  await press("Save");
  expect(app.getPathname()).toBe("/schedules");
  expect(typesOf(device.state)[0].rules).toEqual([
    { kind: "biweekly", weekdays: [5], anchorDate: "2027-01-15" },
  ]);
});

test("closing a changed form asks with the system's dialog", async () => {
  const app = await launch({ path: "/schedules", types });
  await press(/^Cans/);
  await press("Friday", "checkbox");
  await press("Close");
  await answer("Keep editing");
  expect(app.getPathname()).toBe("/schedule/Cans");
  await press("Close");
  await answer("Discard");
  expect([app.getPathname(), device.state.outbox]).toEqual(["/schedules", []]);
});

test("a screen reader deletes a row by its action", async () => {
  await launch({ path: "/schedules", types });
  fireEvent(screen.getByRole("button", { name: /^Cans/ }), "accessibilityAction", {
    nativeEvent: { actionName: "delete" },
  });
  await settle();
  expect(Alert.alert.mock.lastCall[0]).toBe("Delete “Cans”?");
  await answer("Delete");
  expect(typesOf(device.state)).toMatchObject([{ name: "Plastic" }]);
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

test("a rendering error shows the recovery screen and keeps the outbox", async () => {
  await launch({ path: "/schedule/Cans", types });
  fireEvent.changeText(screen.getByLabelText("Name"), "Tins");
  await press("Save");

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

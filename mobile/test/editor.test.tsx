import { NO_BREAKS } from "@garbage/protocol";
import { TYPE_COLORS } from "@garbage/recurrence";
import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { Alert, Text } from "react-native";

import { typesOf } from "@/lib/store/selectors";
import { device } from "@/lib/store/store";
import { copyCalendar, editUnsavedType } from "@/lib/store/unsaved-type";

import { answer, launch, picker, press, settle, typeOf, weekly } from "./app";

const tapAt = (name, pageX, pageY) =>
  fireEvent.press(screen.getByRole("button", { name }), { nativeEvent: { pageX, pageY } });

async function openCans(rules = weekly(4)) {
  const app = await launch({ path: "/schedules", types: [typeOf("Cans", rules)] });
  act(() => router.push("/schedule/Cans"));
  await settle();
  return app;
}

test("an unsaved type is finished in the editor, with its own breaks, and is not stored", async () => {
  const app = await launch({ path: "/schedules", types: [typeOf("Cans", weekly(4))] });
  const type = { name: "Paper", rules: [{ kind: "biweekly", weekdays: [6] }] };
  const results = [];
  async function open(breaks) {
    await act(
      async () => void editUnsavedType(type, breaks).then((fields) => results.push(fields)),
    );
    await settle();
  }

  await open({ ...NO_BREAKS, breaks: [{ from: "01-23", to: "01-23" }] });
  await press("Done");
  expect(screen.getByText("Choose a date on which it is collected")).toBeOnTheScreen();
  await press("Start on Sat, Jan 9");
  expect(screen.getByLabelText("Sat, Jan 23: No collection during the break")).toBeOnTheScreen();
  await press("Done");
  expect(app.getPathname()).toBe("/schedules");

  await open(NO_BREAKS);
  await press("Close");
  const rules = [{ kind: "biweekly", weekdays: [6], anchorDate: "2027-01-09" }];
  expect(results).toMatchObject([{ name: "Paper", color: TYPE_COLORS[1], rules }, undefined]);
  expect([app.getPathname(), device.state.outbox]).toEqual(["/schedules", []]);
});

const tapDay = (name) => press(new RegExp(`${name}, 20`), "checkbox");

test("the year view opens on an unsaved type, and hands back the break that was accepted", async () => {
  await launch({ path: "/schedules" });
  const results = [];
  const options = { year: { from: "2027-12-01" }, onBreaks: (periods) => results.push(periods) };
  const type = { name: "Paper", rules: weekly(5) };
  await act(
    async () =>
      void editUnsavedType(type, NO_BREAKS, options).then((fields) => results.push(fields)),
  );
  await settle();
  await press("December 2027: 3, 10, 17, 24, 31");
  await tapDay("December 31");
  await press("Use: New Year break");
  await press("Done");
  expect(results).toMatchObject([
    [{ from: "2027-12-31", to: "2028-01-03" }],
    { ...type, skippedDates: [] },
  ]);
  expect(device.state.outbox).toEqual([]);
});

test("a calendar is copied type by type, under one picture that stays", async () => {
  const app = await launch({ path: "/schedules" });
  await act(async () => copyCalendar({ above: <Text>Picture</Text> }));
  await settle();
  const picture = screen.getByText("Picture");
  fireEvent.changeText(screen.getByLabelText("Name"), "Cans");
  await press("April 2026: no days");
  await tapDay("April 1");
  await press("Use, save and next type");
  expect(typesOf(device.state)).toMatchObject([{ name: "Cans", rules: weekly(3) }]);
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("");
  expect(picture).toBeOnTheScreen();
  await press("Close");
  expect(app.getPathname()).toBe("/schedules");
});

test("going back from the year view leads to the form", async () => {
  const app = await openCans();
  await press("Whole year");
  act(() => router.back());
  await settle();
  expect(screen.getByText("Next 5 dates")).toBeOnTheScreen();
  expect(app.getPathname()).toBe("/schedule/Cans");
});

test("a cycle's card says where it has slipped to", async () => {
  const anchorDate = "2026-12-18";
  const slips = { "2027-01-01": { to: "2027-01-09", anchorDate } };
  const type = typeOf("Cans", [{ kind: "biweekly", weekdays: [5], anchorDate }], { slips });
  await launch({ path: "/schedule/Cans", types: [type] });
  expect(screen.getByText(/^Fri, Jan 1 was moved to Sat, Jan 9/)).toBeOnTheScreen();
});

test("an unknown colour shows its error, and saves once one is chosen", async () => {
  await launch({
    path: "/schedule/Cans",
    types: [typeOf("Cans", weekly(4), { color: "#123456" })],
  });
  await press("Save");
  expect(screen.getByText("Choose one of these colors")).toBeOnTheScreen();
  expect(device.state.outbox).toEqual([]);
  await press("Green", "radio");
  fireEvent.press(screen.getByText("Skip public holidays"));
  await press("Save");
  expect(typesOf(device.state)).toMatchObject([{ color: TYPE_COLORS[2], skipHolidays: true }]);
});

test("the second half of a double tap works nothing that has come under the finger", async () => {
  const rules = [1, 2, 3].flatMap((day) => weekly(day));
  const app = await launch({
    path: "/schedule/Cans",
    types: [typeOf("Cans", rules), typeOf("Paper", rules)],
  });
  tapAt("Remove rule 1", 300, 400);
  tapAt("Remove rule 1", 303, 402);
  tapAt("Remove rule 2", 300, 600);
  await settle();
  await press("Save");
  expect(typesOf(device.state)[0].rules).toEqual(weekly(2));

  fireEvent(screen.getByRole("button", { name: "Every Tue" }), "accessibilityAction", {
    nativeEvent: { actionName: "delete" },
  });
  await settle();
  await act(async () => Alert.alert.mock.lastCall[2][1].onPress());
  tapAt("Mon, Tue & Wed", 200, 300);
  await settle();
  expect(app.getPathname()).toBe("/schedules");
  tapAt("Mon, Tue & Wed", 200, 300);
  await settle();
  expect(app.getPathname()).toBe("/schedule/Paper");
});

test("the native picker's day is the start date, whatever its time of day", async () => {
  const app = await launch({ path: "/schedule/new" });
  const pick = (date) => act(async () => picker("date").onValueChange({}, date));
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

test("the date picker opens on the stored day, and closing it changes nothing", async () => {
  const app = await openCans([{ kind: "biweekly", weekdays: [5], anchorDate: "2027-01-01" }]);
  await press(/^Start date/);
  expect(picker("date").value.toDateString()).toBe("Fri Jan 01 2027");
  Alert.alert.mockClear();
  await press("Close");
  expect([app.getPathname(), Alert.alert.mock.calls]).toEqual(["/schedules", []]);
});

test("leaving a changed form asks with the system's dialog, by Close or by going back", async () => {
  const app = await launch({ path: "/schedules", types: [typeOf("Cans", weekly(4))] });
  for (const leave of [() => press("Close"), () => (act(() => router.back()), settle())]) {
    await press("Every Thu");
    fireEvent.changeText(screen.getByLabelText("Name"), "Tins");
    Alert.alert.mockClear();
    await leave();
    await answer("Keep editing");
    expect(app.getPathname()).toBe("/schedule/Cans");
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Tins");
    Alert.alert.mockClear();
    await leave();
    await answer("Discard");
    expect([app.getPathname(), device.state.outbox]).toEqual(["/schedules", []]);
  }
});

test("a confirmation marks its destructive button, and every other way out means no", async () => {
  await openCans();
  await press(/^Delete/);
  const [, , buttons, { onDismiss }] = Alert.alert.mock.lastCall;
  expect(buttons).toMatchObject([
    { text: "Cancel", style: "cancel" },
    { text: "Delete", style: "destructive" },
  ]);
  // Android's Back, or a tap outside.
  await act(async () => onDismiss());
  await settle();
  await press(/^Delete/);
  await answer("Cancel");
  expect(device.state.outbox).toEqual([]);
  await press(/^Delete/);
  await answer("Delete");
  expect(typesOf(device.state)).toEqual([]);
});

test("a screen reader deletes a row by its action", async () => {
  await launch({
    path: "/schedules",
    types: [typeOf("Plastic", weekly(1)), typeOf("Cans", weekly(4))],
  });
  fireEvent(screen.getByRole("button", { name: /^Cans/ }), "accessibilityAction", {
    nativeEvent: { actionName: "delete" },
  });
  await settle();
  expect(Alert.alert.mock.lastCall[0]).toBe("Delete “Cans”?");
  await answer("Delete");
  expect(typesOf(device.state)).toMatchObject([{ name: "Plastic" }]);
});

import { NO_BREAKS } from "@garbage/protocol";
import { TYPE_COLORS } from "@garbage/recurrence";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { Alert } from "react-native";

import { typesOf } from "@/lib/store/selectors";
import { device } from "@/lib/store/store";
import { editUnsavedType } from "@/lib/store/unsaved-type";

import { launch, press, settle, typeOf, weekly } from "./app";

const tapAt = (name, pageX, pageY) =>
  fireEvent.press(screen.getByRole("button", { name }), { nativeEvent: { pageX, pageY } });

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

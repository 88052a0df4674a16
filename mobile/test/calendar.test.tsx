import { printAsync } from "expo-print";
import { screen } from "expo-router/testing-library";

import { SHARED_KEYS } from "@/lib/storage/keys";
import { device } from "@/lib/store/store";

import { launch, press, typeOf, weekly } from "./app";

const types = [typeOf("<Cans>", weekly(4), { note: "Rinse & crush" })];

test("a date is moved from the sheet without a network, and the sheet says so", async () => {
  await launch({ path: "/calendar", types });
  await press("Names", "radio");
  expect(await device.sharedStorage.read(SHARED_KEYS.calendarView)).toBe("names");
  await press("Thursday, January 7, 2027, <Cans>");
  await press("Change this day");
  await press("Move to another day");
  await press("Friday, January 8, 2027", "radio");
  expect(screen.getByText("“<Cans>” moved to Fri, Jan 8.")).toBeOnTheScreen();
  expect(screen.getByText(/^Saved on this device/)).toBeOnTheScreen();
  expect(device.state.outbox).toMatchObject([
    { fields: { skippedDates: ["2027-01-07"], addedDates: ["2027-01-08"] } },
  ]);
});

test("Print gives the system A4 pages. Closing its dialog is no failure, and a fault is", async () => {
  await launch({ path: "/calendar", types });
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

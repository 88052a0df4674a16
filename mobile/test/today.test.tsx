import { notificationAsync } from "expo-haptics";
import { addNetworkStateListener } from "expo-network";
import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";
import { RefreshControl } from "react-native";

import { breaksOf } from "@/lib/store/selectors";
import { device } from "@/lib/store/store";

import { ACCOUNT, answer, launch, press, settle, typeOf, weekly } from "./app";

const types = [typeOf("Plastic", weekly(3))];
const online = () => ({ "GET /me": ACCOUNT, "GET /households/home/types": types });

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
  // The server still answers, which counts for more.
  await settle();
  expect(screen.queryByText(/You are offline/)).toBeNull();
});

test("a break is entered and deleted offline, with a haptic for each save and for a failure", async () => {
  const app = await launch({ types });
  notificationAsync.mockClear();
  await press("Change");
  await press("Wednesday, December 29, 2027", "checkbox");
  jest.spyOn(device.storage, "writeAll").mockRejectedValueOnce(new Error("The disk is full"));
  await press("Save");
  expect([app.getPathname(), notificationAsync.mock.calls]).toEqual(["/breaks/edit", [["error"]]]);
  await press("Save");
  expect([app.getPathname(), notificationAsync.mock.lastCall]).toEqual(["/today", ["success"]]);
  expect(breaksOf(device.state).breaks).toEqual([{ from: "12-29", to: "01-03" }]);

  act(() => router.navigate("/breaks"));
  await press(/^Dec 29 – Jan 3/);
  await press("Delete break");
  await answer("Delete");
  expect([app.getPathname(), breaksOf(device.state).breaks]).toEqual(["/breaks", []]);
});

test("a Japanese name can wrap only between its words, and is read aloud as typed", async () => {
  await launch({ types: [typeOf("資源プラ", weekly(3))] });
  expect(screen.getByLabelText("資源プラ").props.children).toBe("資\u2060源プ\u2060ラ");
});

import { getStringAsync } from "expo-clipboard";
import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { launchImageLibraryAsync } from "expo-image-picker";
import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { Alert, Platform, Share } from "react-native";

import { NOTHING_READ } from "@/features/import/source/reading";
import { typesOf } from "@/lib/store/selectors";
import { device } from "@/lib/store/store";

import { answer, launch, press, settle, typeOf, weekly } from "./app";

jest.mock("expo-clipboard", () => ({ getStringAsync: jest.fn(), StringFormat: { HTML: "html" } }));
jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
  File: jest.fn(),
  FileMode: { ReadOnly: "r" },
  Paths: { cache: "file:///cache/app" },
}));

const names = () => typesOf(device.state).map(({ name }) => name);

/** The system's tab bar keeps Today and Schedules mounted, and each has the button. */
async function launchImport() {
  const app = await launch();
  fireEvent.press(screen.getAllByRole("button", { name: "Import from your town's leaflet" })[0]);
  await settle();
  return app;
}

/** The picker's next answer, with no size. As in Expo Go, Android cannot read the picker's own copy. */
function willPick(bytes) {
  const handle = { readBytes: jest.fn((count) => bytes.slice(0, count)), close: jest.fn() };
  const original = "content://documents/town";
  const pickersCopy = "file:///cache/DocumentPicker/town.csv";
  getDocumentAsync.mockImplementationOnce(async ({ copyToCacheDirectory = true }) => ({
    canceled: false,
    assets: [{ uri: copyToCacheDirectory ? pickersCopy : original, name: "town.csv" }],
  }));
  const readable = { size: bytes.length, open: () => handle };
  File.mockImplementation((uri) => {
    if (uri === original) return { copy: async (target) => Object.assign(target, readable) };
    return uri === pickersCopy && Platform.OS === "ios" ? readable : {};
  });
  return handle;
}

test("a Shift_JIS file from the system's picker is saved offline, once, and undone", async () => {
  const app = await launchImport();
  // 地区,缶 / 北,月 / 南,火
  const handle = willPick(
    Uint8Array.from(Buffer.from("926e8be62c8aca0d0a966b2c8c8e0d0a93ec2c89ce0d0a", "hex")),
  );
  await press("Choose a file");
  expect(handle.close).toHaveBeenCalledTimes(1);
  await press(/^南/);
  expect(names()).toEqual([]);

  const save = screen.getByRole("button", { name: "Save" });
  fireEvent.press(save);
  fireEvent.press(save);
  await settle();
  expect(app.getPathname()).toBe("/calendar");
  expect(typesOf(device.state)).toMatchObject([{ name: "缶", rules: weekly(2) }]);
  // Today has the bar too, and comes first.
  fireEvent.press(screen.getAllByRole("button", { name: "Undo" })[1]);
  await settle();
  expect(names()).toEqual([]);
});

test("a cancelled picker says nothing, a failed one says so, and a large file is not read", async () => {
  await launch({ path: "/import" });
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  await press("Choose a file");
  expect(screen.queryByText(/could not be opened/)).toBeNull();

  getDocumentAsync.mockRejectedValueOnce(new Error("Failed to read the selected document."));
  await press("Choose a file");
  expect(screen.getByText(/could not be opened/)).toBeOnTheScreen();

  const handle = willPick(new Uint8Array(3_000_000).fill(65));
  await press("Choose a file");
  expect(screen.getByText(/more than 2 MB/)).toBeOnTheScreen();
  expect(handle.readBytes.mock.calls).toEqual([[2000]]);
});

test("a shared schedule is read from the clipboard, and Back asks before it loses a choice", async () => {
  jest.spyOn(Share, "share").mockResolvedValue({ action: Share.sharedAction });
  await launch({ path: "/schedules", types: [typeOf("Cans", weekly(4))] });
  await press("Send as text");
  getStringAsync.mockResolvedValue(Share.share.mock.lastCall[0].message);
  screen.unmount();

  const app = await launchImport();
  await press("Paste copied text");
  expect(screen.getByRole("button", { name: /^Cans/ })).toHaveTextContent(/Next: Thu, Jan 7/);
  await press("Import Cans", "checkbox");
  Alert.alert.mockClear();
  act(() => router.back());
  await answer("Discard");
  expect(screen.getByRole("heading", { name: "Import a leaflet" })).toBeOnTheScreen();
  await press("Back");
  expect([app.getPathname(), Alert.alert.mock.calls.length]).toEqual(["/today", 1]);
});

test("Paste reads the clipboard's HTML, and is not misled by what a phone gives in its place", async () => {
  await launchImport();
  const willPaste = (text, html) =>
    getStringAsync.mockImplementation(async (options) =>
      options?.preferredFormat === "html" ? html : text,
    );
  willPaste(
    "缶\t毎週火曜\nびん",
    `<table><tr><td>缶</td><td rowspan="2">毎週火曜</td></tr><tr><td>びん</td></tr></table>`,
  );
  await press("Paste copied text");
  expect(screen.getByRole("button", { name: /^びん/ })).toHaveTextContent(/Every Tue/);

  await press("Back");
  willPaste("缶 金曜", Platform.OS === "ios" ? "缶 金曜" : "&#32566; &#37329;&#26332;");
  await press("Paste copied text");
  expect(screen.getByRole("button", { name: /^缶/ })).toHaveTextContent(/Every Fri/);
});

test("a PDF goes to the server with its progress shown, and its page opens above the year", async () => {
  const sender = {
    upload: {},
    open: jest.fn(),
    setRequestHeader: jest.fn(),
    send: jest.fn(),
    abort() {},
  };
  global.XMLHttpRequest = jest.fn(() => sender);
  async function reply(status, body) {
    Object.assign(sender, { status, responseText: JSON.stringify(body) });
    await act(async () => sender.onload());
    await settle();
  }
  await launchImport();
  const bytes = Uint8Array.from(Buffer.from("%PDF-1.7 0"));
  willPick(bytes);
  await press("Choose a file");
  expect(sender.open).toHaveBeenCalledWith(
    "POST",
    "http://backend.test/api/v1/households/home/leaflets",
  );
  expect(sender.setRequestHeader).toHaveBeenCalledWith("authorization", "Bearer token");
  expect(sender.send).toHaveBeenCalledWith(bytes);
  act(() => sender.upload.onprogress({ loaded: 4 }));
  expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({ now: 40 });

  await reply(429, { code: "pdf_busy" });
  expect(screen.getByText(/busy with other PDFs/)).toBeOnTheScreen();
  await press("Try again");
  const pages = [{ uri: "data:image/jpeg;base64,", width: 1680, height: 2380 }];
  await reply(200, { leaflet: { districts: [NOTHING_READ] }, pages });
  await press("Copy the days by hand");
  expect(screen.getByRole("button", { name: "Hide the leaflet" })).toBeOnTheScreen();
});

test("photos from the system's picker are shown a page at a time", async () => {
  await launch({ path: "/import" });
  const assets = ["a", "b"].map((name) => ({
    uri: `file:///${name}.jpg`,
    width: 3000,
    height: 4000,
  }));
  launchImageLibraryAsync.mockResolvedValueOnce({ canceled: false, assets });
  await press("Choose a photo");
  await press("Next page");
  expect(screen.getByLabelText("Page 2 of the leaflet")).toHaveProp("source", {
    uri: "file:///b.jpg",
  });
});

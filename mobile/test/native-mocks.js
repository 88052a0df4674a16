// Stand-ins for native modules. Where a library ships its own, that one is used.
process.env.EXPO_PUBLIC_SERVER_URL = "http://backend.test";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-reanimated/mock", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  __esModule: true,
  useReducedMotion: () => false,
}));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock("expo-notifications", () => require("./notifications"));
jest.mock("expo-symbols", () => ({
  SymbolView: () => null,
  unstable_getMaterialSymbolSourceAsync: async () => null,
}));
jest.mock("expo-network", () => ({ addNetworkStateListener: jest.fn(() => ({ remove() {} })) }));
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  selectionAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));
jest.mock("expo-print", () => ({ printAsync: jest.fn(async () => {}) }));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
  registerTaskAsync: jest.fn(async () => {}),
  BackgroundTaskResult: { Success: 1 },
}));
jest.mock("expo-intent-launcher/build/ExpoIntentLauncher", () => ({
  __esModule: true,
  default: { startActivity: jest.fn(async () => ({})) },
}));
jest.mock("expo-crypto", () => ({
  getRandomBytesAsync: async (count) => require("node:crypto").randomBytes(count),
}));
jest.mock("expo-localization", () => ({
  getLocales: jest.fn(() => [{ languageCode: "en" }]),
  useCalendars: () => [{ timeZone: "America/Los_Angeles" }],
}));
jest.mock("expo-secure-store", () => {
  const items = new Map();
  return {
    getItemAsync: async (name) => items.get(name) ?? null,
    setItemAsync: async (name, value) => void items.set(name, value),
    deleteItemAsync: async (name) => void items.delete(name),
  };
});
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}));

const { Platform } = require("react-native");

if (Platform.OS === "android") jest.spyOn(Platform, "Version", "get").mockReturnValue(35);

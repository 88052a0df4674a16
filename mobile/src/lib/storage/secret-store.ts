import * as SecureStore from "expo-secure-store";

import type { SecretStore } from "./server-storage";

export const secretStore: SecretStore = {
  read: (name) => SecureStore.getItemAsync(name),
  write: (name, value) => SecureStore.setItemAsync(name, value),
  remove: (name) => SecureStore.deleteItemAsync(name),
};

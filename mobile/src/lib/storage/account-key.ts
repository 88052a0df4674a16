import * as SecureStore from "expo-secure-store";

const NAME = "account-key";

/** The key is the only way into the account, so it outlives a sign-out. */
export const accountKey = {
  read: (): Promise<string | null> => SecureStore.getItemAsync(NAME),
  write: (key: string): Promise<void> => SecureStore.setItemAsync(NAME, key),
  remove: (): Promise<void> => SecureStore.deleteItemAsync(NAME),
};

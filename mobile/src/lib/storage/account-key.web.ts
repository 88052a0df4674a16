const NAME = "account-key";

export const accountKey = {
  read: async (): Promise<string | null> => localStorage.getItem(NAME),
  write: async (key: string): Promise<void> => localStorage.setItem(NAME, key),
  remove: async (): Promise<void> => localStorage.removeItem(NAME),
};

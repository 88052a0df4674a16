import type { SecretStore } from "./server-storage";

export const secretStore: SecretStore = {
  read: async (name) => localStorage.getItem(name),
  write: async (name, value) => localStorage.setItem(name, value),
  remove: async (name) => localStorage.removeItem(name),
};

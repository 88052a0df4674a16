// Each server has records and keys of its own, so that nothing of one is ever sent to another.
import { JsonStorage, type Storage } from "./json-storage";
import { SHARED_KEYS } from "./keys";

export type SecretStore = {
  read: (name: string) => Promise<string | null>;
  write: (name: string, value: string) => Promise<void>;
  remove: (name: string) => Promise<void>;
};

type Secret = {
  read: () => Promise<string | null>;
  write: (value: string) => Promise<void>;
  remove: () => Promise<void>;
};

export type ServerStorage = {
  storage: JsonStorage;
  /** The only way into the account, so it outlives a sign-out. */
  accountKey: Secret;
  /** The key of an account that is being made. It replaces `accountKey` once that has worked. */
  draftKey: Secret;
};

const FIRST_SERVER_SECRET = "first-server";

/**
 * The server that was built in at the first start, since a later build may have another. It is
 * stored twice: secure storage survives an uninstall on iOS, but cannot be read on a locked phone.
 */
export async function firstServerOf(
  shared: JsonStorage,
  secrets: SecretStore,
  builtInUrl: string,
): Promise<string> {
  const stored = await shared.read(SHARED_KEYS.firstServer);
  if (stored !== null) return stored;
  const url = (await secrets.read(FIRST_SERVER_SECRET).catch(() => null)) ?? builtInUrl;
  await secrets.write(FIRST_SERVER_SECRET, url).catch(() => {});
  await shared.cache(SHARED_KEYS.firstServer, url);
  return url;
}

/** `url` is null for the first server, whose keys have no prefix, as in release 0.1.0. */
export function storageOfServer(
  url: string | null,
  storage: Storage,
  secrets: SecretStore,
): ServerStorage {
  // SecureStore allows only letters, digits and ".-_" in a name.
  const prefix =
    url === null ? "" : `server.${url.replace(/[^a-z\d]/gi, (c) => `_${c.charCodeAt(0)}_`)}.`;
  const secret = (name: string): Secret => ({
    read: () => secrets.read(prefix + name),
    write: (value) => secrets.write(prefix + name, value),
    remove: () => secrets.remove(prefix + name),
  });
  return {
    accountKey: secret("account-key"),
    draftKey: secret("draft-account-key"),
    storage: new JsonStorage({
      getItem: (key) => storage.getItem(prefix + key),
      multiSet: (pairs) => storage.multiSet(pairs.map(([key, value]) => [prefix + key, value])),
      multiRemove: (keys) => storage.multiRemove(keys.map((key) => prefix + key)),
      getAllKeys: async () =>
        (await storage.getAllKeys())
          .filter((key) => key.startsWith(prefix))
          .map((key) => key.slice(prefix.length)),
    }),
  };
}

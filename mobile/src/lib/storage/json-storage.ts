import type { AsyncStorageStatic } from "@react-native-async-storage/async-storage";
import type * as z from "zod";

import type { StorageKey } from "./keys";

export type Storage = Pick<
  AsyncStorageStatic,
  "getItem" | "setItem" | "getAllKeys" | "multiRemove"
>;

/** Typed JSON records on AsyncStorage. */
export class JsonStorage {
  constructor(private readonly storage: Storage) {}

  /** Null for a record that is missing or damaged. */
  async read<T>({ key, schema }: StorageKey<T>): Promise<T | null> {
    try {
      return schema.parse(JSON.parse((await this.storage.getItem(key)) ?? ""));
    } catch {
      return null;
    }
  }

  /** Every intact record of one shape whose key passes `matches`. */
  async readAll<T>(schema: z.ZodType<T>, matches: (key: string) => boolean): Promise<T[]> {
    const keys = (await this.storage.getAllKeys()).filter(matches);
    const records = await Promise.all(keys.map((key) => this.read({ key, schema })));
    return records.flatMap((record) => (record === null ? [] : [record]));
  }

  write<T>({ key }: StorageKey<T>, value: T): Promise<void> {
    return this.storage.setItem(key, JSON.stringify(value));
  }

  /** For what the server can supply again: a full disk must not stop the app from showing it. */
  cache<T>(entry: StorageKey<T>, value: T): Promise<void> {
    return this.write(entry, value).catch(() => {});
  }

  remove({ key }: { key: string }): Promise<void> {
    return this.storage.multiRemove([key]);
  }

  async removeFolder(folder: string): Promise<void> {
    const keys = (await this.storage.getAllKeys()).filter((key) => key.startsWith(folder));
    if (keys.length > 0) await this.storage.multiRemove(keys);
  }
}

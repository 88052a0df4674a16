import type { AsyncStorageStatic } from "@react-native-async-storage/async-storage";
import type * as z from "zod";

import type { StorageKey } from "./keys";

export type Storage = Pick<
  AsyncStorageStatic,
  "getItem" | "multiSet" | "getAllKeys" | "multiRemove"
>;

/** The device would not store something, most likely because it is full. */
export class StorageError extends Error {}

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

  async keys(): Promise<string[]> {
    return [...(await this.storage.getAllKeys())].sort();
  }

  /** Every intact record in a folder, in the order of their keys. */
  async readFolder<T>(folder: string, schema: z.ZodType<T>): Promise<T[]> {
    const keys = (await this.keys()).filter((key) => key.startsWith(folder));
    const records = await Promise.all(keys.map((key) => this.read({ key, schema })));
    return records.flatMap((record) => (record === null ? [] : [record]));
  }

  /** A phone writes all or none of them. A browser that fills up keeps those that fitted. */
  async writeAll<T>(records: [StorageKey<T>, T][]): Promise<void> {
    if (records.length === 0) return;
    await this.storage.multiSet(records.map(([{ key }, value]) => [key, JSON.stringify(value)]));
  }

  write<T>(entry: StorageKey<T>, value: T): Promise<void> {
    return this.writeAll([[entry, value]]);
  }

  /** Writes, and ignores a failure. It is for data that the server can supply again. */
  cache<T>(entry: StorageKey<T>, value: T): Promise<void> {
    return this.write(entry, value).catch(() => {});
  }

  async remove(...entries: { key: string }[]): Promise<void> {
    if (entries.length > 0) await this.storage.multiRemove(entries.map(({ key }) => key));
  }

  async removeFolder(folder: string): Promise<void> {
    const keys = (await this.keys()).filter((key) => key.startsWith(folder));
    if (keys.length > 0) await this.storage.multiRemove(keys);
  }
}

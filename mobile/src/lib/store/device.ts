import { type StoreApi, createStore } from "zustand/vanilla";

import { type Call, type Connection, type Reachability, isApiError, request } from "../api/request";
import { wasSetBack } from "../dates/wrong-clock";
import { JsonStorage, type Storage } from "../storage/json-storage";
import { SHARED_KEYS, STORAGE_KEYS, outboxFolder, userFolder } from "../storage/keys";
import type {
  Account,
  DayCache,
  Edit,
  Holiday,
  LastSession,
  Removal,
  Session,
  Snapshot,
} from "../storage/records";
import {
  type SecretStore,
  type ServerStorage,
  firstServerOf,
  storageOfServer,
} from "../storage/server-storage";

/** One server's connection and storage. Async work keeps a reference, since the user may switch. */
export type Server = ServerStorage & { connection: Connection };

export type UserState = {
  session: Session | null;
  account: Account | null;
  snapshot: Snapshot | null;
  /** Oldest first. */
  outbox: Edit[];
  removal: Removal | null;
  lastSession: LastSession | null;
};

export type DeviceState = UserState & {
  /** The server in use. All other state belongs to it, and is replaced with it in one step. */
  server: Server;
  /** Stored data has been read. */
  loaded: boolean;
  holidaysByYear: Record<number, Holiday[]>;
  dayCache: DayCache | null;
  offline: boolean;
  /** The last sync failed, so the schedule may be out of date. */
  stale: boolean;
  inviteCode: string | null;
  clockOffset: number;
};

export const SIGNED_OUT: UserState = {
  session: null,
  account: null,
  snapshot: null,
  outbox: [],
  removal: null,
  lastSession: null,
};

/** The user signed out while a request was under way, so its reply is discarded. */
class SessionEnded extends Error {}

/**
 * How many quick answers in a row end "offline". A sync is two requests, so a connection that
 * answers only one of them, or is quick only now and then, does not make the banner flicker.
 */
const ANSWERS_TO_RECOVER = { unreachable: 2, slow: 4 };

type Platform = Pick<Connection, "serverUrl" | "fetch" | "now"> & {
  storage: Storage;
  secrets: SecretStore;
};

/** One installation of the app: its state, its storage and its line to the backend. No React. */
export class Device {
  readonly store: StoreApi<DeviceState>;
  /** For what belongs to the device rather than to a server. */
  readonly sharedStorage: JsonStorage;
  /** Counts writes, this tab's and others'. A read that was under way during one may be out of date. */
  revision = 0;
  /** The last push in the queue. Pushes run one at a time, so edits arrive in order. */
  lastPush: Promise<void> = Promise.resolve();
  /** What the last complete pull left in the state, and its ETag. */
  lastPull?: { tag?: string; account: Account | null; types?: Snapshot["types"] };
  private answersNeeded = 0;
  private firstUrl: string;

  constructor(private readonly platform: Platform) {
    this.sharedStorage = new JsonStorage(platform.storage);
    this.firstUrl = this.builtInUrl;
    this.store = createStore<DeviceState>(() => ({
      ...SIGNED_OUT,
      server: this.serverAt(this.builtInUrl),
      loaded: false,
      holidaysByYear: {},
      dayCache: null,
      offline: false,
      stale: false,
      inviteCode: null,
      clockOffset: 0,
    }));
  }

  /** Empty in a build that was made without one. */
  get builtInUrl(): string {
    return this.platform.serverUrl;
  }

  /** The server that the device starts with. */
  async storedServer(): Promise<Server> {
    const { sharedStorage, platform, builtInUrl } = this;
    this.firstUrl = await firstServerOf(sharedStorage, platform.secrets, builtInUrl);
    return this.serverAt((await sharedStorage.read(SHARED_KEYS.chosenServer)) ?? builtInUrl);
  }

  /** Builds the `Server` for a URL, without switching to it. */
  serverAt(url: string): Server {
    const { storage, secrets, fetch, now } = this.platform;
    const server: Server = {
      ...storageOfServer(url === this.firstUrl ? null : url, storage, secrets),
      connection: {
        serverUrl: url,
        fetch,
        now,
        onReachable: (outcome) => {
          if (this.state.server === server) this.noteReachability(outcome);
        },
        onClockOffset: (offset, margin) => {
          const moved = Math.abs(offset - this.state.clockOffset) > Math.max(250, margin);
          if (moved && this.state.server === server) this.keepClockOffset(offset);
        },
      },
    };
    return server;
  }

  get storage(): JsonStorage {
    return this.state.server.storage;
  }

  get connection(): Connection {
    return this.state.server.connection;
  }

  private noteReachability(outcome: Reachability): void {
    if (!this.state.offline) this.answersNeeded = 0;
    this.answersNeeded =
      outcome === "answered"
        ? Math.max(0, this.answersNeeded - 1)
        : Math.max(this.answersNeeded, ANSWERS_TO_RECOVER[outcome]);
    const offline = this.answersNeeded > 0;
    if (offline !== this.state.offline) this.set({ offline });
  }

  private keepClockOffset(clockOffset: number): void {
    this.set({ clockOffset });
    void this.storage.cache(STORAGE_KEYS.clockOffset, clockOffset);
  }

  get state(): DeviceState {
    return this.store.getState();
  }

  get userId(): string {
    if (!this.state.session) throw new SessionEnded();
    return this.state.session.userId;
  }

  set(changes: Partial<DeviceState>): void {
    this.store.setState(changes);
  }

  /** The device's clock, corrected by what the server last said. */
  serverNow(): number {
    return this.connection.now() + this.state.clockOffset;
  }

  /** A signed-in request. A 401 ends the session. For `signal`, see `request`. */
  async call<T>(call: Call<T>, signal?: AbortSignal): Promise<T> {
    const { session } = this.state;
    if (!session) throw new SessionEnded();
    // The clock was corrected. The old offset would stamp edits in the past, and they would lose.
    if (wasSetBack(this.state, this.connection.now())) this.keepClockOffset(0);
    try {
      const data = await request(this.connection, session.token, call, signal);
      if (this.state.session === session) return data;
    } catch (error) {
      if (this.state.session === session) {
        if (isApiError(error) && error.status === 401)
          await this.endSession(error.code === "account_deleted" ? "deletion" : "server");
        throw error;
      }
    }
    throw new SessionEnded();
  }

  /** A call that changes something, which puts any read that is under way out of date. */
  async write<T>(call: Call<T>): Promise<T> {
    const data = await this.call(call);
    this.revision += 1;
    return data;
  }

  /** Signs out and deletes the user's data. If the server ended the session, the data is kept. */
  async endSession(endedBy: LastSession["endedBy"]): Promise<void> {
    const { userId, state } = this;
    const { storage, accountKey } = state.server;
    const displayName = endedBy === "deletion" ? undefined : state.account?.user.displayName;
    const lastSession = { endedBy, displayName };
    // An invite was for this person, and not for whoever signs in next.
    const inviteCode = endedBy === "server" ? state.inviteCode : null;
    this.set({ ...SIGNED_OUT, stale: false, lastSession, inviteCode });
    await Promise.all([
      storage.remove(STORAGE_KEYS.session),
      storage.cache(STORAGE_KEYS.lastSession, lastSession),
    ]);
    if (endedBy === "server") return;
    await storage.remove(STORAGE_KEYS.inviteCode);
    await storage.removeFolder(outboxFolder(userId));
    await storage.removeFolder(userFolder(userId));
    if (endedBy === "deletion")
      await Promise.all([accountKey.remove(), storage.remove(STORAGE_KEYS.keySeenBy)]);
  }
}

import { type StoreApi, createStore } from "zustand/vanilla";

import { type Call, type Connection, type Reachability, isApiError, request } from "../api/request";
import { wasSetBack } from "../dates/wrong-clock";
import { JsonStorage, type Storage } from "../storage/json-storage";
import { STORAGE_KEYS } from "../storage/keys";
import type {
  Account,
  DayCache,
  Edit,
  Holiday,
  Removal,
  Session,
  Snapshot,
} from "../storage/records";

export type UserState = {
  session: Session | null;
  account: Account | null;
  snapshot: Snapshot | null;
  /** Oldest first. */
  outbox: Edit[];
  removal: Removal | null;
};

export type DeviceState = UserState & {
  /** Stored data has been read. */
  loaded: boolean;
  holidaysByYear: Record<number, Holiday[]>;
  dayCache: DayCache | null;
  offline: boolean;
  /** The last sync failed, so the schedule may be out of date. */
  stale: boolean;
  /** The server ended the last session, rather than the user. */
  wasTurnedAway: boolean;
  clockOffset: number;
};

export const SIGNED_OUT: UserState = {
  session: null,
  account: null,
  snapshot: null,
  outbox: [],
  removal: null,
};

/** The user signed out while a request was under way, so its reply is nobody's. */
class SessionEnded extends Error {}

/**
 * Prompt answers in a row that end "offline". A sync is two requests, so a line that answers only
 * one of them, or is quick only now and then, does not make the banner come and go.
 */
const ANSWERS_TO_RECOVER = { unreachable: 2, slow: 4 };

type Platform = Pick<Connection, "serverUrl" | "fetch" | "now"> & { storage: Storage };

/** One installation of the app: its state, its storage and its line to the backend. No React. */
export class Device {
  readonly store: StoreApi<DeviceState> = createStore(() => ({
    ...SIGNED_OUT,
    loaded: false,
    holidaysByYear: {},
    dayCache: null,
    offline: false,
    stale: false,
    wasTurnedAway: false,
    clockOffset: 0,
  }));
  readonly storage: JsonStorage;
  readonly connection: Connection;
  /** Counts writes, this tab's and others'. A read that was under way during one may be out of date. */
  revision = 0;
  /** The last push in line. Pushes run one at a time, so edits arrive in order. */
  lastPush: Promise<void> = Promise.resolve();
  private answersNeeded = 0;

  constructor({ storage, ...connection }: Platform) {
    this.storage = new JsonStorage(storage);
    this.connection = {
      ...connection,
      onReachable: (outcome) => this.noteReachability(outcome),
      onClockOffset: (offset, margin) => {
        const moved = Math.abs(offset - this.state.clockOffset) > Math.max(250, margin);
        if (moved) this.keepClockOffset(offset);
      },
    };
  }

  private noteReachability(outcome: Reachability): void {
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

  /** A signed-in request. A 401 ends the session, but leaves the user's stored data for their return. */
  async call<T>(call: Call<T>): Promise<T> {
    const { session } = this.state;
    if (!session) throw new SessionEnded();
    // Kept, the old offset would date this device's edits in the past, where they lose.
    if (wasSetBack(this.state, this.connection.now())) this.keepClockOffset(0);
    try {
      const data = await request(this.connection, session.token, call);
      if (this.state.session === session) return data;
    } catch (error) {
      if (this.state.session === session) {
        if (isApiError(error) && error.status === 401)
          await this.endSession({ wasTurnedAway: true });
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

  async endSession({ wasTurnedAway = false } = {}): Promise<void> {
    this.set({ ...SIGNED_OUT, stale: false, wasTurnedAway });
    await this.storage.remove(STORAGE_KEYS.session);
  }
}

import { create } from "zustand";

import type { Change } from "../storage/records";

export type LastImport = { userId: string; householdId: string; changes: Change[] };

/** The import that can still be undone. It lasts until it is answered or the app is closed. */
export const useLastImport = create<{ last?: LastImport }>(() => ({}));

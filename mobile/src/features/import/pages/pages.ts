import { type StoreApi, createStore } from "zustand/vanilla";

import type { Picture } from "@/lib/platform/pictures";

/** The review and the year view are two screens, and stay on the same page. */
export type Pages = StoreApi<{ pictures: Picture[]; shown: number }>;

export const pagesOf = (pictures: Picture[]): Pages => createStore(() => ({ pictures, shown: 0 }));

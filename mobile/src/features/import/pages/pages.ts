import { type StoreApi, createStore } from "zustand/vanilla";

import type { Picture } from "@/lib/platform/pictures";

/**
 * The leaflet's pictures. It is a store, so that the review and the year view show the same page.
 */
export type Pages = StoreApi<{ pictures: Picture[]; shown: number }>;

export const pagesOf = (pictures: Picture[]): Pages => createStore(() => ({ pictures, shown: 0 }));

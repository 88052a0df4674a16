import type { Box } from "./box";

/** `size` is that of its font. */
export type Text = Box & { text: string; size: number };

/** A failure of the file or the disk, as opposed to a mistake in a query. */
export type StorageFault = "locked" | "full" | "unwritable" | "damaged";

/** By SQLite's primary result code: https://www.sqlite.org/rescode.html */
const FAULTS: Record<number, StorageFault> = {
  5: "locked",
  8: "unwritable",
  10: "unwritable",
  11: "damaged",
  13: "full",
  14: "unwritable",
  26: "damaged",
};

export function storageFaultOf(error: unknown): StorageFault | undefined {
  const { rawCode = 0 } = (error ?? {}) as { rawCode?: number };
  return FAULTS[rawCode & 0xff];
}

import type { DocumentPickerAsset } from "expo-document-picker";

import type { FileBytes } from "./pick-file-bytes";

export function bytesOf({ file = new File([], "") }: DocumentPickerAsset): FileBytes {
  return {
    size: file.size,
    read: async (count) => new Uint8Array(await file.slice(0, count).arrayBuffer()),
  };
}

import type { DocumentPickerAsset, DocumentPickerOptions } from "expo-document-picker";

import type { FileBytes } from "./pick-file-bytes";

export const PICKER_OPTIONS: DocumentPickerOptions = { base64: false };

export async function bytesOf({
  file = new File([], ""),
}: DocumentPickerAsset): Promise<FileBytes> {
  return {
    size: file.size,
    read: async (count) => new Uint8Array(await file.slice(0, count).arrayBuffer()),
  };
}

import type { DocumentPickerAsset } from "expo-document-picker";
import { File, FileMode } from "expo-file-system";

export type FileBytes = {
  size: number;
  /** The file's first `count` bytes. */
  read: (count: number) => Promise<Uint8Array>;
};

/** The picker has put a copy in the app's cache. Android may not give the original's size. */
export function bytesOf({ uri }: DocumentPickerAsset): FileBytes {
  const file = new File(uri);
  return {
    size: file.size,
    async read(count) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        return handle.readBytes(count);
      } finally {
        handle.close();
      }
    },
  };
}

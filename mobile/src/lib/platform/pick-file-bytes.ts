import type { DocumentPickerAsset, DocumentPickerOptions } from "expo-document-picker";
import { File, FileMode, Paths } from "expo-file-system";
import { Platform } from "react-native";

export type FileBytes = {
  size: number;
  /** The file's first `count` bytes. */
  read: (count: number) => Promise<Uint8Array<ArrayBuffer>>;
};

/** On Android the picker would put its copy in a folder that Expo Go may not read. */
export const PICKER_OPTIONS: DocumentPickerOptions = {
  copyToCacheDirectory: Platform.OS !== "android",
};

/** Android's original may be a stream from a cloud drive, which has no size and cannot be opened. */
async function cachedCopyOf(uri: string): Promise<File> {
  if (PICKER_OPTIONS.copyToCacheDirectory) return new File(uri);
  const copy = new File(Paths.cache, "picked-file");
  await new File(uri).copy(copy, { overwrite: true });
  return copy;
}

export async function bytesOf({ uri }: DocumentPickerAsset): Promise<FileBytes> {
  const file = await cachedCopyOf(uri);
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

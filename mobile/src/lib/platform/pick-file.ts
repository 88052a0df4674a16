import { getDocumentAsync } from "expo-document-picker";

import { type FileBytes, PICKER_OPTIONS, bytesOf } from "./pick-file-bytes";

export type PickedFile = FileBytes & { name: string; uri: string };

/**
 * Lets the user choose a file, and reads none of it yet. Any kind can be chosen: phones know CSV and
 * calendar files by many types, and a workbook is better explained than greyed out.
 */
export async function pickFile(): Promise<PickedFile | undefined> {
  const { assets } = await getDocumentAsync(PICKER_OPTIONS);
  const asset = assets?.[0];
  return asset && { name: asset.name, uri: asset.uri, ...(await bytesOf(asset)) };
}

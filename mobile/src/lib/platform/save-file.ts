import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** Hands a text file to the share sheet, from which it is saved or sent to another app. */
export async function saveFile(name: string, mimeType: string, text: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}

import { launchImageLibraryAsync } from "expo-image-picker";
import { Image } from "react-native";

/** Its size is in pixels. */
export type Picture = { uri: string; width: number; height: number };

/** Enough for a leaflet with a page for each month. */
const MOST_PHOTOS = 12;

/**
 * Opens the system's photo picker, which needs no permission. In a browser, a photo that cannot be
 * shown comes back with a size of 0.
 */
export async function pickPhotos(): Promise<Picture[] | undefined> {
  const { assets } = await launchImageLibraryAsync({
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit: MOST_PHOTOS,
  });
  return assets?.map(({ uri, width, height }) => ({ uri, width, height }));
}

/** Measures a picture. One that this device cannot show gets a size of 0. */
export function pictureAt(uri: string): Promise<Picture> {
  return new Promise((resolve) => {
    Image.getSize(
      uri,
      (width, height) => resolve({ uri, width, height }),
      () => resolve({ uri, width: 0, height: 0 }),
    );
  });
}

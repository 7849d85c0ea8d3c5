import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { PHOTO_PIXELS } from '@/core/profile/photo';

/** Returns the chosen photo as a small square JPEG in base64, or null when none was chosen. */
export async function pickPhoto(): Promise<string | null> {
  const { assets } = await launchImageLibraryAsync({ allowsEditing: true, aspect: [1, 1] });
  const picked = assets?.[0];
  if (!picked) return null;

  const side = Math.min(picked.width, picked.height);
  const image = await ImageManipulator.manipulate(picked.uri)
    .crop({
      originX: (picked.width - side) / 2,
      originY: (picked.height - side) / 2,
      width: side,
      height: side,
    })
    .resize({ width: PHOTO_PIXELS })
    .renderAsync();
  // Encoding it anew also drops the EXIF data, which can say where the photo was taken.
  const { base64 } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: 0.7,
    base64: true,
  });
  return base64 ?? null;
}

export const PHOTO_PIXELS = 256;

export type Photo = { ownerId: string; jpegBase64: string };

export function jpegUri(jpegBase64: string): string {
  return `data:image/jpeg;base64,${jpegBase64}`;
}

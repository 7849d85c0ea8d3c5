export const PHOTO_PIXELS = 256;

/** The rules refuse a longer photo. One of that many pixels is far shorter. */
export const MAX_PHOTO_BASE64_LENGTH = 100_000;

export type Photo = { ownerId: string; jpegBase64: string };

export function jpegUri(jpegBase64: string): string {
  return `data:image/jpeg;base64,${jpegBase64}`;
}

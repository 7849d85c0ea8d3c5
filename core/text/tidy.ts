import { deburr } from 'es-toolkit';

/** Cutting a text can leave half an emoji, which Firestore refuses. */
export function withoutLoneSurrogates(text: string): string {
  return text.replace(/\p{Cs}/gu, '');
}

/** One line as it should be stored: composed, trimmed, with single spaces. */
export function tidyLine(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** Equal for names that differ only in case, spacing or Unicode form, such as tags. */
export function nameKey(name: string): string {
  // Through upper case, so that "ß" meets "ss". The Turkish "İ" leaves a dot behind.
  const folded = name
    .normalize('NFKC')
    .replace(/[\s\p{Cf}]/gu, '')
    .toLowerCase();
  return folded.toUpperCase().toLowerCase().replaceAll('i\u0307', 'i');
}

export function isVisible(text: string): boolean {
  return nameKey(text) !== '';
}

/** Lower case, without Latin and Greek accents. In other scripts a mark makes another letter. */
export function plainLetters(text: string): string {
  const withGreekApart = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\u0370-\u03ff\u1f00-\u1fff]/g, (letter) => letter.normalize('NFD'));
  return deburr(withGreekApart).normalize('NFC').replaceAll('ς', 'σ');
}

/** Text as a search compares it: lower-case words without accents or punctuation. */
export function searchKey(text: string): string {
  return plainLetters(text)
    .replace(/['’`´]/g, '')
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim();
}

import { range, uniq } from 'es-toolkit';

import { searchKey } from './tidy';

/** Thai, Lao, Burmese, Khmer, Japanese, Chinese and Korean, whose names run words together. */
export const UNSPACED_SCRIPT =
  /[\u0e01-\u0edf\u1000-\u109f\u1780-\u17f9\u3041-\u9fff\uac00-\ud7a3]/;

/** From this length on, a word is looked for inside others: "burger" in "Hesburger". */
export const LONG_WORD = 4;

export function wordsOf(text: string): string[] {
  return uniq(searchKey(text).split(' ')).filter((word) => word !== '');
}

/** A short word counts only at the start of another, so that "tea" finds no steak. */
export function looksInside(typed: string): boolean {
  return typed.length >= LONG_WORD || UNSPACED_SCRIPT.test(typed);
}

function findsWord(typed: string, word: string): boolean {
  return looksInside(typed) ? word.includes(typed) : word.startsWith(typed);
}

/** 2 if every typed word starts one of `words`, 1 if all are found somehow, and 0 otherwise. */
export function relevance(typedWords: string[], words: string[]): number {
  if (!typedWords.every((typed) => words.some((word) => findsWord(typed, word)))) return 0;
  return typedWords.every((typed) => words.some((word) => word.startsWith(typed))) ? 2 : 1;
}

function piecesThatFind(word: string): string[] {
  const letters = Array.from(word);
  return letters
    .flatMap((_, start) =>
      range(1, LONG_WORD + 1).map((length) => letters.slice(start, start + length).join('')),
    )
    .filter((piece) => findsWord(piece, word));
}

/** Firestore has no text search, so a document is stored with every term that may ask for it. */
export function termsOfWords(words: string[]): string[] {
  return uniq(words.flatMap(piecesThatFind));
}

/** Whatever a typed word finds is stored with this term. */
export function termOfWord(typed: string): string {
  return Array.from(typed).slice(0, LONG_WORD).join('');
}

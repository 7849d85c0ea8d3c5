import { orderBy, range, uniq } from 'es-toolkit';
import MiniSearch, { type Query } from 'minisearch';

import { LONG_WORD, looksInside, UNSPACED_SCRIPT, wordsOf } from './wordSearch';

/** How well a typed word fits a text. */
export const FIT = { whole: 4, start: 3, inside: 2, misspelled: 1 };

/** For one typed word, the items that it finds, each with its best fit. */
export type TextIndex<Item> = (typed: string) => Map<Item, number>;

/** The share of a word's letters that may be wrong. */
const TYPOS = 0.2;

/** What else finds a text: "burger" in "Hesburger", and "burgerking" for "Burger King". */
function partsOf(words: string[]): string[] {
  return words.flatMap((word, index) => {
    const letters = Array.from(word);
    const shortest = UNSPACED_SCRIPT.test(word) ? 1 : LONG_WORD;
    const endings = range(1, letters.length - shortest + 1).map((at) => letters.slice(at).join(''));
    return index < words.length - 1 ? [...endings, words.slice(index).join('')] : endings;
  });
}

function wholeQuery(typed: string): Query {
  const singulars = [typed.replace(/ies$/, 'y'), typed.replace(/es$/, ''), typed.replace(/s$/, '')];
  return { fields: ['words'], queries: uniq([typed, ...singulars]) };
}

function insideQuery(typed: string): Query {
  return { fields: ['parts'], queries: looksInside(typed) ? [typed] : [], prefix: true };
}

/** Where words run together, a name is often typed with more after it: "스타벅스커피". */
function misspelledQuery(typed: string): Query {
  if (!UNSPACED_SCRIPT.test(typed)) {
    return { fields: ['words'], queries: typed.length >= LONG_WORD ? [typed] : [], fuzzy: TYPOS };
  }
  const shortest = Math.max(2, Math.ceil(typed.length / 2));
  const starts = range(shortest, typed.length).map((length) => typed.slice(0, length));
  return { fields: ['words'], queries: starts };
}

/** Finds items by any of their texts, whatever the case, accents and punctuation. */
export function createTextIndex<Item>(
  items: Item[],
  textsOf: (item: Item) => string[],
): TextIndex<Item> {
  // Many items share a text, such as a category or a chain's name, so each text is indexed once.
  const itemsByText = new Map<string, Item[]>();
  for (const item of items) {
    for (const text of textsOf(item)) {
      const sharing = itemsByText.get(text) ?? [];
      sharing.push(item);
      itemsByText.set(text, sharing);
    }
  }

  const index = new MiniSearch({ fields: ['words', 'parts'], tokenize: (text) => text.split(' ') });
  for (const text of itemsByText.keys()) {
    const words = wordsOf(text);
    index.add({ id: text, words: words.join(' '), parts: partsOf(words).join(' ') });
  }

  const find = (query: Query, fit: number) =>
    index
      .search(query)
      .flatMap(({ id }) => itemsByText.get(id as string) ?? [])
      .map((item) => [item, fit] as const);

  // Of two entries for one item, a map keeps the later.
  return (typed) =>
    new Map([
      ...find(misspelledQuery(typed), FIT.misspelled),
      ...find(insideQuery(typed), FIT.inside),
      ...find({ fields: ['words'], queries: [typed], prefix: true }, FIT.start),
      ...find(wholeQuery(typed), FIT.whole),
    ]);
}

/**
 * The items that every word finds, the best fits first and otherwise in their given order. Spelling
 * is corrected unless some item has the very words that were typed.
 */
export function searchItems<Item>(
  items: Item[],
  textsOf: (item: Item) => string[],
  words: string[],
): Item[] {
  if (words.length === 0) return [];
  const hits = words.map(createTextIndex(items, textsOf));
  const found = items
    .map((item) => ({ item, fit: Math.min(...hits.map((fits) => fits.get(item) ?? 0)) }))
    .filter(({ fit }) => fit > 0);
  const isSpelledRight = found.some(({ fit }) => fit === FIT.whole);
  const kept = found.filter(({ fit }) => !isSpelledRight || fit > FIT.misspelled);
  return orderBy(kept, ['fit'], ['desc']).map(({ item }) => item);
}

/** As "Kim", "Kim and Lee" or "Kim, Lee and Oli". Hermes has no `Intl.ListFormat`. */
export function listWords(words: string[]): string {
  if (words.length <= 2) return words.join(' and ');
  return [...words.slice(0, -2), listWords(words.slice(-2))].join(', ');
}

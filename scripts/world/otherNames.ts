import { uniqBy } from 'es-toolkit';

import { searchKey } from '@/core/text/tidy';

/** The writing systems of locales that are no single script of Unicode. */
const UNICODE_SCRIPTS: Record<string, string[]> = {
  Hans: ['Han'],
  Hant: ['Han'],
  Jpan: ['Han', 'Hiragana'],
  Kore: ['Hangul'],
};

// This leaves out airport codes, machine transliterations, and short names that are common words.
const LATIN_NAME = /^\p{Lu}[\p{Script=Latin}\p{M} '’-]{3,}$/u;

function inScriptOf(country: string): RegExp {
  const { script = 'Latn' } = new Intl.Locale('und', { region: country }).maximize();
  const letters = (UNICODE_SCRIPTS[script] ?? [script]).map((name) => `\\p{Script=${name}}`);
  return script === 'Latn' ? LATIN_NAME : new RegExp(`^[${letters.join('')}\\p{M} -]+$`, 'u');
}

/** Of a town's names in all languages, those in Latin letters or in its own country's script. */
export function otherNamesOf(town: {
  name: string;
  country: string;
  allNames: string[];
}): string[] {
  const local = inScriptOf(town.country);
  const kept = town.allNames.filter((name) => LATIN_NAME.test(name) || local.test(name));
  // Reversed, as GeoNames lists a spelling with accents after the one without.
  return uniqBy([town.name, ...kept.reverse()], searchKey).slice(1);
}

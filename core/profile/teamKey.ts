import { nameKey, plainLetters } from '@/core/text/tidy';

const TEAM_WORD = 'team|tiimi|equipe|equipo|equipa|zespol|tym|ekibi|takimi|команда|ομαδα';
const UNSPACED_TEAM_WORD = '팀|チーム|团队|團隊';

const TEAM_AT_START = new RegExp(`^(${TEAM_WORD}|${UNSPACED_TEAM_WORD}) `);
// Two letters must come before a joined ending, so that "DevTeam" has one and "Steam" has not.
const TEAM_AT_END = new RegExp(`( (${TEAM_WORD})|(?<=\\S\\S)(team|tiimi)|${UNSPACED_TEAM_WORD})$`);

/** Punctuation is dropped, apart from what tells "C#" from "C" and "1.1" from "11". */
function plainWords(name: string): string {
  return plainLetters(name.replace(/['‘’ʼ`´\p{Cf}]/gu, ''))
    .replaceAll('&', ' and ')
    .replace(/(?:(?![#%*@])[\s\p{P}])+/gu, ' ')
    .replace(/(\d) (?=\d)/g, '$1.')
    .trim();
}

/** Equal for the spellings of one team, such as "The Front-end team" and "Frontend". */
export function teamKey(name: string): string {
  const words = plainWords(name).replace(/^the /, '');
  const bare = words.replace(TEAM_AT_START, '').replace(TEAM_AT_END, '');
  return nameKey(bare || name);
}

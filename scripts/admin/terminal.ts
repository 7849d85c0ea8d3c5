import { createInterface } from 'node:readline/promises';

import { Refusal } from '@/core/refusal';
import type { Instant } from '@/core/time/types';

// Escape sequences, line breaks and marks that reorder text. Joiners stay, for emoji and Persian.
const ACTIVE = /(?![\u200c\u200d])[\p{Cc}\p{Cf}\p{Zl}\p{Zp}]/gu;

/** Spells out whatever a terminal would act on, as members write much of what is printed. */
export function printable(text: string): string {
  return text.replace(
    ACTIVE,
    (character) => `\\u{${(character.codePointAt(0) ?? 0).toString(16)}}`,
  );
}

export function say(line: string): void {
  console.log(printable(line));
}

type Fields = Record<string, string | number | null>;

/** Prints each record as a block of labelled lines, without the fields that are empty. */
export function sayRecords(records: Fields[]): void {
  if (records.length === 0) say('There are none.');
  for (const record of records) {
    say('');
    for (const [label, value] of Object.entries(record)) {
      if (value !== null && value !== '') say(`${label.padEnd(14)}${value}`);
    }
  }
}

export function inUtc(instant: Instant): string {
  return `${new Date(instant).toISOString().slice(0, 16).replace('T', ' ')} UTC`;
}

export async function askConsent(projectId: string): Promise<void> {
  if (!process.stdin.isTTY) {
    throw new Refusal('failed-precondition', `Add --yes to change ${projectId} from a script.`);
  }
  const prompt = createInterface(process.stdin, process.stdout);
  const answer = await prompt.question(`Change ${projectId}? (y/N) `);
  prompt.close();
  if (!/^y(es)?$/i.test(answer.trim())) {
    throw new Refusal('failed-precondition', 'Nothing was changed.');
  }
}

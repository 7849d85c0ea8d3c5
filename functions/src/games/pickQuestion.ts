import { sample } from 'es-toolkit';
import { FieldPath, type Firestore } from 'firebase-admin/firestore';

import type { BalanceQuestion } from '@/core/model/games';
import { Refusal } from '@/core/refusal';
import { dataOf } from '@/functions/src/platform/documents';

import { questionsIn } from './collections';
import { QUESTIONS } from './questions';

const HANDFUL = 3;

/** Looks at a handful from a random place, and reads all only when the chat has had those. */
export async function pickQuestion(db: Firestore, askedIds: string[]): Promise<BalanceQuestion> {
  const all = questionsIn(db).where('active', '==', true);
  const handful = all.orderBy(FieldPath.documentId()).startAt(sample(QUESTIONS).id).limit(HANDFUL);

  for (const query of [handful, all]) {
    const unasked = dataOf(await query.get()).filter(({ id }) => !askedIds.includes(id));
    if (unasked.length > 0) return sample(unasked);
  }
  throw new Refusal('resource-exhausted', 'There are no new questions left for this chat.');
}

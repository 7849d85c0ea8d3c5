import { sample } from 'es-toolkit';
import { FieldPath, type Firestore } from 'firebase-admin/firestore';

import type { BalanceQuestion } from '@/core/model/games';
import { Refusal } from '@/core/refusal';
import { dataOf } from '@/functions/src/platform/documents';

import { questionsIn } from './collections';
import { QUESTIONS } from './questions';

const HANDFUL = 3;

const activeQuestions = (db: Firestore) => questionsIn(db).where('active', '==', true);

/** A few questions from a random place, which usually saves reading them all. */
export async function readHandful(db: Firestore): Promise<BalanceQuestion[]> {
  const byId = activeQuestions(db).orderBy(FieldPath.documentId());
  return dataOf(await byId.startAt(sample(QUESTIONS).id).limit(HANDFUL).get());
}

export async function pickQuestion(
  db: Firestore,
  handful: BalanceQuestion[],
  askedIds: string[],
): Promise<BalanceQuestion> {
  const isNew = ({ id }: BalanceQuestion) => !askedIds.includes(id);
  const questions = handful.some(isNew) ? handful : dataOf(await activeQuestions(db).get());
  if (!questions.some(isNew)) {
    throw new Refusal('resource-exhausted', 'There are no new questions left for this chat.');
  }
  return sample(questions.filter(isNew));
}

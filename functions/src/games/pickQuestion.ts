import { sample, sampleSize } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';

import type { BalanceQuestion } from '@/core/model/games';
import { Refusal } from '@/core/refusal';
import { dataOf, readAll } from '@/functions/src/platform/documents';

import { questionsIn } from './collections';
import { QUESTIONS } from './questions';

const SAMPLE_SIZE = 3;

const activeQuestions = (db: Firestore) => questionsIn(db).where('active', '==', true);

/** A few questions at random, which usually saves reading them all. */
export async function sampleQuestions(db: Firestore): Promise<BalanceQuestion[]> {
  const refs = sampleSize(QUESTIONS, SAMPLE_SIZE).map(({ id }) => questionsIn(db).doc(id));
  return (await readAll(db, refs)).filter(({ active }) => active);
}

export async function pickQuestion(
  db: Firestore,
  sampled: BalanceQuestion[],
  askedIds: string[],
): Promise<BalanceQuestion> {
  const isNew = ({ id }: BalanceQuestion) => !askedIds.includes(id);
  const questions = sampled.some(isNew) ? sampled : dataOf(await activeQuestions(db).get());
  if (!questions.some(isNew)) {
    throw new Refusal('resource-exhausted', 'There are no new questions left for this chat.');
  }
  return sample(questions.filter(isNew));
}

import type { Firestore } from 'firebase-admin/firestore';

import { writeInBatches } from '@/functions/src/platform/writeInBatches';

import { questionsIn } from './collections';
import { QUESTIONS } from './questions';

/** Adds the questions that are missing, and says how many. One that was switched off stays off. */
export async function seedQuestions(db: Firestore): Promise<number> {
  const stored = await questionsIn(db).select().get();
  const storedIds = new Set(stored.docs.map(({ id }) => id));
  const missing = QUESTIONS.filter(({ id }) => !storedIds.has(id));

  await writeInBatches(db, missing, (batch, question) =>
    batch.set(questionsIn(db).doc(question.id), question),
  );
  return missing.length;
}

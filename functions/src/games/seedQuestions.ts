import { keyBy } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';

import { dataOf } from '@/functions/src/platform/documents';
import { writeInBatches } from '@/functions/src/platform/writeInBatches';

import { questionsIn } from './collections';
import { QUESTIONS } from './questions';

/** Stores the questions, and says how many are new. One that was switched off stays off. */
export async function seedQuestions(db: Firestore): Promise<number> {
  const stored = keyBy(dataOf(await questionsIn(db).get()), ({ id }) => id);

  await writeInBatches(db, QUESTIONS, (batch, question) => {
    const { active } = stored[question.id] ?? question;
    return batch.set(questionsIn(db).doc(question.id), { ...question, active });
  });
  return QUESTIONS.filter(({ id }) => !stored[id]).length;
}

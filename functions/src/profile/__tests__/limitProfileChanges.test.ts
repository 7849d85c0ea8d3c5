import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { range } from 'es-toolkit';
import { doc, updateDoc } from 'firebase/firestore';

import { dbOf, kim } from '@/__tests__/support/rules';
import { server } from '@/__tests__/support/server';
import { DAY } from '@/core/time/durations';
import {
  limitProfileChanges,
  MAX_CHANGES_A_DAY,
} from '@/functions/src/profile/limitProfileChanges';

/** Each event is delivered twice. */
async function rename(times, at = Date.now()) {
  server.clock.now = at;
  const ref = server.backend.db.doc('users/kim');
  for (const number of range(times)) {
    const before = await ref.get();
    await ref.update({ displayName: `Kim ${number}` });
    const change = { before, after: await ref.get() };
    await limitProfileChanges.run(server.backend, change);
    await limitProfileChanges.run(server.backend, change);
  }
}

const save = (fields) => updateDoc(doc(dbOf(kim), 'users/kim'), fields);

test('the last change that a day allows is taken', async () => {
  await rename(MAX_CHANGES_A_DAY - 1);

  await assertSucceeds(save({ displayName: 'Kimmy' }));
});

test('one more is refused', async () => {
  await rename(MAX_CHANGES_A_DAY);

  await assertFails(save({ displayName: 'Kimmy' }));
});

test('preferences can still be changed', async () => {
  await rename(MAX_CHANGES_A_DAY);

  await assertSucceeds(save({ sharesDiagnostics: false }));
});

test('a day later the profile can be changed again', async () => {
  await rename(MAX_CHANGES_A_DAY, Date.now() - DAY);

  await assertSucceeds(save({ displayName: 'Kimmy' }));
});

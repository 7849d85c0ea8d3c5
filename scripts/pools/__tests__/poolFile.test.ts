import { aBuilding } from '@/bench/matching/generatePool';

import { parsePoolFile } from '../poolFile';
import { replay } from '../replay';

const pool = aBuilding({ slots: 4, teams: 4 });

test('replays a file into groups of slot ids', () => {
  const { groups } = replay(parsePoolFile(JSON.stringify(pool)));

  expect(groups.map((group) => group.sort())).toEqual([pool.slots.map(({ id }) => id)]);
});

test.each([
  [{ startTime: '9.30' }, /time as HH:mm\s+→ at slots\[4\]\.startTime/],
  [{ date: '11/01/2027' }, /date as YYYY-MM-DD\s+→ at slots\[4\]\.date/],
  [{ endTime: '11:00' }, /must end after it starts\s+→ at slots\[4\]/],
  [{ groupSize: 5 }, /at slots\[4\]\.groupSize/],
  [{ userId: 'nobody' }, /No user has this id\s+→ at slots\[4\]\.userId/],
  [{ id: pool.slots[1].id }, /used twice\s+→ at slots\[4\]\.id/],
])('names the fault in a slot with %j', (fields, message) => {
  const slots = [...pool.slots, { ...pool.slots[0], id: 'extra', ...fields }];

  expect(() => parsePoolFile(JSON.stringify({ ...pool, slots }))).toThrow(message);
});

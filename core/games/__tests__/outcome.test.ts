import { describeOutcome } from '@/core/games/players';
import { aMatchOf } from '@/dev/testing/plans';

const match = aMatchOf(['Kim', 'Omar']);

test.each([
  [['Pays', 'Doesn’t pay'], 'Pays', 'Omar pays'],
  [['Driver', 'Books'], 'Driver', 'Omar: Driver'],
  [['Pays', 'Books the table', 'Orders'], 'Books the table', 'Omar books the table'],
])('of %j, Omar gets "%s", and the headline is "%s"', (roles, role, headline) => {
  const assignments = [
    { userId: 'kim', role: roles.at(-1) },
    { userId: 'omar', role },
  ];

  expect(describeOutcome({ roles, assignments }, match)).toBe(headline);
});

import { roleSetsFor, rolesSchema } from '@/core/games/roles';

const problemWith = (roles) => rolesSchema.safeParse(roles).error?.issues[0].message;

test('roles are tidied', () => {
  expect(rolesSchema.parse([' Pays ', 'Books  the\ntable'])).toEqual(['Pays', 'Books the table']);
});

test.each([
  [['Pays'], 'A ladder takes 2 to 4 roles.'],
  [['a', 'b', 'c', 'd', 'e'], 'A ladder takes 2 to 4 roles.'],
  [['Pays', ' \u200b'], 'Enter a role.'],
  [['Pays', 'x'.repeat(25)], 'Keep this to 24 characters.'],
])('%j is refused with its reason', (roles, reason) => {
  expect(problemWith(roles)).toBe(reason);
});

test.each([2, 3, 4])('every suggestion is ready to run for %i players', (playerCount) => {
  const matches = [
    { kind: 'lunch', venueName: null },
    { kind: 'lunch', venueName: 'Kappeli' },
    { kind: 'coffee', venueName: null },
  ];

  for (const { roles } of matches.flatMap((match) => roleSetsFor(match, playerCount))) {
    expect(rolesSchema.parse(roles)).toHaveLength(playerCount);
  }
});

test('nobody is asked to pick a place that is agreed already', () => {
  const [smallJobs] = roleSetsFor({ kind: 'lunch', venueName: 'Kappeli' }, 2);

  expect(smallJobs.roles).toEqual(['Books the table', 'Finds the way']);
});

import { aMatch, aUser } from '@/dev/testing/fixtures';

test('a match lists only the interests that all its members share', () => {
  const members = [['Books', 'Chess'], ['books', 'Chess'], ['Books']].map((tags) =>
    aUser({ tags }),
  );

  expect(aMatch(members).match.reason.sharedTags).toEqual(['Books']);
});

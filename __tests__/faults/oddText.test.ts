import { server } from '@/__tests__/support/server';
import { HELSINKI } from '@/dev/testing/fixtures';

let kim, matchId, pastId;

const INPUTS = {
  proposePlace: (name) => ({ matchId, proposalId: 'place', place: { name } }),
  searchVenues: (query) => ({ matchId, query }),
  startLadder: (role) => ({ matchId, resultId: 'ladder', roles: [role, 'Pays'] }),
  cancelMatch: (note) => ({ matchId, note }),
  rateMatch: (note) => ({
    matchId: pastId,
    clientId: 'rating',
    stars: 4,
    meetAgain: true,
    aboutId: null,
    note,
  }),
  reportMember: (note) => ({
    matchId,
    reportId: 'report',
    userId: 'lee',
    messageId: null,
    reason: 'spam',
    note,
  }),
  listMembers: (text) => ({ status: 'active', query: text, after: text }),
  renameTeam: (name) => ({ from: name, to: `New ${name}` }),
  saveOffice: (name) => ({ ...HELSINKI, id: 'office', name }),
  saveOwnPlace: (name) => ({ ...HELSINKI, id: 'studio', name }),
};

beforeEach(async () => {
  await server.addCompany({ verified: true });
  kim = await server.addMember({ isAdmin: true });
  const members = [kim, await server.addMember({ id: 'lee' })];
  matchId = (await server.addMatch(members)).id;
  pastId = (await server.addMatch(members, { date: '2027-01-08' })).id;
});

describe.each(Object.entries(INPUTS))('%s', (name, inputWith) => {
  test('takes a text that ends in half an emoji', () =>
    expect(server.call(kim, name, inputWith('Soup \ud83c')).then(() => 'taken')).resolves.toBe(
      'taken',
    ));

  test('refuses 160 kB of combining marks without normalising them', async () => {
    const marks = '\u0301\u0316'.repeat(40_000);
    const normalize = jest.spyOn(String.prototype, 'normalize');

    await expect(server.call(kim, name, inputWith(marks))).rejects.toMatchObject({
      code: 'invalid-argument',
    });
    expect(normalize.mock.contexts.filter((text) => text.length >= marks.length)).toHaveLength(0);
  });
});

import { flattenObject, range } from 'es-toolkit';
import { collection, doc, getDoc, getDocs } from 'firebase/firestore';
import { geohashForLocation } from 'geofire-common';

import { dbOf, kim, lee, oli } from '@/__tests__/support/rules';
import { server } from '@/__tests__/support/server';
import { snapToGrid } from '@/core/geo/privacyGrid';
import { metresNorth, MONDAY } from '@/dev/testing/fixtures';
import { addVenues } from '@/dev/testing/venues';
import { keepDirectory } from '@/functions/src/company/directory';
import { announceBatch, announceMessage } from '@/functions/src/notices/announce';
import { createInboxPush } from '@/functions/src/notices/inboxPush';

const KIMS_LOCATION = { lat: 60.171234, lng: 24.941812 };
const LUNCH = {
  kind: 'lunch',
  startTime: '12:00',
  endTime: '13:00',
  groupSize: 3,
  radiusM: 1000,
  target: 'open',
  waitsForNew: false,
};

const pin = (member, position) => server.call(member, 'setSpot', { ...position, source: 'manual' });

const save = (member, position) =>
  server.call(member, 'saveOwnPlace', { ...position, id: 'studio', name: 'Studio' });

describe.each([
  { which: 'location', setUp: pin, placeId: null, storedAt: 'users/kim' },
  { which: 'saved location', setUp: save, placeId: 'studio', storedAt: 'users/kim.savedPlaces.0' },
])('the coordinates of Kim’s $which', ({ setUp, placeId, storedAt }) => {
  /** The fields that tell her location to within a few metres: as a number, in a text or as a geohash. */
  function fieldsThatTell(data) {
    const { lat, lng } = KIMS_LOCATION;
    const telltales = [lat.toFixed(4), lng.toFixed(4), geohashForLocation([lat, lng], 8)];
    return Object.entries(flattenObject(data))
      .filter(([, value]) => telltales.some((telltale) => String(value).includes(telltale)))
      .map(([field]) => field);
  }

  function orNothing(error) {
    if (error.code !== 'permission-denied') throw error;
    return [];
  }

  /** Tries to list every collection and to get every document, under the real rules. */
  async function documentsReadBy(db, parent = server.backend.db) {
    const snapshots = [];
    for (const stored of await parent.listCollections()) {
      snapshots.push(
        ...(await getDocs(collection(db, stored.path)).then(({ docs }) => docs, orNothing)),
      );
      for (const ref of await stored.listDocuments()) {
        snapshots.push(...(await getDoc(doc(db, ref.path)).then((one) => [one], orNothing)));
        snapshots.push(...(await documentsReadBy(db, ref)));
      }
    }
    return snapshots;
  }

  /** Kim, Lee and Oli are matched and agree on a plan. Returns the replies that each of them got. */
  async function planLunch() {
    const replies = { kim: [], lee: [], oli: [] };
    const ask = async (member, name, input) =>
      replies[member.id].push(await server.call(member, name, input));
    const [venue] = await addVenues(server.backend.db, [{ name: 'Nokka' }]);
    await setUp(kim, KIMS_LOCATION);

    for (const member of [kim, lee, oli]) {
      const settings = member === kim ? { ...LUNCH, placeId } : LUNCH;
      await ask(member, 'countFits', { settings, dates: [MONDAY] });
      await ask(member, 'postSlots', {
        seriesId: member.id,
        settings,
        weekdays: [1],
        repeats: true,
      });
    }
    const [{ id: matchId, timeProposal }] = await server.list('matches');
    await ask(kim, 'proposePlace', { matchId, proposalId: 'place', place: { venueId: venue.id } });
    for (const member of [kim, lee, oli]) {
      await ask(member, 'searchVenues', { matchId, query: '' });
      await ask(member, 'acceptProposal', { matchId, proposalId: timeProposal.id });
      await ask(member, 'acceptProposal', { matchId, proposalId: 'place' });
    }
    return replies;
  }

  async function sendNotices() {
    const { db, now } = server.backend;
    const backend = { ...server.backend, push: createInboxPush(db, now) };
    for (const after of await server.list('matchBatches')) await announceBatch(backend, { after });
    for (const { id } of await server.list('matches')) {
      const messages = await server.list(`matches/${id}/messages`);
      for (const after of messages) await announceMessage(backend, { after });
    }
  }

  async function allThatReaches(member) {
    const replies = await planLunch();
    await sendNotices();
    const documents = await documentsReadBy(dbOf(member));
    return {
      ...Object.fromEntries(documents.map((one) => [one.ref.path, one.data()])),
      replies: replies[member.id],
      mail: server.mailer.sent.filter(({ to }) => to === member.email),
    };
  }

  test('reach Kim herself', async () => {
    expect(fieldsThatTell(await allThatReaches(kim))).toEqual(
      expect.arrayContaining([
        `${storedAt}.lat`,
        `${storedAt}.lng`,
        expect.stringMatching(/^slots.*geohash/),
      ]),
    );
  });

  test.each([
    ['a colleague at her table', () => lee],
    ['an outsider at her table', () => oli],
    ['her company’s admin', () => server.addMember({ isAdmin: true })],
  ])('are in no document, reply or email that reaches %s', async (_, member) => {
    await server.addCompany({ verified: true });

    expect(fieldsThatTell(await allThatReaches(await member()))).toEqual([]);
  });

  test('are not in the admin’s list of members', async () => {
    await server.addCompany({ verified: true });
    const admin = await server.addMember({ isAdmin: true });
    await setUp(kim, KIMS_LOCATION);
    await keepDirectory(server.backend.db, { after: kim });

    const reply = await server.call(admin, 'listMembers', {
      status: 'active',
      query: '',
      after: '',
    });

    expect(reply.members).toContainEqual(expect.objectContaining({ id: kim.id }));
    expect(fieldsThatTell(reply)).toEqual([]);
  });
});

describe('wherever in her grid cell Kim is, Lee gets the same', () => {
  const middleOfCell = snapToGrid(metresNorth(500));

  async function answersAtBothEnds(ask) {
    const answers = [];
    for (const metres of [-120, 120]) {
      const moved = await server.addMember({ ...kim, ...metresNorth(metres, middleOfCell) });
      await server.addSlot(moved, { id: 'kims', radiusM: 3000 });
      answers.push(await ask(moved));
    }
    return answers;
  }

  test('counts, radius after radius', async () => {
    async function countAtEachRadius() {
      const bands = [];
      for (const radiusM of range(200, 900, 100)) {
        const settings = { ...LUNCH, groupSize: 2, radiusM };
        bands.push((await server.call(lee, 'countFits', { settings, dates: [MONDAY] })).band);
      }
      return bands;
    }

    const [south, north] = await answersAtBothEnds(countAtEachRadius);

    expect(south).toEqual(expect.arrayContaining(['none', 'maybe']));
    expect(north).toEqual(south);
  });

  test('hint about the radius that would reach her', async () => {
    const { id: slotId } = await server.addSlot(lee, { radiusM: 200, dueAt: null });

    const [south, north] = await answersAtBothEnds(() =>
      server.call(lee, 'explainSlot', { slotId }),
    );

    expect(south.reason).toBe('distance');
    expect(north).toEqual(south);
  });

  test('distances to venues', async () => {
    await addVenues(server.backend.db, [{ name: 'Nokka' }]);

    const [south, north] = await answersAtBothEnds(async (moved) => {
      const { id: matchId } = await server.addMatch([moved, lee]);
      return server.call(lee, 'searchVenues', { matchId, query: '' });
    });

    expect(south).toMatchObject([{ distanceM: expect.any(Number) }]);
    expect(north).toEqual(south);
  });
});

import { screen } from '@testing-library/react-native';

import { expectToSee, tapEach } from '@/__tests__/support/gestures';
import { openApp, stage } from '@/__tests__/support/phone';
import { addVenues } from '@/dev/testing/venues';

test('check 7: when both accept a time and a place, the match is confirmed and the place card shows the venue', async () => {
  const [kim, lee] = [await stage.addMember(), await stage.addMember({ displayName: 'Lee' })];
  const { id: matchId, timeProposal } = await stage.addMatch([kim, lee]);
  const [{ id: venueId }] = await addVenues(stage.backend.db, [{ name: 'Kappeli' }]);
  await stage.call(lee, 'acceptProposal', { matchId, proposalId: timeProposal.id });
  await stage.call(lee, 'proposePlace', { matchId, proposalId: 'place', place: { venueId } });
  await openApp(kim);

  await tapEach(/^Matches/, /Lee/, /^Accept.*12:00/, 'Accept Kappeli');

  await expectToSee('Directions');
  expect(screen.getByRole('heading', { name: 'Kappeli' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Map with a pin on the place')).toBeOnTheScreen();
  expect(await stage.read(`matches/${matchId}`)).toMatchObject({
    state: 'confirmed',
    meetTime: '12:00',
    venueId,
  });
});

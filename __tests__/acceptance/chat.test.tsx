import { screen, waitFor } from '@testing-library/react-native';

import { expectGone, expectToSee, tap, type } from '@/__tests__/support/gestures';
import { openApp, setAirplaneMode, stage } from '@/__tests__/support/phone';

const BANNER = 'Offline — messages will send when connected.';

let match;

beforeEach(async () => {
  const kim = await stage.addMember();
  const lee = await stage.addMember({ displayName: 'Lee' });
  match = await stage.addMatch([kim, lee]);
  await openApp(kim);
  await tap(/^Matches/);
  await tap(/Lee/);
  await expectToSee('First time meeting');
});

async function textsOnServer() {
  const messages = await stage.list(`matches/${match.id}/messages`);
  return messages.filter((message) => message.type === 'text').map(({ body }) => body);
}

test('check 9: a message sent in airplane mode is delivered once on reconnecting', async () => {
  await setAirplaneMode(true);
  await type('Message', 'In the lift');
  await tap('Send');

  await expectToSee(BANNER);
  await expectToSee(/· Sending$/);
  expect(await textsOnServer()).toEqual([]);

  await setAirplaneMode(false);

  await expectToSee(/· Sent$/);
  await expectGone(BANNER);
  expect(await textsOnServer()).toEqual(['In the lift']);
  expect(screen.getAllByText('In the lift')).toHaveLength(1);
});

test('check 11: when one member cancels, the other’s slot is open again', async () => {
  await tap('Chat options');
  await tap('Cancel the match');
  await expectToSee('Keep the match');
  await tap('Cancel the match');

  await expectToSee('You cancelled the match');
  await expectGone('Keep the match');
  await waitFor(() => expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen());
  expect(await stage.read(`slots/${match.slotIds[1]}`)).toMatchObject({ state: 'open' });
});

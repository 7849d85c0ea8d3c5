import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { expectToSee, tap } from '@/__tests__/support/gestures';
import { openApp, stage } from '@/__tests__/support/phone';
import { startSession } from '@/services/repositories/auth';

let kim, url;

beforeEach(async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
  kim = await stage.addMember();
  const match = await stage.addMatch([kim, await stage.addMember({ displayName: 'Lee' })]);
  url = `noonish://chat/${match.id}`;
});

test('a link that starts the app opens its chat, with Home behind it', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
  await openApp(kim);

  expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
  await tap('Back');
  await expectToSee('New slot');
});

test('a link to somebody else’s chat says so', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);

  await openApp(await stage.addMember());

  await expectToSee('This chat is not available');
});

test('a link waits through sign-in', async () => {
  const { firebase } = await openApp();
  await screen.findByLabelText('Work email');
  await act(() =>
    jest.mocked(Linking.addEventListener).mock.calls.forEach(([, listener]) => listener({ url })),
  );

  await startSession(firebase, await stage.backend.auth.createCustomToken(kim.id));

  expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
});

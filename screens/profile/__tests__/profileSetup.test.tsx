import { waitFor } from '@testing-library/react-native';

import { expectToSee, tap, type } from '@/__tests__/support/gestures';
import { openApp, stage } from '@/__tests__/support/phone';

const JPEG = '/9j/4AAQSkZJRg==';

async function openAsNewcomer() {
  const member = await stage.addMember({ displayName: '', team: '' });
  await openApp(member, { pickPhoto: async () => JPEG });
  await type('Name', '  Kim   Lee ');
  return member;
}

async function saveAs({ id }) {
  await tap('Continue');
  await waitFor(async () => expect((await stage.read(`users/${id}`)).team).not.toBe(''));
  return stage.read(`users/${id}`);
}

test('saves a tidied profile with a suggested team', async () => {
  await stage.addMember({ team: 'Design' });
  const member = await openAsNewcomer();

  await tap('Design');
  await tap('Climbing');

  expect(await saveAs(member)).toMatchObject({
    displayName: 'Kim Lee',
    team: 'Design',
    title: null,
    tags: ['Climbing'],
  });
});

test('asks for a missing team', async () => {
  await openAsNewcomer();

  await tap('Continue');

  await expectToSee('Enter your team.');
});

test('stores the photo in a document of its own', async () => {
  const member = await openAsNewcomer();
  await type('Team', 'Design');

  await tap('Add a photo');
  await expectToSee('Change photo');

  const { photoUrl } = await saveAs(member);
  expect(await stage.read(photoUrl)).toEqual({ ownerId: member.id, jpegBase64: JPEG });
});

import { aUser } from '@/dev/testing/fixtures';
import { flowOf } from '@/navigation/flow';

test('somebody who is signed out signs in', () => {
  expect(flowOf({ isSignedIn: false })).toBe('signIn');
});

test.each([
  ['has not loaded', 'loading', undefined],
  ['was deleted', 'lockedOut', null],
  ['was removed', 'lockedOut', aUser({ status: 'removed', lat: null, lng: null })],
  ['has no name', 'profileSetup', aUser({ displayName: '', lat: null, lng: null })],
  ['has no location', 'locationSetup', aUser({ lat: null, lng: null })],
  ['works on the equator', 'main', aUser({ lat: 0, lng: 0 })],
])('a member who %s gets the %s flow', (_, flow, user) => {
  expect(flowOf({ isSignedIn: true, user })).toBe(flow);
});

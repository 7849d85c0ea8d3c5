import { expo } from '@/app.json';
import { APP_URL, matchIdIn } from '@/core/links';

test('the app is built with the scheme that links use', () => {
  expect(APP_URL).toBe(`${expo.scheme}://`);
});

test.each([
  ['noonish://chat/abc', 'abc'],
  ['exp://phone.test:8081/--/chat/abc?from=mail', 'abc'],
  ['noonish://', undefined],
  ['noonish://chat/..', undefined],
  ['noonish://chat/abc/messages', undefined],
])('%s leads to the chat of %s', (url, matchId) => {
  expect(matchIdIn(url)).toBe(matchId);
});

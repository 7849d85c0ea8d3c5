import { APP_URL, linkToApp } from '@/core/links';
import { pageAt } from '@/functions/src/web/pages';

const links = { webUrl: '', appUrl: APP_URL, playStoreUrl: 'https://play.example.com/noonish' };

test('the link to a chat leads on to that chat in the app', () => {
  expect(pageAt(links, linkToApp('', 'match-1')).html).toContain('url=noonish://chat/match-1"');
});

test('offers the stores that the operator has named', () => {
  const { html } = pageAt(links, linkToApp(''));

  expect(html.match(/Install on \w+/g)).toEqual(['Install on Android']);
});

test.each(['/', '/chat', '/chat/"><script>', '/other/match-1'])('has no page at %s', (path) => {
  expect(pageAt(links, path).status).toBe(404);
});

test.each([
  ['/terms', 'How to treat others'],
  ['/privacy', 'What your company sees'],
  ['/delete-account', 'write to help@noonish.test'],
  ['/update', 'Install on Android'],
])('%s says "%s"', (path, words) => {
  expect(pageAt({ ...links, supportEmail: 'help@noonish.test' }, path).html).toContain(words);
});

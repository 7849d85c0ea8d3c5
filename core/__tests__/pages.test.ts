import { joinLatest, joinOlder } from '@/core/pages';

const page = (ids: string, hasOlder = true) => ({
  items: [...ids].map((id) => ({ id })),
  hasOlder,
});

test('items that slide out of the latest page stay in the list', () => {
  expect(joinLatest(page('edc'), page('cba', false))).toEqual(page('edcba', false));
});

test('after more than a page of news, the list starts again rather than hide a gap', () => {
  expect(joinLatest(page('zyx'), page('cba', false))).toEqual(page('zyx'));
});

test('an item that was deleted from the latest page goes', () => {
  expect(joinLatest(page('cb', false), page('cba', false))).toEqual(page('cb', false));
});

test('an older page goes on the end', () => {
  expect(joinOlder(page('ed'), 'd', page('cb', false))).toEqual(page('edcb', false));
});

test('an older page is dropped when the list has moved on while it loaded', () => {
  expect(joinOlder(page('zy'), 'd', page('cb'))).toEqual(page('zy'));
});

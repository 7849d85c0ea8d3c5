import { readDraft } from '@/core/chat/draft';

test('a message is trimmed and keeps its lines', () => {
  expect(readDraft('  Ramen?\nOr tacos \n')).toEqual({ body: 'Ramen?\nOr tacos' });
});

test.each(['', ' \n\t', '\u200b\u200d', '\u0007'])('%j sends nothing', (draft) => {
  expect(readDraft(draft)).toEqual({});
});

test.each(['👩‍🍳', '점심', 'a'.repeat(2000)])('draft %# is sent as it is', (draft) => {
  expect(readDraft(draft)).toEqual({ body: draft });
});

test('a draft past the limit says how long it is', () => {
  expect(readDraft('a'.repeat(2001))).toEqual({
    error: 'Too long to send: 2001 of 2000 characters.',
  });
});

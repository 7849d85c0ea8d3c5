import { codeSchema } from '@/core/signIn/code';

test.each(['012345', ' 012 345 ', '012-345', '０１２３４５'])('reads %j as 012345', (typed) => {
  expect(codeSchema.parse(typed)).toBe('012345');
});

test.each(['12345', '1234567', 'abcdef'])('asks for the whole code when given %j', (typed) => {
  expect(codeSchema.safeParse(typed).error?.issues[0].message).toContain('all the digits');
});

import { addressSchema } from '@/core/signIn/address';

test.each([
  ['  Kim@Acme.COM\n', 'kim@acme.com'],
  ['İpek@acme.com', 'ipek@acme.com'],
  ['KİM@İSTANBUL.COM', 'kim@istanbul.com'],
  ['kim+2@acme.com', 'kim@acme.com'],
  ["o'brien@acme.com", "o'brien@acme.com"],
  ['O’Brien@acme.com', "o'brien@acme.com"],
  ['ｋｉｍ＠ａｃｍｅ．ｃｏｍ', 'kim@acme.com'],
  ['\u200bkim@acme.com', 'kim@acme.com'],
  ['jo\u0308rg@bücher.de', 'jörg@bücher.de'],
])('reads %j as %s', (typed, address) => {
  expect(addressSchema.parse(typed)).toBe(address);
});

test.each([
  '',
  'kim',
  'kim@acme',
  'kim@acme.com.',
  'kim@acme,com',
  '+2@acme.com',
  'kim..lee@acme.com',
  'kim@10.0.0.1',
  'kim@evil.com@acme.com',
  'kim@evil.com, lee@acme.com',
  '=?x?q?kim=40evil=2ecom=3e=00?=lee@acme.com',
  'kim%evil.com@acme.com',
  '"kim"@acme.com',
  'kim@acme.com\r\nBcc: lee@evil.com',
  `${'k'.repeat(250)}@acme.com`,
])('says what an address looks like when given %j', (typed) => {
  expect(addressSchema.safeParse(typed).error?.issues[0].message).toContain('name@company.com');
});

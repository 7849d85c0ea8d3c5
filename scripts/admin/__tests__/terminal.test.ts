import { printable } from '@/scripts/admin/terminal';

test.each([
  ['an escape sequence', '\u001b[2J', '\\u{1b}[2J'],
  ['an eight-bit escape sequence', '\u009b2J', '\\u{9b}2J'],
  ['a forged line', 'Hi\r\nStatus', 'Hi\\u{d}\\u{a}Status'],
  ['a change of direction', '\u202etset', '\\u{202e}tset'],
])('spells out %s', (_, text, printed) => expect(printable(text)).toBe(printed));

test('leaves other scripts and emoji as they are', () => {
  expect(printable('Zoë 김민준 مرحبا 👩‍🍳')).toBe('Zoë 김민준 مرحبا 👩‍🍳');
});

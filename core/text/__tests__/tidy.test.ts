import { nameKey, searchKey, tidyLine } from '@/core/text/tidy';

test('a tidy line has single spaces and no line breaks', () => {
  expect(tidyLine('  Kim \r\n\u00a0Lee\u0007 ')).toBe('Kim Lee');
});

test.each([
  ['Design', ' design '],
  ['Dev Ops', 'DevOps'],
  ['Équipe', 'E\u0301QUIPE'],
  ['ＱＡ', 'qa'],
  ['Außendienst', 'AUSSENDIENST'],
  ['İnsan', 'insan'],
  ['디자인 팀', '디자인팀'.normalize('NFD')],
])('%s and %s are the same name', (a, b) => {
  expect(nameKey(a)).toBe(nameKey(b));
});

test('different teams keep different keys', () => {
  expect(nameKey('Sales 1')).not.toBe(nameKey('Sales 2'));
});

test.each([
  ['Café  Ekberg!', 'cafe ekberg'],
  ['McDonald’s', 'mcdonalds'],
  ['Smørrebrød', 'smorrebrod'],
  ['Phở', 'pho'],
  ['김밥 천국', '김밥 천국'],
])('a search reads %s as %s', (text, key) => {
  expect(searchKey(text)).toBe(key);
});

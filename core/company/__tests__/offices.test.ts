import { range } from 'es-toolkit';

import { withOffice } from '@/core/company/offices';

const office = (id, name) => ({ id, name, lat: 60, lng: 25 });

test('keeps offices in the order of their names', () => {
  const offices = withOffice([office('a', 'Tower 10')], office('b', 'Tower 9'));

  expect(offices.map(({ name }) => name)).toEqual(['Tower 9', 'Tower 10']);
});

test('replaces the office with the same id', () => {
  expect(withOffice([office('a', 'HQ')], office('a', 'hq'))).toEqual([office('a', 'hq')]);
});

test('refuses a second office of the same name, however it is spelled', () => {
  expect(() => withOffice([office('a', 'Head office')], office('b', 'HEAD  OFFICE'))).toThrow(
    'Another office has that name.',
  );
});

test('refuses a 51st office', () => {
  const offices = range(50).map((index) => office(`${index}`, `Office ${index}`));

  expect(() => withOffice(offices, office('new', 'New'))).toThrow('up to 50 offices');
});

import { buildRegion, buildVenues } from '../buildRegion';
import { parseBbox } from '../regionBounds';
import { describeImport } from '../report';
import { aLine, aPoint, aSquare, aStreet, TOWN } from './town';

const build = (...features) => buildRegion([aStreet(), ...features], { stated: TOWN });

const layersOf = (tiles) =>
  new Set(Object.values(tiles).flatMap(({ shapes }) => Object.keys(shapes)));
const labelsOf = (tiles) => Object.values(tiles).flatMap(({ labels }) => labels);

const CAFE = { amenity: 'cafe', name: 'Regatta' };

describe('tiles', () => {
  test.each([
    ['building', aSquare(0.002, 0.002, { building: 'office' })],
    ['park', aSquare(0.002, 0.002, { leisure: 'park' })],
    ['water', aSquare(0.002, 0.002, { natural: 'water' })],
    ['rail', aStreet({ highway: undefined, railway: 'rail' })],
    [
      'sea',
      aLine(
        [
          [-1, 0.001],
          [1, 0.001],
        ],
        { natural: 'coastline' },
      ),
    ],
  ])('hold %s', async (layer, feature) => {
    const { tiles } = await build(feature);

    expect(layersOf(tiles.near)).toEqual(new Set(['street', layer]));
  });

  test('leave out what runs underground', async () => {
    const { tiles } = await build(aStreet({ highway: 'primary', tunnel: 'yes' }));

    expect(layersOf(tiles.near)).not.toContain('avenue');
  });

  test('leave buildings out of the widest view', async () => {
    const { tiles } = await build(aSquare(0.002, 0.002, { building: 'yes' }));

    expect(layersOf(tiles.far)).not.toContain('building');
  });

  test('name a street that is mapped in short ways of either direction', async () => {
    const ways = [
      [0.002, 0.0024],
      [0.0028, 0.0024],
      [0.0028, 0.0032],
    ];
    const { tiles } = await buildRegion(
      ways.map((ends) => aStreet({}, ends)),
      { stated: TOWN },
    );

    expect(labelsOf(tiles.near).map(([text]) => text)).toContain('High Street');
  });
});

describe('venues', () => {
  const venueWith = async (tags) =>
    (await build(aPoint(0.002, 0.002, { ...CAFE, ...tags }))).venues[0];

  test.each([
    [{ amenity: 'pub', food: 'yes' }, 'pub'],
    [{ amenity: undefined, shop: 'bakery' }, 'bakery'],
    [{ amenity: 'fast_food', fast_food: 'cafeteria' }, 'canteen'],
    [{ amenity: 'pub' }, undefined],
    [{ amenity: 'canteen', access: 'private' }, undefined],
  ])('tagged %j have the category %s', async (tags, category) => {
    expect((await venueWith(tags))?.category).toBe(category);
  });

  test.each([
    [{ 'diet:vegan': 'only', 'diet:halal': 'no' }, { diets: ['vegetarian', 'vegan'] }],
    [{ 'addr:street': 'High Street', 'addr:housenumber': '7' }, { address: 'High Street 7' }],
    [{ website: 'regatta.fi/menu' }, { website: 'https://regatta.fi/menu' }],
    [{ website: 'tel:+358401234567' }, { website: null }],
  ])('tagged %j carry %j', async (tags, fields) => {
    expect(await venueWith(tags)).toMatchObject(fields);
  });

  test('alone can cover an area of any size', async () => {
    const cafes = [aPoint(0, 0, CAFE), aStreet(), aPoint(3, 3, CAFE)];

    expect(await buildVenues(cafes)).toHaveLength(2);
  });

  test('alone are refused where there are none', async () => {
    await expect(buildVenues([aPoint(3, 3, CAFE)], TOWN)).rejects.toThrow('no places to eat');
  });

  test('keep their local and English names and their cuisines', async () => {
    const tags = { amenity: 'restaurant', name: ' 명동교자 ', 'name:en': 'Myeongdong Kyoja' };
    const venue = aPoint(0.002, 0.003, { ...tags, cuisine: 'Korean; hot_pot' });

    expect((await build(venue)).venues).toMatchObject([
      {
        id: venue.id,
        name: '명동교자',
        englishName: 'Myeongdong Kyoja',
        category: 'restaurant',
        cuisines: ['korean', 'hot pot'],
        lat: 0.003,
        lng: 0.002,
      },
    ]);
  });

  test('mapped as a point and as a building become one, with what either knew', async () => {
    const building = aSquare(0.0021, 0.002, { ...CAFE, name: 'REGATTA', cuisine: 'cake' });
    const { venues } = await build(aPoint(0.002, 0.002, CAFE), building);

    expect(venues).toMatchObject([{ name: 'Regatta', cuisines: ['cake'] }]);
  });

  test('of one chain stay apart', async () => {
    const { venues } = await build(aPoint(0.002, 0.002, CAFE), aPoint(0.003, 0.002, CAFE));

    expect(venues).toHaveLength(2);
  });
});

test('lists a street once, however many ways it has', async () => {
  const { names } = await build(aStreet({}, [0.009, 0.0095]));

  expect(names.places.map(([name]) => name)).toEqual(['High Street']);
});

test('lists house numbers by street', async () => {
  const { names } = await build(
    aPoint(0.002, 0.003, { 'addr:street': 'High Street', 'addr:housenumber': '7' }),
  );

  expect(names.addresses).toEqual([['High Street', [['7', 0.003, 0.002]]]]);
});

test('reports what it wrote and what it skipped', async () => {
  const region = await build(
    aPoint(0.002, 0.002, CAFE),
    aPoint(0.002, 0.002, CAFE),
    aPoint(0.003, 0.003, { amenity: 'cafe' }),
    aPoint(0.02, 0.02, CAFE),
  );

  expect(describeImport(region, 'town').split(/\n */)).toEqual(
    expect.arrayContaining([
      '1 venues',
      '1 venues that were mapped twice',
      '1 venues without a name',
      '1 features outside the bounds',
    ]),
  );
});

describe('bounds', () => {
  test('follow the buildings where none are stated, not a road that runs on', async () => {
    const houses = [0.001, 0.009].map((at) => aSquare(at, at, { building: 'yes' }, 0.001));
    const { bounds } = await buildRegion([...houses, aStreet({}, [-2, 2])], {});

    expect(bounds).toEqual({
      west: 0,
      south: 0,
      east: expect.closeTo(0.01, 6),
      north: expect.closeTo(0.01, 6),
    });
  });

  test('that reach past the file are cut back to it', async () => {
    const chosen = parseBbox('0.005,-0.01,0.02,0.02');

    const { bounds } = await buildRegion([aStreet()], { chosen, stated: TOWN });

    expect(bounds).toEqual({ ...TOWN, west: 0.005 });
  });

  test('with nothing in them are refused', async () => {
    await expect(buildRegion([], { stated: TOWN })).rejects.toThrow('no streets or buildings');
  });

  test('larger than a district are refused', async () => {
    await expect(buildRegion([aStreet()], { chosen: parseBbox('0,0,1,1') })).rejects.toThrow(
      'smaller part',
    );
  });

  test('that miss the data are refused', async () => {
    await expect(
      buildRegion([aStreet()], { chosen: parseBbox('5, 5, 5.01, 5.01'), stated: TOWN }),
    ).rejects.toThrow('outside the file');
  });

  test.each(['', '1,2,3', 'a,b,c,d', '3,2,1,4', '1,2,3,95'])(
    'typed as "%s" are refused',
    (text) => {
      expect(() => parseBbox(text)).toThrow('west, south, east and north');
    },
  );
});

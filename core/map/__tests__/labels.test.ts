import { placeLabels } from '../labels';

const aLabel = (fields) => ({
  text: 'High Street',
  kind: 'street',
  x: 200,
  y: 200,
  angle: 0,
  room: 300,
  ...fields,
});

function textsPlaced(labels, isCovered = () => false) {
  const options = { size: { width: 400, height: 800 }, fontSize: 11, isCovered };
  return placeLabels(labels.map(aLabel), options).map(({ text }) => text);
}

test('of two names that cross, the bigger road keeps its own', () => {
  expect(textsPlaced([{}, { text: 'Broadway', kind: 'avenue', angle: 90 }])).toEqual(['Broadway']);
});

test('parallel streets are both named', () => {
  expect(textsPlaced([{ angle: 45 }, { text: 'Low Street', angle: 45, y: 240 }])).toHaveLength(2);
});

test('a name that is longer than its street is left out', () => {
  expect(textsPlaced([{ room: 40 }])).toEqual([]);
});

test('Korean letters need more room than Latin ones', () => {
  expect(textsPlaced(['세종대로', 'Mall'].map((text) => ({ text, room: 30 })))).toEqual(['Mall']);
});

test('a name that the edge of the view would cut is left out', () => {
  expect(textsPlaced([{ x: 20 }])).toEqual([]);
});

test('a name repeats only far from itself', () => {
  expect(textsPlaced([{ y: 100 }, { y: 200 }, { y: 700 }])).toHaveLength(2);
});

test('a name that would be partly covered is left out', () => {
  expect(textsPlaced([{}], ({ x }) => x > 220)).toEqual([]);
});

import { mkdtempSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { trimCutWay } from '../cutWays';
import { inspectExtract } from '../osmium';

const folder = mkdtempSync(path.join(tmpdir(), 'extract-'));
afterAll(() => rmSync(folder, { recursive: true }));

test('a missing file is refused', async () => {
  await expect(inspectExtract(path.join(folder, 'gone.osm.pbf'))).rejects.toThrow('no file at');
});

test('an oversized file is refused unread', async () => {
  const file = path.join(folder, 'country.osm.pbf');
  writeFileSync(file, '');
  truncateSync(file, 51e6);

  await expect(inspectExtract(file)).rejects.toThrow('is over 50 MB');
});

describe('a way that the extract cut', () => {
  test('stays closed if it was an area', () => {
    expect(trimCutWay('w1 Tleisure=park Nn1xy,n2x1y1,n3x2y1,n4x2y2,n1xy')).toBe(
      'w1 Tleisure=park Nn2x1y1,n3x2y1,n4x2y2,n2x1y1',
    );
  });

  test('takes no short cut if it is a road', () => {
    expect(trimCutWay('w1 Thighway=primary Nn1x0y0,n2xy,n3x2y1,n4x2y2')).toBe(
      'w1 Thighway=primary Nn3x2y1,n4x2y2',
    );
  });
});

test.each(['w1 T Nn1x0y0,n2x1y1', 'n1 Tname=Roxy x1 y1'])(
  '"%s" is whole, and left alone',
  (line) => {
    expect(trimCutWay(line)).toBe(line);
  },
);

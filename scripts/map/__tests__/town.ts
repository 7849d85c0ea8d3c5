let nextId = 1;

const feature = (type, coordinates, properties) => ({
  id: `n${nextId++}`,
  geometry: { type, coordinates },
  properties,
});

/** A town on the equator, about 1.1 km across. 0.0001° is 11 m there. */
export const TOWN = { west: 0, south: 0, east: 0.01, north: 0.01 };

export const aPoint = (lng, lat, tags) => feature('Point', [lng, lat], tags);

export const aLine = (vertices, tags) => feature('LineString', vertices, tags);

export function aSquare(lng, lat, tags, half = 0.0002) {
  const corners = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
    [-1, -1],
  ];
  return feature(
    'MultiPolygon',
    [[corners.map(([x, y]) => [lng + x * half, lat + y * half])]],
    tags,
  );
}

export const aStreet = (tags = {}, [from, to] = [0.001, 0.009]) =>
  aLine(
    [
      [from, 0.004],
      [to, 0.004],
    ],
    { highway: 'residential', name: 'High Street', ...tags },
  );

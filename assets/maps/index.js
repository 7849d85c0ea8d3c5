// Written by `npm run map:import`.
exports.regions = [
  {
    ...require('./central-helsinki/region.json'),
    names: () => require('./central-helsinki/names.json'),
    tiles: {
      near: () => require('./central-helsinki/near.json'),
      middle: () => require('./central-helsinki/middle.json'),
      far: () => require('./central-helsinki/far.json'),
    },
  },
];

// Metro runs a file only when its `require` is reached, so start-up loads neither of these.
exports.world = {
  outline: () => require('./outline.json'),
  towns: () => require('./towns.json'),
};

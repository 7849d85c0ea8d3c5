const resolveForReanimated = require('react-native-reanimated/jest/resolver');

/** Resolves the Firebase SDK to the build that Metro gives a phone, and not to its Node build. */
module.exports = (request, options) => {
  if (!/^@?firebase\//.test(request)) return resolveForReanimated(request, options);
  const conditions = options.conditions.filter((condition) => condition !== 'node');
  return resolveForReanimated(request, { ...options, conditions });
};

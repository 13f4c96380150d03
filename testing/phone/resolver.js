const reanimatedResolver = require('react-native-reanimated/jest/resolver');

/** Jest also takes a package's build for Node, which Metro never does. */
module.exports = (request, options) =>
  reanimatedResolver(request, {
    ...options,
    conditions: options.conditions?.filter((condition) => condition !== 'node'),
  });

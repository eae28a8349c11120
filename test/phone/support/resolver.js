const { resolver: presetResolverPath } = require('jest-expo/jest-preset');
const resolveWorklets = require('react-native-worklets/jest/resolver');

const resolveReactNative = require(presetResolverPath);

/** Chains React Native's resolver with the one that selects the JavaScript build of Worklets. */
module.exports = function resolveModule(request, options) {
  // Jest has no XMLHttpRequest, so axios reaches the test server through its Node build.
  const conditions = request === 'axios' ? ['node', 'require', 'default'] : options.conditions;
  return resolveWorklets(request, {
    ...options,
    conditions,
    defaultResolver: (path, workletsOptions) =>
      resolveReactNative(path, { ...workletsOptions, defaultResolver: options.defaultResolver }),
  });
};

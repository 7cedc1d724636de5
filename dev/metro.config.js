const { mergeConfig } = require('@react-native/metro-config');
const phoneConfig = require('../metro.config');

// The browser build maps react-native to react-native-web and substitutes nothing else.
module.exports = mergeConfig(phoneConfig, {
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false },
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  },
  serializer: { getModulesRunBeforeMainModule: () => [], getPolyfills: () => [] },
  transformer: { assetRegistryPath: 'react-native-web/asset-registry' },
});

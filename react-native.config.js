module.exports = {
  dependencies: {
    // ML Kit uploads usage metrics and iOS cannot deny it the network, so iOS uses Apple's Vision.
    '@react-native-ml-kit/text-recognition': { platforms: { ios: null } },
  },
};

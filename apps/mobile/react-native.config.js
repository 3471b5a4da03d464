module.exports = {
  dependencies: {
    // On Android these libraries need Play services. `expo.autolinking` in package.json excludes expo-location for the same reason.
    "react-native-maps": { platforms: { android: null } },
    "react-native-watch-connectivity": { platforms: { android: null } },
    // react-native-nitro-sound depends on this library and never imports it.
    "@react-native-community/slider": {
      platforms: { android: null, ios: null }
    }
  }
};

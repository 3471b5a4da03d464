module.exports = {
  dependencies: {
    // On Android this library needs Play services. `expo.autolinking` in package.json excludes expo-location for the same reason.
    "react-native-maps": { platforms: { android: null } }
  }
};

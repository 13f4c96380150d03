module.exports = {
  // On iOS it would take the notification delegate from expo-notifications.
  dependencies: { 'react-native-notify-kit': { platforms: { ios: null } } },
};

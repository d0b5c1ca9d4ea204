const { withGradleProperties } = require("expo/config-plugins");

// AsyncStorage stops at 6 MB on Android, which ten drivers who share a tablet can fill in a month.
const SIZE = { type: "property", key: "AsyncStorage_db_size_in_MB", value: "100" };

module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = [...gradle.modResults.filter(({ key }) => key !== SIZE.key), SIZE];
    return gradle;
  });

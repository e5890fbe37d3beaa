const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Raises AsyncStorage's total limit on Android from 6 MB, which a few years of history exceed. */
module.exports = function withStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    const { updateAndroidBuildProperty } = AndroidConfig.BuildProperties;
    updateAndroidBuildProperty(gradleConfig.modResults, 'AsyncStorage_db_size_in_MB', '200');
    return gradleConfig;
  });
};

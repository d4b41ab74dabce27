const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// Android's default of 6 MB is too small to keep every page on the device.
const DATABASE_SIZE_MB = 1024;

module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB)
    );
    return gradleConfig;
  });
};

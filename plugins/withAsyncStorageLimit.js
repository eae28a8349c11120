const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Raises the size limit of AsyncStorage's Android database, whose default is 6 MB. */
module.exports = function withAsyncStorageLimit(config, { megabytes }) {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    );
    return gradleConfig;
  });
};

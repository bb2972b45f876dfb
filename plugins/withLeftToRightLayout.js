const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * Keeps Android from mirroring the app for a right-to-left language. React Native would swap `left`
 * and `right` but not `translateX`, and the grid is positioned with both.
 */
module.exports = function withLeftToRightLayout(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:supportsRtl'] = 'false';
    return modConfig;
  });
};

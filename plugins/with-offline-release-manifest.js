const path = require('node:path');
const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

// Debug builds need these to reach Metro and to draw the developer menu, so `blockedPermissions`,
// which applies to every build type, cannot remove them.
const debugOnlyPermissions = [
  'android.permission.INTERNET',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

const releaseManifest = {
  manifest: {
    $: {
      'xmlns:android': 'http://schemas.android.com/apk/res/android',
      'xmlns:tools': 'http://schemas.android.com/tools',
    },
    'uses-permission': debugOnlyPermissions.map((permission) => ({
      $: { 'android:name': permission, 'tools:node': 'remove' },
    })),
  },
};

/** Writes a release manifest that removes network access, including what libraries declare. */
module.exports = function withOfflineReleaseManifest(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const manifestPath = path.join(platformProjectRoot, 'app/src/release/AndroidManifest.xml');
      await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, releaseManifest);
      return modConfig;
    },
  ]);
};

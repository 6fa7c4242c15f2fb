const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

// When Android restores a terminated process to open a file, `onNewIntent` runs before JavaScript
// has loaded and React Native drops the `url` event.
const storeNewIntent = {
  tag: 'store-new-intent',
  anchor: /^class MainActivity/,
  offset: 1,
  comment: '  //',
  newSrc: `  override fun onNewIntent(intent: android.content.Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }`,
};

// A restored activity receives its original intent again, which would repeat an earlier import.
const clearRestoredIntent = {
  tag: 'clear-restored-intent',
  anchor: /^\s*super\.onCreate\(/,
  offset: 0,
  comment: '    //',
  newSrc: `    val isFromHistory = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromHistory) intent.data = null`,
};

/** Makes `Linking.getInitialURL` return only the file that the user has just opened. */
module.exports = function withLatestLaunchIntent(config) {
  return withMainActivity(config, (modConfig) => {
    for (const insertion of [storeNewIntent, clearRestoredIntent]) {
      const src = modConfig.modResults.contents;
      modConfig.modResults.contents = CodeGenerator.mergeContents({ ...insertion, src }).contents;
    }
    return modConfig;
  });
};

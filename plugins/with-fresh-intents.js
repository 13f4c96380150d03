/**
 * React Native's first URL is the activity's intent. Android hands a restored activity the intent that first started it,
 * so an old "Open in", share or Focus link would run again. And one that comes while the script starts would be dropped.
 */
const { withMainActivity } = require('expo/config-plugins');

const ON_CREATE = '  override fun onCreate(savedInstanceState: Bundle?) {\n';
const FRESH = `  override fun onNewIntent(intent: android.content.Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }

${ON_CREATE}    val fromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (fromRecents || savedInstanceState != null) setIntent(android.content.Intent(android.content.Intent.ACTION_MAIN))
`;

module.exports = (config) =>
  withMainActivity(config, (mod) => {
    const source = mod.modResults.contents;
    if (source.includes(FRESH)) return mod;
    if (!source.includes(ON_CREATE) || source.includes('onNewIntent'))
      throw new Error('MainActivity.kt is not as with-fresh-intents expects it.');
    mod.modResults.contents = source.replace(ON_CREATE, FRESH);
    return mod;
  });

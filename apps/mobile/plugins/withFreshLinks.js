const { withMainActivity } = require("expo/config-plugins");

const ON_CREATE = "  override fun onCreate(savedInstanceState: Bundle?) {\n";

const WITH_FRESH_LINKS = `  // A link that arrives while JavaScript is still starting must become the initial one.
  override fun onNewIntent(intent: android.content.Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }

${ON_CREATE}    val fromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (fromRecents || savedInstanceState != null) intent.data = null
`;

/**
 * Android hands an app its launching link again when it is reopened from Recents. JavaScript cannot
 * tell that from a new tap, so a widget's Play would start a talk days later.
 */
module.exports = (config) =>
  withMainActivity(config, (activity) => {
    const { contents } = activity.modResults;
    if (contents.includes("FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY")) return activity;
    if (!contents.includes(ON_CREATE)) throw new Error("MainActivity has no onCreate to change.");
    activity.modResults.contents = contents.replace(ON_CREATE, WITH_FRESH_LINKS);
    return activity;
  });

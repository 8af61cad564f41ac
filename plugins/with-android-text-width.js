const { AndroidConfig, withAndroidStyles } = require("expo/config-plugins");

const TEXT_VIEW_STYLE = { name: "AppTextView", parent: "Widget.AppCompat.TextView" };

/**
 * Android 15 breaks lines by glyph bounds while React Native measures by glyph advances, which
 * clips the last word of a label: https://github.com/react/react-native/issues/53286.
 * React Native 0.88 sets the same flag, so this plugin is unnecessary from Expo SDK 58.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withAndroidTextWidth(config) {
  const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;
  return withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = assignStylesValue(modConfig.modResults, {
      add: true,
      parent: TEXT_VIEW_STYLE,
      name: "android:useBoundsForWidth",
      value: "false",
      targetApi: "35",
    });
    modConfig.modResults = assignStylesValue(modConfig.modResults, {
      add: true,
      parent: getAppThemeGroup(),
      name: "android:textViewStyle",
      value: `@style/${TEXT_VIEW_STYLE.name}`,
    });
    return modConfig;
  });
};

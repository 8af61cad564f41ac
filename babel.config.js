module.exports = {
  presets: ["babel-preset-expo"],
  // A release writes nothing to the device log, and carries no library's log messages.
  env: { production: { plugins: ["transform-remove-console"] } },
};

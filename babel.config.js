/** Code that renders once per visit, where React Compiler would only add bytecode. */
const STATIC_SOURCE =
  /src[\\/](ui[\\/]illustrations|screens[\\/](about|comparison|occupation|portfolio|scale-result|stage-intro|stage-summary|welcome))[\\/]/;

module.exports = {
  presets: [
    ["babel-preset-expo", { "react-compiler": { sources: (path) => !STATIC_SOURCE.test(path) } }],
  ],
  // A release writes nothing to the device log, and carries no library's log messages.
  env: { production: { plugins: ["transform-remove-console"] } },
};

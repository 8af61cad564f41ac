// The exported preview keeps its console output, which the browser tests check.
module.exports = { presets: require("../babel.config").presets };

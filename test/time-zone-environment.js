const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");

function setTimeZone(timeZone) {
  if (timeZone === undefined) delete process.env.TZ;
  else process.env.TZ = timeZone;
}

/** Adds a global setTimeZone. A test's own process.env is a copy, so its TZ has no effect. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  originalTimeZone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setTimeZone = setTimeZone;
  }

  async teardown() {
    setTimeZone(this.originalTimeZone);
    await super.teardown();
  }
};

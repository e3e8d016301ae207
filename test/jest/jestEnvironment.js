const { testEnvironment } = require('@react-native/jest-preset');

const ReactNativeEnvironment = require(testEnvironment);

const DEFAULT_TIME_ZONE = 'America/New_York';

// A test file sees a copy of process.env, so only the environment can change the time zone.
function setTimeZone(timeZone = DEFAULT_TIME_ZONE) {
  if (process.env.TZ !== timeZone) {
    process.env.TZ = timeZone;
  }
}

/** Adds the global `setTimeZone(name)`. Without an argument it restores the default. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    setTimeZone();
    this.global.setTimeZone = setTimeZone;
  }
};

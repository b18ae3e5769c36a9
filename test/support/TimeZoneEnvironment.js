const ReactNativeEnvironment = require(require('jest-expo/jest-preset').testEnvironment);

/** Adds a global `setTimeZone`. Inside a test, `process.env` is a copy that Node does not watch. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }
};

const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Exposes setProcessTimeZone, because process.env inside a test is a copy that Date ignores. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setProcessTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }
};

const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** A test sees only a copy of `process.env`, so it changes the real time zone through this. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone) => {
      process.env.TZ = zone;
    };
  }
};

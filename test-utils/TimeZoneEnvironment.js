const { TestEnvironment } = require('jest-environment-node');

/**
 * Gives tests `globalThis.setTimeZone(name)`. Inside a test, `process.env` is a copy, so assigning
 * `TZ` there has no effect; an environment runs outside the sandbox, where it does.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  customExportConditions = ['require', 'react-native'];
  originalTimeZone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (name) => {
      process.env.TZ = name;
    };
  }

  async teardown() {
    process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};

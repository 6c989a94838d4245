const { TestEnvironment } = require('jest-environment-node');

/** Runs a test file in `testEnvironmentOptions.timeZone`. Inside the sandbox, process.env.TZ has no effect. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    this.originalTimeZone = process.env.TZ;
    process.env.TZ = config.projectConfig.testEnvironmentOptions.timeZone;
  }

  async teardown() {
    process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};

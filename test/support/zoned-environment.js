const { TestEnvironment } = require('jest-environment-node');

function setTimeZone(zone) {
  process.env.TZ = zone;
}

/** Starts each test in London and gives it `setTimeZone`, since its own `process.env` is a copy. */
module.exports = class ZonedEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = setTimeZone;
  }

  handleTestEvent({ name }) {
    if (name === 'setup' || name === 'test_done') setTimeZone('Europe/London');
  }
};

const { testEnvironment } = require('jest-expo/jest-preset');

const PresetEnvironment = require(testEnvironment);

const INITIAL_TIME_ZONE = process.env.TZ;

function setProcessTimeZone(name) {
  if (name === undefined) delete process.env.TZ;
  else process.env.TZ = name;
}

/**
 * Backs setTimeZone(). A test sees only a copy of `process.env`, so `TZ` has to
 * be assigned here, outside Jest's sandbox.
 */
module.exports = class TimeZoneEnvironment extends PresetEnvironment {
  #outerTimeZones = [];

  async setup() {
    await super.setup();
    this.global.setProcessTimeZone = setProcessTimeZone;
  }

  handleTestEvent({ name }) {
    if (name === 'run_describe_start' || name === 'test_started') {
      this.#outerTimeZones.push(process.env.TZ);
    } else if (name === 'run_describe_finish' || name === 'test_done') {
      setProcessTimeZone(this.#outerTimeZones.pop());
    }
  }

  async teardown() {
    setProcessTimeZone(INITIAL_TIME_ZONE);
    await super.teardown();
  }
};

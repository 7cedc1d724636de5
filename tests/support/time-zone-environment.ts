import { TestEnvironment } from 'jest-environment-node';

/**
 * Gives a test file the global `setTimeZone(timeZone)`. Tests cannot set `TZ` themselves, because
 * Jest gives them a copy of `process.env`. Select it with a `@jest-environment` docblock.
 */
export default class TimeZoneEnvironment extends TestEnvironment {
  /** The same conditions as the React Native preset's environment. */
  customExportConditions = ['require', 'react-native'];
  private readonly initialTimeZone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone: string) => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    if (this.initialTimeZone === undefined) delete process.env.TZ;
    else process.env.TZ = this.initialTimeZone;
    await super.teardown();
  }
}

declare global {
  function setTimeZone(timeZone: string): void;
}

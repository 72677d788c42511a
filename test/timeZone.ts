/** Defined by timeZoneEnvironment.js. */
declare function setProcessTimeZone(name: string): void;

/**
 * Switches the process to the IANA time zone `name` until the current test
 * ends or, when called in beforeAll(), until its describe block ends.
 */
export function setTimeZone(name: string): void {
  // Node treats an unknown `TZ` as UTC; Intl throws a RangeError instead.
  const format = new Intl.DateTimeFormat('en-US', { timeZone: name });
  setProcessTimeZone(format.resolvedOptions().timeZone);
}

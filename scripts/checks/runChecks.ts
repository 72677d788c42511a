/** Maps a description to a function that throws when it does not hold. */
export type Checks = Record<string, () => void | Promise<void>>;

/** Runs every check, and sets a failing exit code if any of them throws. */
export async function runChecks(checks: Checks): Promise<void> {
  for (const [description, runCheck] of Object.entries(checks)) {
    try {
      await runCheck();
      console.log(`PASS ${description}`);
    } catch (error) {
      console.error(`FAIL ${description}\n${String(error)}`);
      process.exitCode = 1;
    }
  }
}

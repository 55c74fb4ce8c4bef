import { runInThisContext } from 'node:vm';

/** Returns the function that changes the time zone until the end of the current test. */
export function setUpTimeZones(): (timeZone: string) => void {
  // Jest gives each file a copy of `process.env`, and only the real one affects `Date`.
  const { env }: NodeJS.Process = runInThisContext('process');
  const originalTimeZone = env.TZ;
  afterEach(() => {
    env.TZ = originalTimeZone;
  });
  return (timeZone) => {
    env.TZ = timeZone;
  };
}

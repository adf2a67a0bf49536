import { runInThisContext } from 'node:vm';

/** Jest gives a test a copy of `process`, and only the real one's TZ reaches Date. */
const { env: hostEnvironment } = runInThisContext('process') as NodeJS.Process;
const initialTimeZone = hostEnvironment.TZ;

/** Sets the IANA zone of local time, as travel does to a phone. Call resetTimeZone afterwards. */
export function setTimeZone(timeZone: string): void {
  hostEnvironment.TZ = timeZone;
}

export function resetTimeZone(): void {
  if (initialTimeZone === undefined) delete hostEnvironment.TZ;
  else setTimeZone(initialTimeZone);
}

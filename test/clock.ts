declare function setProcessTimeZone(timeZone: string): void;

export const DEFAULT_TIME_ZONE = 'Europe/London';
export const DEFAULT_NOW = '2027-06-19T12:00:00+01:00';

export function setTimeZone(timeZone: string) {
  setProcessTimeZone(timeZone);
}

export function setNow(isoDateTime: string) {
  jest.setSystemTime(new Date(isoDateTime));
}

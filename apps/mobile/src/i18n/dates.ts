import { getLanguage, i18n } from '.';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Formats how long ago `time` was. Hermes has no Intl.RelativeTimeFormat. */
export function formatAge(time: string | number): string {
  const ageMs = Date.now() - new Date(time).getTime();
  if (ageMs < MINUTE_MS) return i18n.t('common.age.now');
  if (ageMs < HOUR_MS)
    return i18n.t('common.age.minutes', { count: Math.floor(ageMs / MINUTE_MS) });
  if (ageMs < DAY_MS) return i18n.t('common.age.hours', { count: Math.floor(ageMs / HOUR_MS) });
  return i18n.t('common.age.days', { count: Math.floor(ageMs / DAY_MS) });
}

/** Formats a month and day, with the year if it is not the current one. */
export function formatDate(date: Date): string {
  const year = date.getFullYear() === new Date().getFullYear() ? undefined : 'numeric';
  return date.toLocaleDateString(getLanguage(), { year, month: 'short', day: 'numeric' });
}

/** Formats the time of day, with the date if it is not today. */
export function formatTimestamp(time: string | number): string {
  const date = new Date(time);
  const timeOfDay = date.toLocaleTimeString(getLanguage(), { hour: 'numeric', minute: '2-digit' });
  return toIsoDate(date) === toIsoDate(new Date()) ? timeOfDay : `${formatDate(date)} ${timeOfDay}`;
}

/** Returns the local calendar date as YYYY-MM-DD. */
export function toIsoDate(date: Date): string {
  const utcDate = new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()));
  return utcDate.toISOString().slice(0, 10);
}

/** Parses YYYY-MM-DD as a local date. `new Date` alone would read it as UTC. */
export function parseIsoDate(isoDate: string): Date {
  return new Date(`${isoDate}T12:00:00`);
}

const DAY = /^((?:19|2\d)\d\d)-(\d\d)-(\d\d)$/;
const TIME = /^T(?:[01]\d|2[0-3]):[0-5]\d(?::[0-5]\d(?:\.\d{1,9})?)?(?:Z|[+-]\d\d:\d\d)$/;

/** The calendar day that `date` falls on where this code runs. Days compare as strings. */
export const localDay = (date) =>
  new Date(date - date.getTimezoneOffset() * 60_000).toISOString().slice(0, 10);

export function isDay(text) {
  const [, year, month, day] = DAY.exec(text)?.map(Number) ?? [];
  return day >= 1 && new Date(Date.UTC(year, month - 1, day)).getUTCMonth() === month - 1;
}

export const isInstant = (text) =>
  isDay(text.slice(0, 10)) && TIME.test(text.slice(10)) && !Number.isNaN(Date.parse(text));

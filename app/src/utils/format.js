import { formatAmount } from '@lead-capture/core';
import { format } from 'date-fns/format';
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';
import { isThisYear } from 'date-fns/isThisYear';
import { parseISO } from 'date-fns/parseISO';
import { deviceLocale } from '../native/locale';

const datePattern = (date) => (isThisYear(date) ? 'd MMM' : 'd MMM yyyy');

/** A calendar day, or the local day of an instant. */
export const formatDay = (text) => format(parseISO(text), datePattern(parseISO(text)));

export const formatInstant = (instant) =>
  format(parseISO(instant), `${datePattern(parseISO(instant))}, HH:mm`);

export const formatAgo = (instant) =>
  Date.now() - parseISO(instant) < 60_000
    ? 'just now'
    : `${formatDistanceToNowStrict(parseISO(instant))} ago`;

export const formatMinorUnits = (minorUnits, currency) =>
  formatAmount(minorUnits, { currency, locale: deviceLocale().locale });

export const formatFigure = (number) => number.toLocaleString(deviceLocale().locale);

export const formatPercent = (percent) => `${formatFigure(percent)}%`;

export const formatCount = (count, noun, nouns = `${noun}s`) =>
  `${formatFigure(count)} ${count === 1 ? noun : nouns}`;

/** "2 drafts and 1 unsent change", or '' when there is none of either. */
export const formatUnfinished = ({ drafts, unsent }) =>
  [drafts && formatCount(drafts, 'draft'), unsent && formatCount(unsent, 'unsent change')]
    .filter(Boolean)
    .join(' and ');

export const joined = (parts) => parts.filter(Boolean).join(' · ');

import { formatDay } from '../../utils/format';

export const eventDates = ({ start_date, end_date }) =>
  start_date === end_date
    ? formatDay(start_date)
    : `${formatDay(start_date)} – ${formatDay(end_date)}`;

/** A pill's props for where `event` stands on `today`. */
export function eventPhase({ start_date, end_date }, today) {
  if (today < start_date) return { label: 'Upcoming', tone: 'info' };
  return today > end_date
    ? { label: 'Past', tone: 'neutral' }
    : { label: 'On now', tone: 'success' };
}

// The rows that the charts draw.
import { capitalised } from '../../utils/labels';

/** For counts by status or interest, whose names are also tones. */
export const tonedRows = (counts) =>
  Object.entries(counts).map(([key, count]) => ({
    key,
    label: capitalised(key),
    tone: key,
    count,
  }));

export function assigneeRows(byAssignee, nameOf) {
  const assigned = byAssignee
    .filter(({ assignee_id }) => assignee_id)
    .map(({ assignee_id: key, count }) => ({ key, label: nameOf(key), tone: 'brand', count }));
  const count = byAssignee.find(({ assignee_id }) => !assignee_id)?.count ?? 0;
  return [...assigned, { key: 'none', label: 'Unassigned', tone: 'neutral', count }];
}

export function interestRows({ interest, leads }) {
  const rated = tonedRows(interest);
  const count = leads - totalOf(rated);
  return count > 0
    ? [...rated, { key: 'none', label: 'Not rated', tone: 'neutral', count }]
    : rated;
}

export const totalOf = (rows) => rows.reduce((total, { count }) => total + count, 0);

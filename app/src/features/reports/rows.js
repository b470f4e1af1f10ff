// The rows that the charts draw. Each has the `filters` that list the leads it counts.
import { capitalised } from '../../utils/labels';

/** For counts by status or interest, whose names are also tones. */
const tonedRows = (counts, filter) =>
  Object.entries(counts).map(([key, count]) => ({
    key,
    label: capitalised(key),
    tone: key,
    count,
    filters: { [filter]: [key] },
  }));

const memberRow = (id, count, filter, nameOf) => ({
  key: id,
  label: nameOf(id) ?? 'Former member',
  tone: 'brand',
  count,
  filters: { [filter]: id },
});

const restRow = (label, count, filters) => ({
  key: 'none',
  label,
  tone: 'neutral',
  count,
  filters,
});

export const statusRows = (byStatus) => tonedRows(byStatus, 'statuses');

export function assigneeRows(byAssignee, nameOf) {
  const assigned = byAssignee
    .filter(({ assignee_id }) => assignee_id)
    .map(({ assignee_id, count }) => memberRow(assignee_id, count, 'assigneeId', nameOf));
  const count = byAssignee.find(({ assignee_id }) => !assignee_id)?.count ?? 0;
  return [...assigned, restRow('Unassigned', count, { unassigned: true })];
}

export const captorRows = (byCaptor, nameOf) =>
  byCaptor.map(({ captor_id, count }) => memberRow(captor_id, count, 'capturedBy', nameOf));

export function interestRows({ interest, leads }) {
  const rated = tonedRows(interest, 'interests');
  const count = leads - totalOf(rated);
  return count > 0 ? [...rated, restRow('Not rated', count, { unrated: true })] : rated;
}

export const totalOf = (rows) => rows.reduce((total, { count }) => total + count, 0);

import { localDay, originOf, readFollowUp } from '@lead-capture/core';
import { withoutBlanks } from './payloads.js';
import { perform } from './perform.js';

const CORRECTABLE = ['type', 'outcome', 'done_on', 'next_date'];

/** The present time of day on `day`, so that follow-ups entered for one day keep their order. */
export function timeOn(day, now) {
  // Setting the day again would move the hour that repeats when the clocks go back.
  if (day === localDay(now)) return now.toJSON();
  const [year, month, date] = day.split('-').map(Number);
  const moment = new Date(now);
  moment.setFullYear(year, month - 1, date);
  return moment.toJSON();
}

// A converted contact's copy has another id on each side, and its original has the same.
const naming = (followUp) => ({
  id: originOf(followUp),
  person_id: followUp.person_id,
  base: { outcome: followUp.outcome },
});

export function followUpActions(parts) {
  const { commit, clock, newId } = parts;
  const act = (op, payload) =>
    commit((tx) => perform(tx, parts, { table: 'follow_ups', op, payload }));

  return {
    /** `done_on` is a calendar day, today by default. `id` makes a second tap harmless. */
    logFollowUp(personId, { type, outcome, done_on, next_date }, { id = newId() } = {}) {
      const now = clock.now();
      const day = done_on ?? localDay(now);
      const done = { done_at: timeOn(day, now), done_on: day };
      return act(
        'insert',
        withoutBlanks({ id, person_id: personId, type, outcome, ...done, next_date }),
      );
    },

    /** `before` is the follow-up as the timeline showed it. Only what differs from it is sent. */
    async correctFollowUp(before, values) {
      const cleaned = readFollowUp({ ...before, ...values }, CORRECTABLE);
      const changes = Object.fromEntries(
        Object.entries(cleaned).filter(([name, value]) => value !== before[name]),
      );
      if (changes.done_on) changes.done_at = timeOn(changes.done_on, clock.now());
      if (Object.keys(changes).length > 0) await act('correct', { ...naming(before), changes });
    },

    deleteFollowUp: (followUp) => act('delete', naming(followUp)),
  };
}

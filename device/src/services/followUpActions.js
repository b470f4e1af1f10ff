import { localDay, originOf, readFollowUp } from '@lead-capture/core';
import { takeActionTime } from '../store/actionTime.js';
import { captureMergedInto } from '../store/mergedCaptures.js';
import { getPerson } from '../store/people.js';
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
  const act = (tx, op, payload) => perform(tx, parts, { table: 'follow_ups', op, payload });

  // A form that shows the phone's own day means today, however wrong that phone's date is.
  async function whenDone(tx, day) {
    const now = await takeActionTime(tx, clock);
    const done_on = day && day !== localDay(clock.now()) ? day : localDay(now);
    return { done_at: timeOn(done_on, now), done_on };
  }

  return {
    /** `done_on` is a calendar day, today by default. `id` makes a second tap harmless. */
    logFollowUp: (personId, { type, outcome, done_on, next_date }, { id = newId() } = {}) =>
      commit(async (tx) => {
        const values = { type, outcome, ...(await whenDone(tx, done_on)), next_date };
        const next_follow_up = (await getPerson(tx, personId))?.next_follow_up;
        const person_id = await captureMergedInto(tx, personId);
        const payload = withoutBlanks({ id, person_id, ...values });
        return act(tx, 'insert', { ...payload, base: { next_follow_up } });
      }),

    /** `before` is the follow-up as the timeline showed it. Only what differs from it is sent. */
    async correctFollowUp(before, values) {
      const cleaned = readFollowUp({ ...before, ...values }, CORRECTABLE);
      const changes = Object.fromEntries(
        Object.entries(cleaned).filter(([name, value]) => value !== before[name]),
      );
      if (Object.keys(changes).length === 0) return;
      await commit(async (tx) => {
        const done = changes.done_on && (await whenDone(tx, changes.done_on));
        return act(tx, 'correct', { ...naming(before), changes: { ...changes, ...done } });
      });
    },

    deleteFollowUp: (followUp) => commit((tx) => act(tx, 'delete', naming(followUp))),
  };
}

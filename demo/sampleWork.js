// What the sample team did, as the outbox items that their phones would have sent.
import { randomUUID } from 'node:crypto';
import { isOpen, localDay } from '@lead-capture/core';
import { FAIRS } from './sampleTeam.js';
import * as sample from './sampleVisitors.js';

const CONTACTS = 45;
const DUPLICATES = 4;

export const item = (table, op, payload) => ({ id: randomUUID(), table, op, payload });
const insert = (table, values) => item(table, 'insert', { id: randomUUID(), ...values });

/** The same dice every time, so that every demo shows the same figures. */
function createDice() {
  let state = 1;
  const below = (limit) => (state = (state * 48271) % 2147483647) % limit;
  const pick = (choices) => choices[below(choices.length)];
  const byOdds = (odds) => pick(Object.keys(odds).flatMap((name) => Array(odds[name]).fill(name)));
  return { below, pick, byOdds };
}

/** Gives `pushes`, each `{by, items}`, in order, and each assigned lead's assignee by the lead's id. */
export function sampleWork(team, now) {
  const { below, pick, byOdds } = createDice();
  const [organiser, ...sellers] = team;
  const captures = new Map(team.map((member) => [member, []]));
  const assignees = new Map();
  let visitors = 0;

  const dayAt = (offset, hour = 12, minute = 0) =>
    new Date(now.getFullYear(), now.getMonth(), now.getDate() + offset, hour, minute);
  const day = (offset) => localDay(dayAt(offset));
  const timeOn = (offset, hour) => new Date(Math.min(dayAt(offset, hour, below(60)), now));

  const newVisitor = (kind, offset, tags) => ({
    ...sample.visitor(visitors++),
    kind,
    job_title: pick(sample.JOB_TITLES),
    notes: kind === 'lead' && below(2) ? pick(sample.NOTES) : '',
    tags: Array.from({ length: below(3) }, () => pick(tags)),
    created_at: timeOn(offset, 9 + below(6)),
  });

  function followUps(lead, capturedOn) {
    if (lead.status === 'new') return [];
    const steps = [pick(sample.FIRST_FOLLOW_UPS), sample.DECIDING_FOLLOW_UPS[lead.status]];
    let doneOn = capturedOn;
    return steps.filter(Boolean).map((step, index, all) => {
      doneOn = Math.min(doneOn + 1 + below(12), 0);
      const plansMore = isOpen(lead) && index === all.length - 1 && below(5) > 0;
      return insert('follow_ups', {
        ...step,
        person_id: lead.id,
        done_at: timeOn(doneOn, 16 + index),
        done_on: day(doneOn),
        next_date: plansMore ? day(Math.max(doneOn + 1, below(18) - 4)) : null,
      });
    });
  }

  function captureLead(fair, event_id) {
    const owner = pick(sellers);
    const capturedOn = fair.firstDay + below(Math.min(fair.lastDay, 0) - fair.firstDay + 1);
    const status = byOdds(fair.statuses);
    const capture = insert('people', {
      ...newVisitor('lead', capturedOn, sample.LEAD_TAGS),
      event_id,
      status,
      interest: byOdds(status === 'won' ? { hot: 3, warm: 1 } : { hot: 2, warm: 5, cold: 3 }),
      deal_value_cents: status === 'won' ? (8 + below(36)) * 25_000 : null,
    });
    const lead = capture.payload;
    captures.get(owner).push(capture, ...followUps(lead, capturedOn));
    if (status === 'won' && below(2)) {
      captures
        .get(owner)
        .push(item('people', 'convert', { id: lead.id, contact_id: randomUUID() }));
    }
    if (status !== 'new' || below(2)) {
      assignees.set(lead.id, below(4) ? owner : pick(sellers));
    }
    return lead;
  }

  const events = FAIRS.map(({ name, venue, cost_cents, firstDay, lastDay }) => {
    const days = { start_date: day(firstDay), end_date: day(lastDay) };
    return insert('events', {
      name,
      venue,
      cost_cents,
      ...days,
      member_ids: team.map(({ id }) => id),
    });
  });
  const leads = FAIRS.flatMap((fair, index) =>
    Array.from({ length: fair.leads }, () => captureLead(fair, events[index].payload.id)),
  );
  for (let count = 0; count < CONTACTS; count++) {
    const contact = newVisitor('contact', -60 - below(300), sample.CONTACT_TAGS);
    captures.get(pick(team)).push(insert('people', contact));
  }

  // These visitors came back to the stand and were captured again, so the server flags them.
  const secondVisits = leads
    .filter(({ status, created_at }) => status === 'new' && created_at < dayAt(0, 0))
    .slice(-DUPLICATES)
    .map(({ kind, first_name, last_name, company, email, event_id }) => {
      const person = { kind, first_name, last_name, company, email, event_id };
      const visit = {
        interest: 'hot',
        notes: 'Came back for a quote.',
        created_at: timeOn(-1, 17),
      };
      return { by: pick(sellers), items: [insert('people', { ...person, ...visit })] };
    });

  const pushes = [...captures].map(([by, items]) => ({ by, items }));
  return { pushes: [{ by: organiser, items: events }, ...pushes, ...secondVisits], assignees };
}

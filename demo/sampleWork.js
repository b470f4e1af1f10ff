// What the sample team did, as the outbox items that their phones would have sent.
import { randomUUID } from 'node:crypto';
import { isOpen, localDay } from '@lead-capture/core';
import { insert, item } from './items.js';
import { sampleStories, STORIES_MS } from './sampleStories.js';
import { FAIRS } from './sampleTeam.js';
import * as sample from './sampleVisitors.js';

const CONTACTS = 45;

/** The same dice every time, so that every demo shows the same figures. */
function createDice() {
  let state = 1;
  const below = (limit) => (state = (state * 48271) % 2147483647) % limit;
  const pick = (choices) => choices[below(choices.length)];
  const byOdds = (odds) => pick(Object.keys(odds).flatMap((name) => Array(odds[name]).fill(name)));
  return { below, pick, byOdds };
}

/** Gives the pushes, each `{by, items}`, in order. */
export function sampleWork(team, now) {
  const { below, pick, byOdds } = createDice();
  const [organiser, ...sellers] = team;
  const [captures, laterWork] = [0, 1].map(() => new Map(team.map((member) => [member, []])));
  const assignments = [];
  let visitors = 0;

  const dayAt = (offset, hour = 12, minute = 0) =>
    new Date(now.getFullYear(), now.getMonth(), now.getDate() + offset, hour, minute);
  const day = (offset) => localDay(dayAt(offset));
  const timeOn = (offset, hour) =>
    new Date(Math.min(dayAt(offset, hour, below(60)), now - STORIES_MS));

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
        next_date: plansMore ? day(Math.max(doneOn, below(10) - 3)) : null,
      });
    });
  }

  function captureLead(fair, event_id) {
    const owner = pick(sellers);
    const capturedOn = fair.firstDay + below(Math.min(fair.lastDay, 0) - fair.firstDay + 1);
    const status = byOdds(fair.statuses);
    const capture = insert('people', {
      ...newVisitor('lead', capturedOn, fair.tags),
      event_id,
      status,
      interest: byOdds(status === 'won' ? { hot: 3, warm: 1 } : { hot: 2, warm: 5, cold: 3 }),
      deal_value_cents: status === 'won' ? (8 + below(36)) * 25_000 : null,
    });
    const lead = capture.payload;
    captures.get(owner).push(capture);

    const isAssigned = status !== 'new' || below(2);
    const worker = isAssigned && below(4) === 0 ? pick(sellers) : owner;
    if (isAssigned) {
      const changes = { assignee_id: worker.id };
      assignments.push(item('people', 'update', { id: lead.id, version: 1, changes }));
    }
    const contactId = status === 'won' && below(2) ? randomUUID() : null;
    laterWork.get(worker).push(...followUps(lead, capturedOn));
    if (contactId) {
      laterWork.get(worker).push(item('people', 'convert', { id: lead.id, contact_id: contactId }));
    }
    return { lead, worker, contactId };
  }

  const events = FAIRS.map(({ name, venue, cost_cents, tags, firstDay, lastDay }) => {
    const days = { start_date: day(firstDay), end_date: day(lastDay) };
    return insert('events', {
      name,
      venue,
      cost_cents,
      tags,
      ...days,
      member_ids: team.map(({ id }) => id),
    });
  });
  const [pastLeads, currentLeads] = FAIRS.map((fair, index) =>
    Array.from({ length: fair.leads }, () => captureLead(fair, events[index].payload.id)),
  );
  for (let count = 0; count < CONTACTS; count++) {
    const contact = newVisitor('contact', -60 - below(300), sample.CONTACT_TAGS);
    captures.get(pick(team)).push(insert('people', contact));
  }

  const byMember = (work) => [...work].map(([by, items]) => ({ by, items }));
  return [
    { by: organiser, items: events },
    ...byMember(captures),
    { by: organiser, items: assignments },
    ...byMember(laterWork),
    ...sampleStories(team, { pastLeads, currentLeads }, now),
  ].filter(({ items }) => items.length > 0);
}

import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { manager, openOffice, organiser, staff } from './office.js';

const on = (day, next_date) => ({ done_at: `2027-03-${day}T10:00:00Z`, next_date });

function openDesk(values) {
  const office = openOffice();
  const lead = office.lead(values);
  const act = (op, { id }, rest, actor) =>
    office.run('follow_ups', op, { id, person_id: lead.id, ...rest }, actor);
  return {
    ...office,
    id: lead.id,
    log(followUp) {
      office.followUp(lead, followUp);
      return office.rows.followUpsOf(lead.id).at(-1);
    },
    correct: (followUp, changes, actor) => act('correct', followUp, { changes }, actor),
    remove: (followUp, actor) => act('delete', followUp, {}, actor),
    act,
  };
}

test('deleting a follow-up puts back the status and the date that it found', () => {
  const desk = openDesk({ next_follow_up: '2027-03-05' });
  const first = desk.log(on('06', '2027-03-10'));
  const second = desk.log(on('07', '2027-03-20'));
  const { status, next_follow_up } = desk.remove(first);
  assert.deepEqual([status, next_follow_up], ['contacted', '2027-03-20']);
  const lead = desk.remove(second);
  assert.deepEqual([lead.status, lead.next_follow_up], ['new', '2027-03-05']);
  assert.equal(desk.rows.follow_ups.get(second.id).outcome, '');
});

test('a date set by hand outlasts a correction, unless the latest follow-up gets a new one', () => {
  const desk = openDesk();
  const first = desk.log(on('06', '2027-03-10'));
  const second = desk.log(on('07', '2027-03-12'));
  desk.edit(desk, { next_follow_up: '2027-04-01' });
  assert.equal(desk.correct(second, { outcome: 'Met' }).next_follow_up, '2027-04-01');
  assert.equal(desk.correct(first, { next_date: '2027-03-11' }).next_follow_up, '2027-04-01');
  assert.equal(desk.correct(second, { next_date: '2027-03-13' }).next_follow_up, '2027-03-13');
  assert.equal(desk.correct(second, { next_date: null }).next_follow_up, '2027-03-11');
});

test('a correction reopens no lead, and only the author can make one', () => {
  const desk = openDesk();
  const followUp = desk.log(on('06'));
  desk.edit(desk, { status: 'lost' });
  assert.throws(() => desk.correct(followUp, { outcome: 'x' }, staff), { code: 'author_only' });
  assert.throws(() => desk.remove(followUp, manager), { code: 'author_only' });
  assert.throws(() => desk.correct(followUp, { outcome: ' ' }), { code: 'invalid' });
  assert.throws(() => desk.correct(followUp, { author_id: staff.id }), { code: 'invalid' });
  assert.equal(desk.remove(followUp).status, 'lost');
  assert.throws(() => desk.correct(followUp, { outcome: 'Late' }), { code: 'deleted' });
});

test('text that the author’s other phone wrote meanwhile goes to the timeline', () => {
  const desk = openDesk();
  const followUp = desk.log({ outcome: 'First' });
  for (const outcome of ['From the tablet', 'From the phone']) {
    desk.act('correct', followUp, { changes: { outcome }, base: { outcome: 'First' } });
  }
  assert.deepEqual(desk.entries('notes'), [{ notes: 'From the tablet' }]);
});

test('after corrections, the next date is that of logging the right follow-ups at first', () => {
  const day = fc.integer({ min: 10, max: 25 });
  const date = fc.option(day.map((number) => `2027-03-${number}`));
  const story = fc.uniqueArray(fc.record({ day, wrong: date, right: date, kept: fc.boolean() }), {
    selector: (step) => step.day,
    maxLength: 5,
  });
  fc.assert(
    fc.property(story, (steps) => {
      const [desk, reference] = [openDesk(), openDesk()];
      const inOrder = [...steps].sort((a, b) => a.day - b.day);
      const logged = new Map(inOrder.map((step) => [step, desk.log(on(step.day, step.wrong))]));
      for (const step of steps) {
        if (step.kept) desk.correct(logged.get(step), { next_date: step.right });
        else desk.remove(logged.get(step));
      }
      for (const step of inOrder) if (step.kept) reference.log(on(step.day, step.right));
      const pipeline = (office) => [office.get(office).status, office.get(office).next_follow_up];
      assert.deepEqual(pipeline(desk), pipeline(reference));
    }),
    { seed: 15, numRuns: 300 },
  );
});

test('a lead is newly assigned until its assignee acts, unless they took it themself', () => {
  const office = openOffice();
  const given = () => office.lead({ assignee_id: staff.id }, manager);
  const note = { id: crypto.randomUUID(), type: 'note', outcome: 'Read' };
  assert.equal(office.lead({ assignee_id: manager.id }, manager).newly_assigned, false);
  assert.equal(office.edit(given(), { company: 'Tarn' }, staff).newly_assigned, true);
  assert.equal(office.edit(given(), { status: 'qualified' }, organiser).newly_assigned, true);
  assert.equal(office.edit(given(), { status: 'qualified' }, staff).newly_assigned, false);
  assert.equal(office.edit(given(), { next_follow_up: '2027-06-01' }, staff).newly_assigned, false);
  assert.equal(office.edit(given(), { assignee_id: null }).newly_assigned, false);
  const worked = office.run('follow_ups', 'insert', { ...note, person_id: given().id }, staff);
  assert.equal(worked.newly_assigned, false);
});

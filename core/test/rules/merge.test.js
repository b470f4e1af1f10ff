import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { adviseMerge, fullName, STATUSES } from '../../src/index.js';
import { manager, openOffice, organiser, staff } from './office.js';

const inStatus = (status) => ({ status, deal_value_cents: status === 'won' ? 5000 : null });

test('the older record is kept, filled from the newer, and shows both notes', () => {
  const office = openOffice();
  const older = office.lead({ notes: 'Wants a demo', tags: ['VIP'] });
  const newer = office.lead({
    email: 'SUVI@tarn.example',
    phone: '020 7946 0123',
    notes: 'Budget signed for May',
    tags: ['vip', 'Pumps'],
  });
  const kept = office.merge(newer, older);
  assert.deepEqual(
    [kept.id, kept.phone_norm, kept.tags, kept.notes],
    [older.id, '+442079460123', ['VIP', 'Pumps'], 'Wants a demo\n\nBudget signed for May'],
  );
  assert.deepEqual(office.entries('merge')[0].values, {});
  assert.equal(office.get(newer).merged_into, older.id);
  assert.ok(office.get(newer).deleted_at);
});

test('another extension of one number is kept, another spelling is not', () => {
  const office = openOffice();
  const kept = office.lead({ phone: '020 7946 0123 x11' });
  office.merge(kept, office.lead({ phone: '+44 20 7946 0123' }));
  office.merge(kept, office.lead({ phone: '020 7946 0123 x12' }));
  assert.deepEqual(office.get(kept).other_phones, ['020 7946 0123 x12']);
});

test('the newer value is taken where the user picks it, and the older one stays readable', () => {
  const office = openOffice();
  const older = office.lead({
    job_title: 'Buyer',
    company: 'Tarn',
    interest: 'cold',
    phone: '020 7946 0111',
  });
  const newer = {
    job_title: 'Owner',
    company: 'Holm',
    interest: 'hot',
    phone: '07400 123456',
    email: 'new@holm.example',
  };
  const kept = office.lead({
    ...newer,
    merge_into_id: older.id,
    take: ['job_title', 'interest', 'phone'],
  });
  assert.deepEqual(
    [
      kept.job_title,
      kept.company,
      kept.interest,
      kept.phone_norm,
      kept.other_phones,
      kept.other_emails,
    ],
    ['Owner', 'Tarn', 'hot', '+447400123456', ['020 7946 0111'], ['new@holm.example']],
  );
  assert.deepEqual(office.entries('merge')[0].values, {
    job_title: 'Buyer',
    company: 'Holm',
    interest: 'cold',
  });
  assert.throws(() => office.lead({ merge_into_id: older.id, take: ['owner_id'] }), {
    status: 422,
  });
});

test('what would pass a limit goes to the timeline', () => {
  const office = openOffice();
  const many = (count, make) => Array.from({ length: count }, (_, at) => make(at));
  const [older, newer] = ['a', 'b'].map((mark) =>
    office.lead({
      tags: many(30, (at) => mark + at),
      other_emails: many(6, (at) => `${mark}${at}@tarn.example`),
      notes: mark.repeat(3000),
    }),
  );
  const kept = office.merge(older, newer);
  const [{ values }] = office.entries('merge');
  assert.deepEqual([kept.tags.length, kept.other_emails.length, kept.notes], [50, 10, older.notes]);
  for (const name of ['tags', 'other_emails']) {
    assert.deepEqual([...kept[name], ...values[name]], [...older[name], ...newer[name]]);
  }
  assert.equal(values.notes, newer.notes);
});

test('a surname that the first name holds already is not added again', () => {
  const office = openOffice();
  const whole = office.lead({ first_name: '欧阳晓岚' });
  const kept = office.merge(whole, office.lead({ first_name: '晓岚', last_name: '欧阳' }));
  assert.equal(fullName(kept), '欧阳晓岚');
});

test('two leads give the further status, and only a manager reopens a lost one', () => {
  const outcomes = {
    new: ['new', 'contacted', 'qualified', 'won', 'contacted'],
    contacted: ['contacted', 'contacted', 'qualified', 'won', 'contacted'],
    qualified: ['qualified', 'qualified', 'qualified', 'won', 'qualified'],
    won: ['won', 'won', 'won', 'won', 'won'],
    lost: ['contacted', 'contacted', 'qualified', 'won', 'lost'],
  };
  for (const first of STATUSES) {
    STATUSES.forEach((second, column) => {
      const office = openOffice();
      const pair = [first, second].map((status) => office.lead(inStatus(status), staff));
      const status = outcomes[first][column];
      const reopens = [first, second].includes('lost') && !['won', 'lost'].includes(status);
      if (reopens) assert.throws(() => office.merge(...pair, staff), { status: 422 });
      const { deal_value_cents, ...kept } = office.merge(...pair, reopens ? manager : staff);
      assert.deepEqual({ status: kept.status, deal_value_cents }, inStatus(status));
    });
  }
});

test('the kept lead takes the earlier next follow-up', () => {
  const office = openOffice();
  const leads = ['2027-04-09', '2027-04-02'].map((day) => office.lead({ next_follow_up: day }));
  assert.equal(office.merge(...leads).next_follow_up, '2027-04-02');
});

test('a kept contact gains no pipeline, and a won lead is linked to it instead', () => {
  const office = openOffice();
  const contact = office.contact();
  const kept = office.merge(contact, office.lead({ interest: 'hot', assignee_id: staff.id }));
  assert.deepEqual(
    [kept.kind, kept.status, kept.interest, kept.assignee_id],
    ['contact', null, null, null],
  );

  const won = office.lead(inStatus('won'));
  office.merge(contact, won);
  assert.deepEqual(
    office.live('lead').map((lead) => [lead.id, lead.contact_id]),
    [[won.id, contact.id]],
  );
});

test('the leads of a merged contact follow it', () => {
  const office = openOffice();
  const [older, newer] = [office.contact(), office.contact()];
  const lead = office.lead({ contact_id: newer.id });
  office.merge(older, newer);
  assert.equal(office.get(lead).contact_id, older.id);
});

test('an edit of a merged record goes to the kept one, and what it replaces stays readable', () => {
  const office = openOffice();
  const older = office.lead({ company: 'Tarn', job_title: 'Buyer', notes: 'First', tags: ['a'] });
  const newer = office.lead({ job_title: 'Owner', tags: ['b'] });
  office.merge(older, newer);
  const kept = office.edit(newer, { ...newer, company: 'Holm', notes: 'Second', tags: ['b', 'c'] });
  assert.deepEqual(
    [kept.id, kept.company, kept.job_title, kept.notes, kept.tags],
    [older.id, 'Holm', 'Buyer', 'Second', ['a', 'b', 'c']],
  );
  assert.deepEqual(office.entries('replaced')[0].values, { company: 'Tarn' });
  assert.deepEqual(office.entries('notes'), [{ notes: 'First' }]);
});

test('an edit of a lead that became part of a contact keeps its text, but cannot win', () => {
  const office = openOffice();
  const [contact, lead] = [office.contact(), office.lead()];
  office.merge(contact, lead);
  const kept = office.edit(lead, { notes: 'Call in May', interest: 'hot', status: 'qualified' });
  assert.deepEqual([kept.notes, kept.interest, kept.status], ['Call in May', null, null]);
  assert.deepEqual(office.entries('declined')[0].values, { interest: 'hot', status: 'qualified' });
  assert.throws(() => office.edit(lead, inStatus('won')), { status: 422 });
});

test('a merge chosen offline is not made once the target has closed or gone', () => {
  const office = openOffice();
  const [closed, gone] = [office.lead(inStatus('won')), office.lead()];
  office.run('people', 'delete', { id: gone.id });
  for (const target of [closed, gone]) {
    const saved = office.lead({ merge_into_id: target.id, merge_into_status: 'new' });
    assert.notEqual(saved.id, target.id);
    assert.equal(saved.status, 'new');
  }
});

test('the sheet says what a merge would cost, and when not to put it forward', () => {
  const office = openOffice();
  function advice(kept, other, reason = 'email') {
    const { cautions, recommended } = adviseMerge(kept, other, { reason, actor: organiser });
    return [recommended, ...cautions.map(({ code }) => code)];
  }
  const lead = office.lead();
  assert.deepEqual(advice(lead, office.lead(), 'phone'), [true]);
  assert.deepEqual(advice(lead, office.lead({ first_name: 'Bo' }), 'phone'), [
    false,
    'switchboard',
  ]);
  const mark = office.lead({ first_name: 'Mark' });
  assert.deepEqual(advice(lead, mark), [false, 'shared_mailbox']);
  assert.deepEqual(advice(lead, mark, 'similar_email'), [false, 'names_differ']);
  assert.deepEqual(advice(office.lead(inStatus('won')), lead), [false, 'closed_lead']);
  assert.deepEqual(advice(office.lead(inStatus('lost')), lead), [false, 'closed_lead']);
  assert.deepEqual(advice(office.contact(), lead), [false, 'leaves_pipeline']);
  assert.deepEqual(advice(lead, office.lead({}, staff)), [true, 'leaves_colleague']);
  assert.deepEqual(advice({ ...lead, event_id: 'spring' }, { ...lead, event_id: 'autumn' }), [
    true,
    'leaves_event',
  ]);
});

test('a chain of merges loses no value, tag or follow-up', () => {
  const some = (...choices) => fc.constantFrom(null, ...choices);
  const typed = {
    first_name: fc.constantFrom('Suvi', 'Sofia'),
    last_name: some('Aho', 'Berg'),
    company: some('Tarn', 'Holm'),
    job_title: some('Buyer', 'Owner'),
    email: fc.constantFrom('a@tarn.example', 'b@tarn.example'),
    phone: some('020 7946 0111', '020 7946 0222'),
    website: some('tarn.example', 'holm.example'),
    notes: some('Wants a demo', 'Budget signed'),
  };
  const pipeline = { interest: some('hot', 'cold'), deal_value_cents: some(111, 222) };
  const capture = fc.record({
    values: fc.record(typed),
    pipeline: fc.option(fc.record(pipeline), { freq: 3 }),
    status: fc.constantFrom(...STATUSES),
    tags: fc.subarray(['vip', 'pumps', 'north']),
    calls: fc.nat(2),
  });
  const property = fc.property(fc.array(capture, { minLength: 2, maxLength: 4 }), (captures) => {
    const office = openOffice();
    const people = captures.map(({ values, pipeline, status, tags, calls }) => {
      const isWorthless = status === 'won' && !pipeline?.deal_value_cents;
      const person = pipeline
        ? office.lead({ ...values, ...pipeline, tags, status: isWorthless ? 'lost' : status })
        : office.contact({ ...values, tags });
      for (let call = 0; call < calls; call++) office.followUp(person);
      return person;
    });
    people.reduceRight((newer, older) => office.merge(older, newer));

    const displaced = office.entries('merge').map(({ values }) => values);
    for (const person of people) {
      const kept = office.rows.keptRecord(person.id);
      for (const name of Object.keys({ ...typed, ...pipeline }).filter((one) => person[one])) {
        const held = [kept, ...displaced].flatMap((holder) => [
          holder[name],
          holder[`other_${name}s`],
        ]);
        assert.ok(held.join().includes(person[name]), name);
      }
      assert.ok(person.tags.every((tag) => kept.tags.includes(tag)));
    }
    const live = [...office.live('lead'), ...office.live('contact')];
    assert.equal(
      live.flatMap(({ id }) => office.rows.followUpsOf(id)).length,
      captures.reduce((total, { calls }) => total + calls, 0),
    );
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

// Work that meets a record which has been won or merged meanwhile.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { lead, sync, useServer } from './rig.js';

const setUp = useServer();

const win = (phone, id, deal_value_cents) => phone.edit(id, { status: 'won', deal_value_cents });
const convert = (phone, id, deal_value_cents) => phone.people.convert(id, { deal_value_cents });

for (const [name, act, [stands, displaced]] of [
  ['win', win, [700, 500]],
  ['convert', convert, [500, 700]],
]) {
  test(`two phones ${name} one lead at different values, and both amounts show`, async (t) => {
    const { organiser, sam } = await setUp(t, { sam: {} });
    const { id } = await sam.people.create(lead('Noor'));
    await sync(sam, organiser);
    await act(organiser, id, 500);
    await act(sam, id, 700);
    await sync(organiser, sam, organiser);

    assert.equal((await organiser.people.get(id)).deal_value_cents, stands);
    const amounts = (await organiser.people.timeline(id)).flatMap(
      ({ detail }) => (detail.from ?? detail.values)?.deal_value_cents ?? [],
    );
    assert.deepEqual(amounts, [displaced]);
  });
}

for (const [name, act] of Object.entries({
  Lost: (phone, id) => phone.edit(id, { status: 'lost' }),
  Convert: (phone, id) => convert(phone, id, 0),
})) {
  test(`${name} on a lead that was merged out of sight leaves the colleague’s alone`, async (t) => {
    const { organiser, sam, tess } = await setUp(t, { sam: {}, tess: {} });
    const hidden = { phone: '+442079460001', job_title: 'Buyer', tags: ['Pumps'] };
    const kept = await tess.people.create(lead('Noor', hidden));
    await sync(tess, sam);
    const { id } = await sam.people.create(lead('Noor'));
    await sync(sam, organiser);
    await organiser.people.merge(kept.id, id);
    await act(sam, id);
    await sync(organiser, sam, tess);

    const { status, deal_value_cents } = await tess.people.get(kept.id);
    assert.deepEqual([status, deal_value_cents], ['new', null]);
    const [{ detail }] = (await tess.people.timeline(kept.id)).filter(
      ({ type }) => type === 'declined',
    );
    assert.equal(detail.values.status, name === 'Lost' ? 'lost' : 'won');
    assert.deepEqual(await sam.disk.all('SELECT doc FROM people'), []);
  });
}

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { rebase } from '../../../device/src/store/overlay.js';
import { forward, isPush, serverFailure } from '../../support/wire.js';
import { lead, sync, useServer } from './rig.js';

const setUp = useServer();

test('an item leaves nothing on a record that no item names, where nothing would clear it', async (t) => {
  const { organiser, sam } = await setUp(t, { sam: {} });
  const contact = await sam.people.create({
    kind: 'contact',
    first_name: 'Ilka',
    email: 'ilka@tarn.example',
  });
  const { id } = await sam.people.create(lead('Noor'));
  await sync(sam, organiser);
  sam.link = async (config) => (isPush(config) ? serverFailure(config) : forward(config));
  await sam.people.remove(contact.id);
  await organiser.people.convert(id, { deal_value_cents: 100, link_to: contact.id });
  await sync(organiser);
  await sam.trySync();

  // As in a pull that settles the lead's last item. The waiting deletion now reaches the lead too.
  await rebase(sam.disk, { refreshed: [contact.id], released: [id] }, randomUUID);
  assert.deepEqual(await sam.people.get(id), await organiser.people.get(id));
});

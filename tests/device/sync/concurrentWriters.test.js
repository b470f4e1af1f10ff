import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { postgresSkip } from '../../support/postgres.js';
import { forward, isPull } from '../../support/wire.js';
import { failing, lead, LEADS, openRig, sync, useServer } from './rig.js';

const WRITERS = 8;
const LEADS_EACH = 20;

// The embedded database runs one transaction at a time, so only PostgreSQL can show a skip.
describe('on PostgreSQL', { skip: postgresSkip }, () => {
  const setUp = useServer({ engine: 'postgres' });

  test('the cursor skips nothing while many phones commit at once', async (t) => {
    const { organiser, sam, tess, stored } = await setUp(t, { sam: {}, tess: {} });
    let isWriting = true;

    // No lead is written twice after its last change, so nothing would cover up a skipped one.
    async function write(_, writer) {
      const phone = await openRig(t, organiser.account);
      await sync(phone);
      for (let index = 0; index < LEADS_EACH; index++) {
        const { id } = await phone.people.create(
          lead(`V${writer}x${index}`, { assignee_id: sam.id }),
        );
        await sync(phone);
        if (index % 2 === 0) await phone.edit(id, { assignee_id: tess.id });
      }
      await sync(phone);
    }

    async function read(phone) {
      phone.link = failing(isPull, (config) =>
        forward({ ...config, params: { ...config.params, limit: 7 } }),
      );
      while (isWriting) await sync(phone);
      await sync(phone);
    }

    const writing = Promise.all(Array.from({ length: WRITERS }, write));
    await Promise.all([
      writing.finally(() => (isWriting = false)),
      ...[organiser, sam, tess].map(read),
    ]);

    const people = await stored('people');
    assert.equal(people.length, WRITERS * LEADS_EACH);
    const versionsOf = (records) => records.map(({ id, version }) => `${id} ${version}`).sort();
    for (const phone of [organiser, sam, tess]) {
      const visible = people.filter(({ owner_id, assignee_id }) =>
        [owner_id, assignee_id].includes(phone.id),
      );
      assert.deepEqual(
        versionsOf(await phone.people.list(LEADS, { limit: 1000 })),
        versionsOf(visible),
      );
    }
  });
});

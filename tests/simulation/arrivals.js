// The order in which items first reached the server. A restored backup must not change who won.
import assert from 'node:assert/strict';
import { visibleTo } from './oracle.js';

const isDeletionOrUndo = ({ table, op }) =>
  table === 'people' && ['delete', 'restore'].includes(op);

export function createArrivals() {
  /** By id, earliest first. */
  const arrived = new Map();
  /** The ids of the items that the server has applied, and of those that a phone knows it has. */
  let applied = new Set();
  const acknowledged = new Set();
  /** A merge sends work on to another record, which this does not follow. */
  const mergedIds = new Set();

  const latestOn = (id, matches) =>
    [...arrived.values()].findLast((item) => item.payload.id === id && matches(item));

  function checkTags({ id, tags }) {
    const stands = new Map();
    for (const item of arrived.values()) {
      const { changes, base } = item.payload;
      if (item.payload.id !== id || !changes?.tags || !base?.tags || !applied.has(item.id))
        continue;
      for (const tag of [...base.tags, ...changes.tags]) {
        const [was, is] = [base, changes].map((side) => side.tags.includes(tag));
        if (was !== is) stands.set(tag, is);
      }
    }
    const wrong = [...stands].filter(([tag, is]) => tags.includes(tag) !== is);
    assert.deepEqual(wrong, [], 'an older edit replaced a later one of the tags');
  }

  function checkEvent({ id, event_id }, { events }) {
    const named = latestOn(id, ({ op }) => op === 'insert')?.payload.event_id;
    if (events.some((event) => event.id === named && !event.deleted_at)) {
      assert.equal(event_id, named, `${id} lost its event`);
    }
  }

  return {
    hasArrived: (itemId) => arrived.has(itemId),

    /** What a phone knew to have arrived when it made a request. */
    knownNow: () => new Set(acknowledged),

    noteApplied(item, { phone, known }) {
      const { id, other_id, merge_into_id } = item.payload;
      if (other_id || merge_into_id)
        [id, other_id, merge_into_id].forEach((one) => mergedIds.add(one));
      if (applied.has(item.id)) return;
      applied.add(item.id);
      // After a restore, a copy that was sent before its phone had heard is as good as a first.
      if (known.has(item.id)) return;
      arrived.delete(item.id);
      arrived.set(item.id, { ...item, memberId: phone.member.id });
    },

    async noteAcknowledged({ disk }) {
      const items = await disk.all("SELECT id FROM outbox WHERE state IN ('accepted', 'settled')");
      items.forEach(({ id }) => acknowledged.add(id));
    },

    /** Gives the function to call when the backup that is taken now is restored. */
    noteBackup() {
      const inBackup = new Set(applied);
      return () => (applied = new Set(inBackup));
    },

    checkLatestStands(rows, discarded) {
      rows.people.forEach(
        ({ id, merged_into }) => merged_into && mergedIds.add(id).add(merged_into),
      );
      for (const person of rows.people.filter(({ id }) => !mergedIds.has(id))) {
        const edit = latestOn(
          person.id,
          ({ id, payload }) => applied.has(id) && payload.changes?.job_title,
        );
        if (edit) {
          const { job_title } = edit.payload.changes;
          assert.equal(person.job_title, job_title, `an older edit replaced ${job_title}`);
        }

        checkTags(person);
        checkEvent(person, rows);

        const couldApply = ({ id, memberId }) =>
          !discarded.some((item) => item.id === id) && visibleTo(memberId, rows).includes(person);
        const last = latestOn(
          person.id,
          (item) => isDeletionOrUndo(item) && (applied.has(item.id) || couldApply(item)),
        );
        if (last?.op === 'delete')
          assert.ok(person.deleted_at, `${person.id} is back after its deletion`);
      }
    },
  };
}

// What More shows of the two queues, and what the user can do about an item that did not go.
import { brokenRule, subjectsOf } from '@lead-capture/core';
import { takeActionTime } from '../store/actionTime.js';
import { noteDiscarded } from '../store/discarded.js';
import {
  addItem,
  createdIds,
  getItems,
  listItemHeads,
  PROBLEMS,
  removeItems,
  sendable,
  UNSENT,
} from '../store/outbox.js';
import { rebase } from '../store/overlay.js';
import { idsOf } from '../store/sql.js';
import {
  discardImage,
  discardImagesOf,
  requeueInPlace,
  retryImage,
  unsentImages,
} from '../store/unsent.js';
import { correctedPayload, formOf } from './correctItem.js';

const MOST_WAITING_SHOWN = 100;

/** The later items that have no meaning without `item`, which creates their record. */
async function dependentsOf(tx, item) {
  const id = (await createdIds(tx, PROBLEMS)).get(item.id);
  if (!id) return [];
  const later = (await listItemHeads(tx, UNSENT)).filter(
    ({ position, subjects }) => position > item.position && subjects.includes(id),
  );
  return (await getItems(tx, idsOf(later))).filter((other) => subjectsOf(other)[0] === id);
}

async function listUnsent(tx, mostWaiting) {
  const { ready, held } = await sendable(tx);
  const problems = [];
  for (const item of await getItems(tx, idsOf(await listItemHeads(tx, PROBLEMS)))) {
    const dependents = (await dependentsOf(tx, item)).length;
    problems.push({ ...item, dependents, form: await formOf(tx, item) });
  }
  const waiting = await getItems(tx, idsOf([...held, ...ready]).slice(0, mostWaiting));
  const images = await unsentImages(tx);
  const heldIds = new Set(idsOf(held));
  return {
    problems: [...problems, ...images.filter(({ state }) => state !== 'queued')],
    waiting: [
      ...waiting.map((item) => ({ ...item, isHeld: heldIds.has(item.id) })),
      ...images.filter(({ state }) => state === 'queued').slice(0, mostWaiting),
    ],
  };
}

export function outboxReview({ store, commit, clock, newId, sync }) {
  /**
   * Queues `revised` for `item`, and gives its refusal if it does not apply. A change that was set
   * aside goes behind what its user has done since, such as the reopening that it was waiting for.
   */
  async function requeue(tx, item, revised) {
    const keepsItsPlace =
      item.state === 'failed' || (item.op === 'insert' && item.table !== 'follow_ups');
    if (keepsItsPlace) {
      await requeueInPlace(tx, item.id, revised);
    } else {
      const dependents = await dependentsOf(tx, item);
      await removeItems(tx, idsOf([item, ...dependents]));
      const created_at = revised.applied_at
        ? item.created_at
        : (await takeActionTime(tx, clock)).toISOString();
      for (const moved of [{ ...revised, created_at }, ...dependents]) {
        await addItem(tx, moved, moved.subjects);
      }
    }
    return (await rebase(tx, { released: item.subjects }, newId)).get(revised.id);
  }

  async function reviseIn(tx, id, values, shown) {
    const [item] = await getItems(tx, [id]);
    const form = item && (await formOf(tx, item));
    if (!form) throw brokenRule('not_editable', 'This change can no longer be edited.');
    const now = await takeActionTime(tx, clock);
    const payload = await correctedPayload(tx, item, { form: shown ?? form, values, now });
    // A new id, because what was sent under the old one must stay what it was.
    const refusal = await requeue(tx, item, { ...item, id: newId(), payload, applied_at: null });
    if (refusal) throw refusal;
  }

  async function retryIn(tx, id) {
    await retryImage(tx, id);
    const [item] = await getItems(tx, [id]);
    if (item && PROBLEMS.includes(item.state)) await requeue(tx, item, item);
  }

  async function discardIn(tx, id) {
    await discardImage(tx, id);
    const [item] = await getItems(tx, [id]);
    if (!item || !PROBLEMS.includes(item.state)) return;
    const items = [item, ...(await dependentsOf(tx, item))];
    await removeItems(tx, idsOf(items));
    if (item.state === 'failed') await noteDiscarded(tx, item);
    if (item.op === 'insert') await discardImagesOf(tx, item.payload.id);
    await rebase(tx, { released: items.flatMap(({ subjects }) => subjects) }, newId);
  }

  return {
    /**
     * `{problems, waiting}`. Each item has `id, table, op, payload, label, state, attempts,
     * last_error, created_at`; an image's table is 'images'. A problem also has `dependents`, the
     * number of later changes that Discard takes along, and `form` when it can be edited.
     */
    list: (mostWaiting = MOST_WAITING_SHOWN) => store.read((tx) => listUnsent(tx, mostWaiting)),

    async retry(id) {
      await commit((tx) => retryIn(tx, id));
      await sync.now();
    },

    /** Replaces a refused item with corrected `values`. `shown` is its `form` as the user opened it. */
    revise: (id, values, shown) => commit((tx) => reviseIn(tx, id, values, shown)),

    discard: (id) => commit((tx) => discardIn(tx, id)),
  };
}

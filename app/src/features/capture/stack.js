// The stack: cards photographed one after another, and reviewed together. Each is a draft.
import { attempt, findDuplicates } from '@lead-capture/core';
import { fieldsToCheck } from '@lead-capture/device';
import { reopened } from './drafts';
import { formOf, readForm } from './formValues';
import { saveCapture } from './saveCapture';

const TO_CHECK = ['incomplete', 'doubtful', 'duplicate'];

export const needsCheck = ({ state }) => TO_CHECK.includes(state);

/** What a card shows by itself. An `unchecked` one lacks only its duplicate check. */
function judgeAlone(draft, context) {
  if (draft.pictures.some(({ reading }) => !reading)) return { state: 'unread' };
  const { value, refusal } = attempt(() => readForm(formOf(draft), context));
  if (refusal) return { state: 'incomplete', missing: Object.keys(refusal.fields) };
  if (fieldsToCheck(draft).length > 0) return { state: 'doubtful' };
  return { state: 'unchecked', values: { ...value, kind: draft.kind } };
}

/** `clean` holds the cards before this one that will be saved with it. */
async function judge(device, draft, context, clean) {
  const alone = judgeAlone(draft, context);
  if (alone.state !== 'unchecked') return alone;
  const { values } = alone;
  const earlier = clean.map((card) => ({ ...card.values, id: card.draft.id }));
  if (findDuplicates(values, earlier, context.organisation).length > 0) {
    return { state: 'duplicate', isInStack: true };
  }
  const isKnown = (await device.people.duplicates(values)).length > 0;
  return isKnown ? { state: 'duplicate' } : { state: 'clean', values };
}

/** The cards in the order they were taken, each as `{draft, state}`. A clean one has its `values`. */
export async function readStack(device) {
  const team = await device.team();
  const context = { organisation: team.organisation, events: await device.events.list() };
  const drafts = (await device.drafts.list())
    .filter(({ isStacked }) => isStacked)
    .sort((a, b) => a.pictures[0].position - b.pictures[0].position)
    .map((stored) => reopened(stored, team));
  const cards = [];
  for (const draft of drafts) {
    const clean = cards.filter(({ state }) => state === 'clean');
    cards.push({ draft, ...(await judge(device, draft, context, clean)) });
  }
  return cards;
}

/** The `cards` that are still among `drafts`, as they are now. `context` is the team, with `events`. */
export function withLatestDrafts(cards, drafts, context) {
  const byId = new Map(drafts.map((stored) => [stored.id, stored]));
  return cards.flatMap((card) => {
    const stored = byId.get(card.draft.id);
    if (!stored) return [];
    if (stored.updated_at === card.draft.updated_at) return card;
    const draft = reopened(stored, context);
    return { draft, ...judgeAlone(draft, context) };
  });
}

/**
 * Saves those cards of `ids` that are still clean, and gives their number. Each ends its draft in
 * the same transaction, so a kill leaves every card either saved or in the stack.
 */
export async function saveClean(device, ids) {
  const cards = (await readStack(device)).filter(
    ({ state, draft }) => state === 'clean' && ids.includes(draft.id),
  );
  for (const { draft, values } of cards) await saveCapture(device, draft, values, {});
  return cards.length;
}

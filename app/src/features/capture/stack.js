// The stack: cards photographed one after another, and reviewed together. Each is a draft.
import { attempt, findDuplicates } from '@lead-capture/core';
import { fieldsToCheck } from '@lead-capture/device';
import { reopened } from './drafts';
import { formOf, readForm } from './formValues';
import { saveCapture } from './saveCapture';

const TO_CHECK = ['incomplete', 'doubtful', 'duplicate'];

export const needsCheck = ({ state }) => TO_CHECK.includes(state);

/** `clean` holds the cards before this one that will be saved with it. */
async function judge(device, draft, context, clean) {
  if (draft.pictures.some(({ reading }) => !reading)) return { state: 'unread' };
  const { value, refusal } = attempt(() => readForm(formOf(draft), context));
  if (refusal) return { state: 'incomplete', missing: Object.keys(refusal.fields) };
  if (fieldsToCheck(draft).length > 0) return { state: 'doubtful' };
  const values = { ...value, kind: draft.kind };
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

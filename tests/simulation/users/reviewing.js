// Dealing with the items in More.
import { typedIn } from '../ledger.js';
import { fillIn } from './editing.js';

async function discard(problem, { device, ledger }) {
  const listed = Object.values(await device.outbox.list()).flat();
  // A conversion creates the contact, and work on that goes with it.
  const { id, contact_id } = problem.payload ?? {};
  const created = problem.op === 'insert' ? id : (contact_id ?? id);
  const dependents = listed.filter(({ subjects }) => subjects?.includes(created));
  const items = [problem, ...(problem.dependents > 0 ? dependents : [])];
  ledger.givenUp(items.map(typedIn));
  await device.outbox.discard(problem.id);
  ledger.discarded.push(...items);
}

/** Takes back what was probably refused, and may type more while the form is open. */
export async function revise({ id, table, payload, form }, scene) {
  const { phone, device, random, ledger } = scene;
  const { before, values } = form;
  const changes = { assignee_id: before?.assignee_id ?? null };
  if (table === 'people') {
    const type = ledger.typingFor(payload.id, phone.member);
    if (random.chance(0.5)) Object.assign(changes, fillIn(values, { ...scene, type }));
    if (before && random.chance(0.7)) {
      ledger.givenUp({ deal_value_cents: payload.changes.deal_value_cents });
      Object.assign(changes, { status: before.status, deal_value_cents: before.deal_value_cents });
    }
  }
  await device.outbox.revise(id, { ...values, ...changes }, form);
  ledger.saved(changes);
}

async function reviewProblem(scene) {
  const { device, random } = scene;
  const problem = random.pick((await device.outbox.list()).problems);
  if (!problem) return;
  const choice = random.weighted({ retry: 1, discard: 1, revise: problem.form ? 4 : 0 });
  if (choice === 'retry') await device.outbox.retry(problem.id);
  else await { discard, revise }[choice](problem, scene);
}

export const reviewing = {
  reviewProblem: [6, reviewProblem],
};

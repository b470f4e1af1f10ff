import { canManage, isOrganiser, Refusal } from '@lead-capture/core';

const forbidden = (message) => new Refusal(403, 'forbidden', message);

export const notFound = (what) => new Refusal(404, 'not_found', `There is no such ${what}.`);

export function requireOrganiser({ actor }) {
  if (!isOrganiser(actor)) throw forbidden('Only an organiser can do this.');
}

export function requireManager({ actor }) {
  if (!canManage(actor)) throw forbidden('Only managers and organisers can see reports.');
}

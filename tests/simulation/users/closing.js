// Converting and deleting.
import { isOpen } from '@lead-capture/core';
import { ANY, LEADS, onRecord, recordsOn } from './choices.js';

async function convert(lead, { device, random, ledger, type }) {
  const contact = random.chance(0.3) && random.pick(await recordsOn(device, ['contact']));
  const deal = isOpen(lead) ? { deal_value_cents: type.amount() } : {};
  await device.people.convert(lead.id, { ...deal, link_to: contact?.id });
  ledger.saved(deal);
}

async function remove({ id }, { phone, device }) {
  phone.undos.push(await device.people.remove(id));
}

export const closing = {
  convert: [3, onRecord(LEADS, convert)],
  remove: [2, onRecord(ANY, remove)],
  undo: [3, ({ phone }) => phone.undos.pop()?.()],
};

// Converting, deleting and restoring.
import { canRefile, isOpen } from '@lead-capture/core';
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

async function refile(lead, { device }) {
  if (canRefile(lead)) await device.people.refile(lead.id);
}

async function restoreDeleted({ device, random }) {
  const onServer = await device.api.deletedPeople().catch(() => ({}));
  const person = random.pick(await device.people.deleted(onServer.people));
  if (person) await device.people.restore(person);
}

export const closing = {
  convert: [3, onRecord(LEADS, convert)],
  refile: [1, onRecord(LEADS, refile)],
  restoreDeleted: [2, restoreDeleted],
  remove: [2, onRecord(ANY, remove)],
  undo: [3, ({ phone }) => phone.undos.pop()?.()],
};

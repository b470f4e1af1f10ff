import { fullName } from '@lead-capture/core';
import pLimit from 'p-limit';
import { showToast } from '../../design-system';

/** Flagged, and like none of the user's own records. */
async function knownToColleagues(device, ids) {
  const known = [];
  for (const person of await device.captures.flagged(ids)) {
    const seen = await device.people.duplicates(person, person);
    if (!seen.some(({ record }) => record.owner_id === person.owner_id)) known.push(person);
  }
  return known;
}

function announce(people) {
  const who = people.length === 1 ? fullName(people[0]) : `${people.length} of your visitors`;
  showToast(`A colleague already has ${who}. Your capture is saved too.`, { type: 'news' });
}

/**
 * Says when the server finds that a colleague has met a visitor who was just captured here, while
 * that visitor may still be at the stand. Gives the function that stops it.
 */
export function announceKnownVisitors(device) {
  let awaited = [];
  const inTurn = pLimit(1);

  async function look() {
    const unconfirmed = new Set(await device.captures.unconfirmed());
    const arrived = awaited.filter((id) => !unconfirmed.has(id));
    awaited = [...unconfirmed];
    const known = arrived.length > 0 ? await knownToColleagues(device, arrived) : [];
    if (known.length > 0) announce(known);
  }
  // The flag is on the record too, so a look that fails loses nothing.
  const lookSoon = () => inTurn(look).catch(() => {});

  lookSoon();
  return device.subscribe(({ type }) => type === 'records' && lookSoon());
}

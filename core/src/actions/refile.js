import { canRefile } from '../leads/conversion.js';
import { brokenRule } from '../refusal.js';
import { contactFrom, forwardedTo } from './contactFromLead.js';
import { readId } from './payload.js';
import { revise } from './revise.js';
import { timelineEntry } from './timeline.js';

const LEFT_BEHIND = ['event_id', 'interest', 'next_follow_up', 'deal_value_cents', 'deal_currency'];

/**
 * For a lead that was never an opportunity. A kind never changes, so a new contact, `contact_id`,
 * takes the lead's place as the kept record of a merge does, and the lead counts in no report.
 */
export function refile(rows, payload, context) {
  const lead = rows.liveTargetOf(readId(payload));
  const id = readId(payload, 'contact_id');
  const isIdFree = !rows.people.has(id);
  const contact = contactFrom(lead, id, context);
  // Another phone did it first.
  if (lead.kind === 'contact') {
    return { people: isIdFree ? [forwardedTo(lead.id, contact, context)] : [] };
  }
  if (!isIdFree) throw brokenRule('id_taken', 'Another record has this id.');
  if (!canRefile(lead)) {
    throw brokenRule('refile', 'This lead was won or converted meanwhile, so it stays a lead.');
  }

  const { created_at, card_image_path, possible_duplicate } = lead;
  const values = Object.fromEntries(
    LEFT_BEHIND.filter((name) => lead[name] != null).map((name) => [name, lead[name]]),
  );
  return {
    people: [
      { ...contact, created_at, card_image_path, possible_duplicate },
      revise(lead, { merged_into: id, deleted_at: context.now }, context),
    ],
    timeline_entries: [timelineEntry(contact, 'refile', { values }, context)],
    move: { from: lead.id, to: id },
    duplicateChecks: possible_duplicate || lead.contact_id ? [id] : [],
  };
}
